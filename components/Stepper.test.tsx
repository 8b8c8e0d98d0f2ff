import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderComponent } from '../test/renderComponent';
import { pressButton } from '../test/screenActions';
import { Button } from './Button';
import { Stepper } from './Stepper';

function StepperForm({ initialValue, onChange }) {
  const [value, setValue] = useState(initialValue);
  function changeValue(nextValue) {
    setValue(nextValue);
    onChange(nextValue);
  }
  return (
    <>
      <Stepper label="Katoris" value={value} onChange={changeValue} step={0.5} min={0} max={5} />
      <Button label="Clear" onPress={() => setValue(0)} />
    </>
  );
}

async function renderStepper(initialValue: number) {
  const onChange = jest.fn();
  await renderComponent(<StepperForm initialValue={initialValue} onChange={onChange} />);
  return { onChange, input: screen.getByLabelText('Katoris') };
}

test.each([
  ['Increase', 1, 1.5],
  ['Increase', 1.2, 1.5],
  ['Decrease', 1.2, 1],
  ['Decrease', 99, 5],
])('%s from %d gives %d', async (direction, initialValue, expectedValue) => {
  const { onChange } = await renderStepper(initialValue);

  await pressButton(`${direction} Katoris`);

  expect(onChange).toHaveBeenLastCalledWith(expectedValue);
});

test('it cannot step below the minimum', async () => {
  await renderStepper(0);

  expect(screen.getByRole('button', { name: 'Decrease Katoris' })).toBeDisabled();
});

test.each([
  ['1,5', 1.5],
  ['2.', 2],
  ['', null],
])('typing "%s" reports %s and keeps the text', async (text, expectedValue) => {
  const { onChange, input } = await renderStepper(1);

  await fireEvent.changeText(input, text);

  expect(onChange).toHaveBeenLastCalledWith(expectedValue);
  expect(input).toHaveDisplayValue(text);
});

test.each(['3', ''])('a value set from outside replaces the typed text "%s"', async text => {
  const { input } = await renderStepper(1);
  await fireEvent.changeText(input, text);

  await pressButton('Clear');

  expect(input).toHaveDisplayValue('0');
});
