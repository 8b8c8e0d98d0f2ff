import { parseIngredient } from 'parse-ingredient';

import { parseNumber } from '../numbers';
import { numberByWord, rangeWords } from './vocabulary/numberWords';

/** The longest quantity is a range of mixed numbers: "1 1/2 to 2 1/2". */
const MAX_QUANTITY_TOKENS = 5;

export interface QuantityMatch {
  quantity: number;
  tokenCount: number;
}

export function hasDigit(token: string): boolean {
  return /\d/.test(token);
}

export function isNumberToken(token: string): boolean {
  return hasDigit(token) || numberByWord.has(token);
}

/** Rewrites a token in the notation that parse-ingredient reads, or returns null. */
function toNumericNotation(token: string, locale: string): string | null {
  if (rangeWords.has(token)) {
    return 'to';
  }
  if (/^\d+\/\d+$/.test(token)) {
    return token;
  }
  return numberByWord.get(token) ?? parseNumber(token, locale)?.toString() ?? null;
}

/** Reads the number, fraction or range at the start of `tokens`. A range gives its midpoint. */
export function readQuantity(tokens: readonly string[], locale: string): QuantityMatch | null {
  if (!isNumberToken(tokens[0] ?? '')) {
    return null;
  }
  const notation = tokens
    .slice(0, MAX_QUANTITY_TOKENS)
    .map(token => toNumericNotation(token, locale));
  for (let tokenCount = notation.length; tokenCount > 0; tokenCount--) {
    const parts = notation.slice(0, tokenCount);
    if (parts.includes(null) || parts.at(-1) === 'to') {
      continue;
    }
    const [result] = parseIngredient(parts.join(' '));
    if (result?.description === '' && result.quantity !== null) {
      const { quantity, quantity2 } = result;
      return { quantity: (quantity + (quantity2 ?? quantity)) / 2, tokenCount };
    }
  }
  return null;
}
