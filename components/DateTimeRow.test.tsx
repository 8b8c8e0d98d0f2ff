import { pickDateTime } from '../test/fakes/FakeDateTimePicker';
import { renderComponent } from '../test/renderComponent';
import { pressButton } from '../test/screenActions';
import { DateTimeRow } from './DateTimeRow';

async function pickInRow(rowName: string, picked: Date) {
  const onChange = jest.fn();
  const value = new Date(2027, 0, 9, 20, 30).getTime();
  await renderComponent(<DateTimeRow label="When" value={value} onChange={onChange} />);
  await pressButton('When, Yesterday, 8:30 pm');
  await pressButton(rowName);
  await pickDateTime(picked);
  return new Date(onChange.mock.lastCall[0]);
}

test('picking a day keeps the time', async () => {
  const result = await pickInRow('Day, Yesterday', new Date(2027, 0, 5));

  expect(result).toEqual(new Date(2027, 0, 5, 20, 30));
});

test('picking a time keeps the day', async () => {
  const result = await pickInRow('Time, 8:30 pm', new Date(2027, 0, 10, 7, 15));

  expect(result).toEqual(new Date(2027, 0, 9, 7, 15));
});
