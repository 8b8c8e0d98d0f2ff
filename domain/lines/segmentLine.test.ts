import { segmentLine } from './segmentLine';

function segmentText(text) {
  const { head, asides, notes } = segmentLine(text.split(' '));
  const joinAll = segments => segments.map(tokens => tokens.join(' '));
  return { head: head.join(' '), asides: joinAll(asides), notes: joinAll(notes) };
}

test('brackets inside a name are an aside, and the name continues after them', () => {
  expect(segmentText('coriander ( dhania ) leaves')).toEqual({
    head: 'coriander leaves',
    asides: ['dhania'],
    notes: [],
  });
});

test('everything after the first comma is a note', () => {
  expect(segmentText('onion , sliced ( thin )').notes).toEqual(['sliced', 'thin']);
});

test('a word such as "for" starts a note without a comma', () => {
  expect(segmentText('oil for frying')).toMatchObject({ head: 'oil', notes: ['for frying'] });
});

test('"to" in a range starts no note', () => {
  expect(segmentText('2 to 3 onions').head).toBe('2 to 3 onions');
});

test('"soaked" before the name starts no note', () => {
  expect(segmentText('1 cup soaked rajma').head).toBe('1 cup soaked rajma');
});

test('"soaked" after the name starts a note', () => {
  expect(segmentText('1 cup rajma soaked overnight').head).toBe('1 cup rajma');
});
