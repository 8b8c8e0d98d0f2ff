import { getRegionName, searchRegions } from './regions';

test.each([
  [' INDIA ', 'IN'],
  ['usa', 'US'],
  ['reunion', 'RE'],
  ['zealand', 'NZ'],
])('the query "%s" lists %s first', (query, expectedCode) => {
  expect(searchRegions(query)[0].code).toBe(expectedCode);
});

test('an empty query lists each ISO 3166-1 region once', () => {
  expect(searchRegions('')).toHaveLength(249);
});

test('a code without a name is shown as the code', () => {
  expect(getRegionName('ZZ')).toBe('ZZ');
});
