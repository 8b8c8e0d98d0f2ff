import type { BatchIngredient } from '../entities/batch';

export function scaleLine(line: BatchIngredient, factor: number): BatchIngredient {
  return {
    ...line,
    quantity: line.quantity * factor,
    grams: line.grams * factor,
    householdQuantity: line.householdQuantity === null ? null : line.householdQuantity * factor,
  };
}
