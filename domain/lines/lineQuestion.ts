import type { Formats } from '../formats';
import type { Amount } from './amount';
import { correctLine, type LineChange } from './correctLine';
import { formatAmount } from './formatAmount';
import type { ParseContext, ParsedLine } from './parsedLine';

export interface LineQuestion {
  subject: 'food' | 'amount';
  text: string;
  choices: { label: string; change: LineChange }[];
}

/** The food comes first, because the weight of an amount depends on it. */
export function getLineQuestion(
  line: ParsedLine,
  context: ParseContext,
  formats: Formats,
): LineQuestion {
  const { ingredient, quantity, unsure } = line;
  if (unsure.food || !ingredient) {
    const foods = unsure.food ?? [];
    return {
      subject: 'food',
      text:
        foods.length > 0 ? 'Which food is this?' : 'No match. Search for it, or add it yourself.',
      choices: foods.map(food => ({ label: food.name, change: { ingredient: food } })),
    };
  }
  const amounts: Amount[] =
    unsure.amount ?? (unsure.unit ?? []).map(unit => ({ quantity: quantity ?? 1, unit }));
  return {
    subject: 'amount',
    text: `${ingredient.name}: how much?`,
    choices: amounts
      .filter(amount => !correctLine(line, amount, context).needsReview)
      .map(amount => ({ label: formatAmount(amount, formats), change: amount })),
  };
}
