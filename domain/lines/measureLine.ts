import type { FoodGroup } from '../catalog/foodSchema';
import type { Ingredient } from '../entities/ingredient';
import { limits } from '../limits';
import { type Amount, getLineUnitGrams, isHouseholdUnit, type LineUnit } from './amount';
import { isSeasoning, listLikelyAmounts } from './likelyAmounts';
import type { AmountDetails, ParseContext, ParsedLine, UnsureParts } from './parsedLine';

/** From this count up, a missing "g" is more likely than that many pieces: "250 paneer". */
const IMPLAUSIBLE_PIECE_COUNT = 50;

/** A slice or a cube of these foods is less than the piece that the catalog weighs. */
const WHOLE_PIECE_GROUPS: (FoodGroup | undefined)[] = [
  'vegetables',
  'fruits',
  'greens',
  'nuts',
  'eggs',
];

type LineParts = Omit<ParsedLine, 'gramsPerUnit' | 'grams' | 'needsReview'>;

type Measurement = Pick<ParsedLine, 'gramsPerUnit' | 'grams' | 'unsure'>;

interface MeasureInput {
  ingredient: Ingredient | null;
  group: FoodGroup | undefined;
  details: AmountDetails;
}

function measureWithoutAmount({ ingredient, group, details }: MeasureInput): Measurement {
  const isNegligible = ingredient?.kcalPer100 === 0 || (details.isUnmeasured && isSeasoning(group));
  return isNegligible && !details.hasExtraNumber
    ? { gramsPerUnit: null, grams: 0, unsure: {} }
    : { gramsPerUnit: null, grams: null, unsure: { amount: listLikelyAmounts(ingredient, group) } };
}

function listUnitChoices(quantity: number, { ingredient, group }: MeasureInput): LineUnit[] {
  if (quantity >= IMPLAUSIBLE_PIECE_COUNT) {
    return ['g', 'ml'];
  }
  const likelyUnits = listLikelyAmounts(ingredient, group).map(({ unit }) => unit);
  return [...new Set<LineUnit>([...likelyUnits, 'tbsp', 'g'])].filter(unit => unit !== 'piece');
}

function measureAmount(
  { quantity, unit }: Amount,
  input: MeasureInput,
  context: ParseContext,
): Measurement {
  const { ingredient, group, details } = input;
  const unsure: UnsureParts = {};
  let gramsPerUnit: number | null = null;

  if (details.statedGrams !== null && isHouseholdUnit(unit) && quantity > 0) {
    gramsPerUnit = details.statedGrams / quantity;
  } else if (ingredient) {
    const unitGrams = getLineUnitGrams(unit, ingredient, context.measures);
    const isPartOfPiece = details.isPartUnit && WHOLE_PIECE_GROUPS.includes(group);
    const isImplausible = unit === 'piece' && quantity >= IMPLAUSIBLE_PIECE_COUNT;
    const isVaguePiece = unit === 'piece' && (isPartOfPiece || details.unitChoices !== null);
    gramsPerUnit = unitGrams === null || isVaguePiece ? null : unitGrams * details.sizeFactor;
    if (gramsPerUnit === null || details.unitChoices || isImplausible) {
      unsure.unit = details.unitChoices ?? listUnitChoices(quantity, input);
    }
  }

  const grams = gramsPerUnit === null ? null : gramsPerUnit * quantity;
  const isOutOfRange =
    quantity <= 0 || quantity > limits.lineQuantity || (grams ?? 0) > limits.lineGrams;
  if (isOutOfRange) {
    unsure.amount = listLikelyAmounts(ingredient, group);
  } else if (details.hasExtraNumber) {
    unsure.amount = [{ quantity, unit }];
  }
  return { gramsPerUnit, grams: isOutOfRange ? null : grams, unsure };
}

/** Works out the grams of `line`, and whether its unit or amount needs the user's attention. */
export function measureLine(line: LineParts, context: ParseContext): ParsedLine {
  const { ingredient, quantity, unit, details } = line;
  const group = ingredient ? context.index.findOption(ingredient.id)?.food?.group : undefined;
  const input = { ingredient, group, details };
  const measurement =
    quantity === null || unit === null
      ? measureWithoutAmount(input)
      : measureAmount({ quantity, unit }, input, context);
  const unsure = { ...(line.unsure.food && { food: line.unsure.food }), ...measurement.unsure };
  return { ...line, ...measurement, unsure, needsReview: Object.keys(unsure).length > 0 };
}
