import { fillerWords, qualifierByWord } from '../search/nameVocabulary';
import { isNumberToken, readQuantity } from './readQuantity';
import { vagueCountWords } from './vocabulary/noteWords';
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
      const rest = tokens.slice(wordCount);
      return {
        definition,
        rest: definition.impliedWord ? [definition.impliedWord, ...rest] : rest,
      };
    }
  }
  const [firstToken = '', ...rest] = tokens;
  const match = isModifier(firstToken) ? readUnit(rest) : null;
  return match && { ...match, rest: [firstToken, ...match.rest] };
}

/**
 * Lists the readings of the amount at the start of `tokens`, most likely first. There can be
 * several, because a unit word can belong to the name: "5 cloves garlic", but "5 cloves".
 */
export function readAmounts(tokens: readonly string[], locale: string): AmountMatch[] {
  const number = readQuantity(tokens, locale);
  if (!number) {
    const match = readUnit(tokens);
    const isVague = tokens.some(token => vagueCountWords.has(token));
    return match?.definition.impliesOne && !isVague ? [{ quantity: 1, ...match }] : [];
  }
  const { quantity, tokenCount } = number;
  const rest = tokens.slice(tokenCount);
  if (rest[0] === 'x' && isNumberToken(rest[1] ?? '')) {
    return readAmounts(rest.slice(1), locale).map(each => ({
      ...each,
      quantity: each.quantity * quantity,
    }));
  }
  const match = readUnit(rest);
  const bareCount = { quantity, definition: null, rest };
  if (!match) {
    return [bareCount];
  }
  const canBelongToName = rest.some(
    token => !match.rest.includes(token) && !fillerWords.has(token),
  );
  return canBelongToName ? [{ quantity, ...match }, bareCount] : [{ quantity, ...match }];
}
