import type { BatchIngredient } from '../entities/batch';
import type { Formats } from '../formats';
import type { Amount, LineUnit } from './amount';

const UNIT_PLURALS: Partial<Record<LineUnit, string>> = {
  cup: 'cups',
  katori: 'katoris',
  glass: 'glasses',
  piece: 'pieces',
  pinch: 'pinches',
  clove: 'cloves',
  inch: 'inches',
  sprig: 'sprigs',
  bunch: 'bunches',
  handful: 'handfuls',
};

/** Below this weight, rounding to whole grams would hide too much. */
const MIN_ROUNDED_GRAMS = 10;

export function getUnitPlural(unit: LineUnit): string {
  return UNIT_PLURALS[unit] ?? unit;
}

/** "1 cup", "2 pinches", "250 g" */
export function formatAmount({ quantity, unit }: Amount, formats: Formats): string {
  return `${formats.formatDecimal(quantity)} ${quantity === 1 ? unit : getUnitPlural(unit)}`;
}

/** "205 g", "2.1 g" */
export function formatGrams(grams: number, formats: Formats): string {
  const precision = grams < MIN_ROUNDED_GRAMS ? 10 : 1;
  return `${formats.formatDecimal(Math.round(grams * precision) / precision || grams)} g`;
}

/** Returns the amount in the unit in which it was entered, or null for an unmeasured line. */
export function getEnteredAmount(line: BatchIngredient): Amount | null {
  if (line.householdUnit !== null && line.householdQuantity !== null) {
    return { quantity: line.householdQuantity, unit: line.householdUnit };
  }
  return line.grams === 0 ? null : { quantity: line.quantity, unit: line.unit };
}

/** "2 tbsp · 28 g", "250 g" or "To taste" */
export function formatLineAmount(line: BatchIngredient, formats: Formats): string {
  const amount = getEnteredAmount(line);
  if (amount === null) {
    return 'To taste';
  }
  const amountText = formatAmount(amount, formats);
  return amount.unit === 'g' ? amountText : `${amountText} · ${formatGrams(line.grams, formats)}`;
}
