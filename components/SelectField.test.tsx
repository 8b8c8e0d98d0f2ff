import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../test/renderComponent';
import { pressButton, pressRadio } from '../test/screenActions';
import { SelectField } from './SelectField';

const OPTIONS = [
  { value: 'katori', label: 'Katoris' },
  { value: 'piece', label: 'Pieces' },
];

async function openList(onChange = jest.fn()) {
  await renderComponent(
    <SelectField label="Unit" options={OPTIONS} value="katori" onChange={onChange} />,
  );
  await pressButton('Unit, Katoris');
}

test('the list marks the current value', async () => {
  await openList();

  expect(await screen.findByRole('radio', { name: 'Katoris' })).toBeChecked();
});

test('choosing an option reports it once and closes the list', async () => {
  const onChange = jest.fn();
  await openList(onChange);

  await pressRadio('Pieces');

  expect(onChange.mock.calls).toEqual([['piece']]);
  expect(screen.queryByRole('radio')).toBeNull();
});

test('a screen reader can choose an option without opening the list', async () => {
  const onChange = jest.fn();
  await renderComponent(
    <SelectField label="Unit" options={OPTIONS} value="katori" onChange={onChange} />,
  );

  await fireEvent(screen.getByRole('button', { name: 'Unit, Katoris' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'piece' },
  });

  expect(onChange).toHaveBeenCalledWith('piece');
});
