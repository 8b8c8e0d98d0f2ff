import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { FieldError } from './FieldError';

test('an error is announced only on iOS, since Android reads the live region', async () => {
  await render(<FieldError message="Enter a name." />);

  const { calls } = AccessibilityInfo.announceForAccessibilityWithOptions.mock;
  const messages = calls.map(([message]) => message);
  expect(messages).toEqual(Platform.select({ ios: ['Enter a name.'], android: [] }));
});
