import { normalizeText } from '../text';
import { applyRewrites, type Rewrite } from './rewrites';

const WORD = /[\p{L}\p{M}]+|\d+/gu;

const PLURAL_REWRITES: Rewrite[] = [
  [/leaves$/, 'leaf'],
  [/(o|ch|sh)es$/, '$1'],
  [/([^s])s$/, '$1'],
  [/(ie|y)$/, 'i'],
];

/** Romanised Indian words have no fixed spelling: dal, daal, dhal; jeera, zira. */
const ROMANISATION_REWRITES: Rewrite[] = [
  [/ee(?!$)/g, 'i'],
  [/oo/g, 'u'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  [/ph/g, 'f'],
  [/([bdgkt])h/g, '$1'],
  [/iya/g, 'ia'],
  [/([a-z])\1+/g, '$1'],
];

/** Vowel length, the nukta and the form of a nasal vary between writers. The vowel itself does not. */
const DEVANAGARI_REWRITES: Rewrite[] = [
  [/\u093c/g, ''],
  [/ी/g, 'ि'],
  [/ू/g, 'ु'],
  [/ै/g, 'े'],
  [/[ौॉ]/g, 'ो'],
  [/ई/g, 'इ'],
  [/ऊ/g, 'उ'],
  [/ँ|[नमण]्(?=[क-भ])/g, 'ं'],
];

const LATIN_REWRITES = [...PLURAL_REWRITES, ...ROMANISATION_REWRITES];

export function splitWords(text: string): string[] {
  return (
    normalizeText(text)
      .replace(/['’\u200c\u200d]/g, '')
      .match(WORD) ?? []
  );
}

/** Maps the plural and the common spellings of a normalised `word` to one form. */
export function foldSpelling(word: string): string {
  return applyRewrites(word, /^[a-z]/.test(word) ? LATIN_REWRITES : DEVANAGARI_REWRITES);
}
