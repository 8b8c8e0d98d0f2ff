import type { Ingredient } from '../entities/ingredient';
import type { LineUnit } from './amount';
import { measureLine } from './measureLine';
import type { AmountDetails, ParseContext, ParsedLine } from './parsedLine';

/** A chosen food, unit or `Amount`. `gramsPerUnit` says what one of the line's unit weighs. */
export interface LineChange {
  ingredient?: Ingredient;
  quantity?: number;
  unit?: LineUnit;
  gramsPerUnit?: number;
}

const CONFIRMED_DETAILS: AmountDetails = {
  statedGrams: null,
  sizeFactor: 1,
  unitChoices: null,
  isPartUnit: false,
  hasExtraNumber: false,
  isUnmeasured: false,
};

/** Applies the user's choice to `line`. The parts that it does not settle stay unsure. */
export function correctLine(
  line: ParsedLine,
  change: LineChange,
  context: ParseContext,
): ParsedLine {
  const { ingredient, gramsPerUnit, ...amount } = change;
  const quantity = amount.quantity ?? line.quantity;
  const unit = amount.unit ?? line.unit;
  const isAmountChanged = [amount.quantity, amount.unit, gramsPerUnit].some(
    value => value !== undefined,
  );
  const statedGrams = gramsPerUnit && quantity ? gramsPerUnit * quantity : null;
  return measureLine(
    {
      ...line,
      ingredient: ingredient ?? line.ingredient,
      quantity,
      unit,
      details: isAmountChanged ? { ...CONFIRMED_DETAILS, statedGrams } : line.details,
      unsure: ingredient ? {} : line.unsure,
    },
    context,
  );
}
