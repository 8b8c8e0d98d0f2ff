import { toAsciiDigits } from '../numbers';
import { applyRewrites, type Rewrite } from '../search/rewrites';
import { normalizeText } from '../text';
import { numberPhrases } from './vocabulary/numberWords';

const VULGAR_FRACTION = /[¼-¾⅐-⅞]/g;
const BULLET = /^(?:[^\p{L}\p{N}.(]|\.(?!\d))+/u;
const NUMBERING = /^(?:\(?\d{1,3}\)|\d{1,3}\.(?!\d))\s*/;

/** A number, a word, or a punctuation mark that the later steps read. */
const TOKEN = /\d+(?:[.,/]\d+)*|\.\d+|[\p{L}\p{M}]+|[(),/&+]/gu;

const PUNCTUATION_REWRITES: Rewrite[] = [
  [/[‐-―−]/g, '-'],
  [/(\d) ?[/⁄] ?(\d)/g, '$1/$2'],
  [/(\d\/\d) ?(?:th|rd)s?\b/g, '$1'],
  // "1-1/2" is a mixed number; "1/2-1" and "1/4-1/2" are ranges.
  [/(^|[^\d/.])(\d+) ?- ?(\d\/\d)/g, '$1$2 $3'],
  [/(\d) ?[-~] ?(?=\d)/g, '$1 to '],
  [/(\d) ?(?:"|”|'')/g, '$1 inch '],
  [/(\p{L})\.(?=\d)/gu, '$1 '],
  [/['’\u200c\u200d]/g, ''],
  [/[[{]/g, '('],
  [/[\]}]/g, ')'],
  [/ -|- |[:;=|]/g, ' , '],
];

const PHRASE_REWRITES = numberPhrases.map(([pattern, replacement]): Rewrite => [
  new RegExp(` ${pattern.normalize()}(?= )`, 'g'),
  ` ${replacement}`,
]);

/** Splits a typed line into normalised tokens, without its bullet or list number. */
export function tokenizeLine(line: string): string[] {
  // The space keeps "2½" from becoming "21⁄2" when it is normalised.
  const text = toAsciiDigits(normalizeText(line.replace(VULGAR_FRACTION, ' $&')))
    .replace(BULLET, '')
    .replace(NUMBERING, '');
  const tokens = applyRewrites(text, PUNCTUATION_REWRITES).match(TOKEN) ?? [];
  return applyRewrites(` ${tokens.join(' ')} `, PHRASE_REWRITES)
    .split(' ')
    .filter(Boolean);
}
