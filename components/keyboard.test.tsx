import { screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { hideKeyboard, showKeyboard } from '../test/device';
import { renderComponent } from '../test/renderComponent';
import { Screen } from './Screen';
import { Sheet } from './Sheet';
import { Typography } from './Typography';

const INSETS = { top: 0, right: 0, bottom: 24, left: 0 };
const footer = <Typography>Footer</Typography>;

/** Returns the distance from the footer to the bottom of the window. */
function sumFooterPadding() {
  let padding = 0;
  for (let element = screen.getByText('Footer'); element; element = element.parent) {
    padding += StyleSheet.flatten(element.props.style)?.paddingBottom ?? 0;
  }
  return padding;
}

function renderSheet() {
  return renderComponent(
    <SafeAreaInsetsContext value={INSETS}>
      <Sheet isOpen title="Paste a list" onClose={jest.fn()} footer={footer} />
    </SafeAreaInsetsContext>,
  );
}

// Android's keyboard height leaves out the navigation bar.
const expectedPadding = Platform.select({ ios: 300 + 8, android: 300 + INSETS.bottom + 8 });

test('a sheet’s footer rises above the keyboard', async () => {
  await renderSheet();

  await showKeyboard(300);

  expect(sumFooterPadding()).toBe(expectedPadding);
});

test('a sheet that opens over an open keyboard starts above it', async () => {
  await showKeyboard(300);

  await renderSheet();

  expect(sumFooterPadding()).toBe(expectedPadding);
});

test('a sheet’s footer returns to the safe area when the keyboard closes', async () => {
  await renderSheet();
  await showKeyboard(300);

  await hideKeyboard();

  expect(sumFooterPadding()).toBe(INSETS.bottom);
});

test('a screen that opens over an open keyboard starts above it', async () => {
  await showKeyboard(300);

  await renderComponent(<Screen footer={footer}>{null}</Screen>);

  // `FooterPanel` would add the minimum bottom inset of 12.
  expect(sumFooterPadding()).toBe(300 + 8 - 12);
});
