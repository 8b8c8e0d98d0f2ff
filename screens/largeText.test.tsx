import { screen } from '@testing-library/react-native';

import { setFontScale } from '../test/device';
import { addDalHousehold } from '../test/ledger/households';
import { renderApp } from '../test/renderApp';
import { pressButton } from '../test/screenActions';

async function openToday(fontScale) {
  setFontScale(fontScale);
  await renderApp({ seedLedger: store => addDalHousehold(store) });
}

describe.each([
  { fontScale: 1, isLargeText: false },
  { fontScale: 2, isLargeText: true },
])('at a font scale of $fontScale', ({ fontScale, isLargeText }) => {
  test('Today draws the dish beside a pot only if there is room', async () => {
    await openToday(fontScale);

    const row = await screen.findByRole('button', { name: /^Dal,/ });

    expect(row.children).toHaveLength(isLargeText ? 1 : 2);
  });

  test('Batch detail puts the name beside or below the drawing', async () => {
    await openToday(fontScale);
    await pressButton(/^Dal,/);

    const heading = (await screen.findByRole('heading', { name: 'Dal' })).parent.parent;

    expect(heading.props.style.flexDirection).toBe(isLargeText ? undefined : 'row');
  });

  test('Log serving puts the stepper beside or below the name', async () => {
    await openToday(fontScale);
    await pressButton('Serve Dal');

    const name = (await screen.findByText('Visitors')).parent;

    expect(name).toHaveStyle({ flexBasis: isLargeText ? '66.67%' : '0%' });
  });

  test('a form’s footer shows the macros only if there is room', async () => {
    await openToday(fontScale);
    await pressButton('Serve Dal');
    await screen.findByRole('button', { name: 'Log 1 serving' });

    expect(screen.queryAllByText('Protein')).toHaveLength(isLargeText ? 0 : 1);
  });

  test('a member’s targets take two columns or one', async () => {
    await openToday(fontScale);
    await pressButton('Set targets for Asha');

    const field = (await screen.findByLabelText('Protein')).parent.parent;

    expect(field).toHaveStyle({ flexBasis: isLargeText ? '100%' : '40%' });
  });
});
