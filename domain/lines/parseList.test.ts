import { buildParseContext } from '../../test/parseContext';
import { parseList } from './parseList';

const context = buildParseContext();

function listNames(text) {
  return parseList(text, context).lines.map(line => line.ingredient?.name ?? line.text);
}

test('bullets, numbering, rules and blank lines are skipped', () => {
  expect(listNames('• 1 cup rice\r\n\n-----\n2) 2 onions\n  \n3. salt to taste')).toEqual([
    'Rice',
    'Onion',
    'Salt',
  ]);
});

test.each([
  'Ingredients',
  'For the tadka:',
  '## Gravy',
  '**To grind**',
  'For the dal',
  'For rice',
  'Masala:',
  'Serves 4',
  'Ingredients (for 4 people):',
  'तड़के के लिए',
])('%p is a heading', heading => {
  expect(parseList(`${heading}\n1 cup rice`, context)).toMatchObject({
    lines: [{ text: '1 cup rice' }],
    headings: [heading],
  });
});

test.each([
  ['For the tadka: 2 tbsp ghee', 'Ghee'],
  ['Garnish: coriander leaves', 'Coriander leaves'],
  ['तेल तलने के लिए', 'Oil'],
  ['Paneer: 200 g', 'Paneer'],
])('%p is a line of %s, not a heading', (text, name) => {
  expect(listNames(text)).toEqual([name]);
});

test('a line that cannot be read is kept and flagged', () => {
  expect(parseList('qwzx vbnk', context).lines).toMatchObject([{ needsReview: true }]);
});

test('several foods on one line become several lines', () => {
  expect(listNames('2 onions, chopped, 1,5 kg tomatoes; 1 cup dal, salt')).toEqual([
    'Onion',
    'Tomato',
    'Toor dal',
    'Salt',
  ]);
});

test('a note after a comma stays with its food', () => {
  expect(listNames('2 onions, chopped')).toEqual(['Onion']);
});

test('100 lines under a heading are accepted', () => {
  expect(listNames(`Ingredients:\n${'1 onion\n\n'.repeat(100)}`)).toHaveLength(100);
});

test('101 lines are refused', () => {
  expect(parseList('1 onion\n'.repeat(101), context)).toEqual({ status: 'tooManyLines' });
});

test('10,001 characters are refused', () => {
  expect(parseList('a'.repeat(10_001), context)).toEqual({ status: 'tooManyCharacters' });
});
