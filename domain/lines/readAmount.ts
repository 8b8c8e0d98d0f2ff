import { fillerWords, qualifierByWord } from '../search/nameVocabulary';
import { readQuantity } from './readQuantity';
import { findUnitDefinition, type UnitDefinition } from './vocabulary/unitWords';

/** One way to read an amount out of some tokens. */
export interface AmountMatch {
  quantity: number;
  /** Null for a bare count. */
  definition: UnitDefinition | null;
  /** The tokens that are not part of the amount. */
  rest: string[];
}

interface UnitMatch {
  definition: UnitDefinition;
  rest: string[];
}

function isModifier(token: string): boolean {
  return fillerWords.has(token) || qualifierByWord.has(token);
}

/** Reads the unit at the start of `tokens`, past modifiers such as "heaped" or "small". */
function readUnit(tokens: readonly string[]): UnitMatch | null {
  for (const wordCount of [2, 1]) {
    const definition = findUnitDefinition(tokens.slice(0, wordCount));
    if (definition) {
      return { definition, rest: tokens.slice(wordCount) };
    }
  }
  const [firstToken = '', ...rest] = tokens;
  const match = isModifier(firstToken) ? readUnit(rest) : null;
  return match && { ...match, rest: [firstToken, ...match.rest] };
}

/** Reads the unit of "3 garlic cloves". */
function readTrailingUnit(tokens: readonly string[]): UnitMatch | null {
  const definition = findUnitDefinition(tokens.slice(-1));
  return definition && tokens.length > 1 ? { definition, rest: tokens.slice(0, -1) } : null;
}

/**
 * Lists the readings of the amount at the start of `tokens`, most likely first. There can be
 * several, because a unit word can belong to the name: "5 cloves garlic", but "5 cloves".
 */
export function readAmounts(tokens: readonly string[], locale: string): AmountMatch[] {
  const number = readQuantity(tokens, locale);
  if (!number) {
    const match = findUnitDefinition(tokens.slice(0, 1)) && readUnit(tokens);
    return match?.definition.impliesOne ? [{ quantity: 1, ...match }] : [];
  }
  const { quantity, tokenCount } = number;
  const rest = tokens.slice(tokenCount);
  const match = readUnit(rest) ?? readTrailingUnit(rest);
  const bareCount = { quantity, definition: null, rest };
  if (!match) {
    return [bareCount];
  }
  const canBelongToName = rest.some(
    token => !match.rest.includes(token) && !fillerWords.has(token),
  );
  return canBelongToName ? [{ quantity, ...match }, bareCount] : [{ quantity, ...match }];
}
