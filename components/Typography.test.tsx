import { render, screen } from '@testing-library/react-native';

import { Typography } from './Typography';

test.each([
  ['Khichdi', 36],
  ['खिचड़ी', 45],
])('the title %s has a line height of %d', async (text, lineHeight) => {
  await render(<Typography variant="title">{text}</Typography>);

  expect(screen.getByText(text)).toHaveStyle({ fontSize: 30, lineHeight });
});
