import type { TemplateDish } from '../catalog/dishTemplate';
import type { Batch, BatchIngredient, PortionUnit } from '../entities/batch';
import { nutrientsPer100Schema } from '../entities/ingredient';
import type { ParseContext } from '../lines/parsedLine';
import { roundYield } from '../portions';
import type { DraftLine } from './draftLine';

/** The editor's contents, valid or not. */
export interface BatchDraft {
  dishName: string;
  cookedAt: number;
  lines: DraftLine[];
  /** Text in the line field that has not become a line yet. */
  lineText: string;
  pastedText: string;
  /** Selects `yieldCount` or `volumeText` as the source of the yield. */
  yieldMode: 'count' | 'volume';
  yieldCount: number | null;
  volumeText: string;
  portionUnit: PortionUnit;
  note: string;
  /** Set when the draft repeats a dish. `baseYield` is the unrounded yield at factor 1. */
  scale: { factor: number; baseYield: number } | null;
}

/** The contents of an earlier batch or a template, ready to be cooked again. */
export type RepeatedDish = Omit<TemplateDish, 'ingredients'>;

export function createBlankDraft(cookedAt: number): BatchDraft {
  return {
    dishName: '',
    cookedAt,
    lines: [],
    lineText: '',
    pastedText: '',
    yieldMode: 'count',
    yieldCount: null,
    volumeText: '',
    portionUnit: 'katori',
    note: '',
    scale: null,
  };
}

export function createEditDraft(batch: Batch): BatchDraft {
  return {
    ...createBlankDraft(batch.cookedAt),
    dishName: batch.dishName,
    lines: batch.lines,
    yieldCount: batch.yieldKatori,
    portionUnit: batch.portionUnit,
    note: batch.note ?? '',
  };
}

/** Keeps the amounts of `batch`, with the ingredients' current figures and the current katori. */
export function createDishFromBatch(
  batch: Batch,
  { index, measures }: ParseContext,
  generateId: () => string,
): RepeatedDish {
  const katoriRatio = batch.katoriMl / measures.katoriMl;
  const repeatLine = (line: BatchIngredient): BatchIngredient => {
    const source = index.findOption(line.ingredientId)?.ingredient ?? line;
    const unitRatio = line.householdUnit === 'katori' ? katoriRatio : 1;
    return {
      ...line,
      ...nutrientsPer100Schema.parse(source),
      id: generateId(),
      name: source.name,
      householdQuantity: line.householdQuantity && line.householdQuantity * unitRatio,
    };
  };
  return {
    dishName: batch.dishName,
    portionUnit: batch.portionUnit,
    yieldKatori: roundYield(batch.yieldKatori * (batch.portionUnit === 'katori' ? katoriRatio : 1)),
    lines: batch.lines.map(repeatLine),
  };
}

export function applyDish(draft: BatchDraft, dish: RepeatedDish): BatchDraft {
  return {
    ...draft,
    dishName: dish.dishName,
    lines: dish.lines,
    yieldMode: 'count',
    yieldCount: dish.yieldKatori,
    portionUnit: dish.portionUnit,
    scale: { factor: 1, baseYield: dish.yieldKatori },
  };
}

export function areDraftsEqual(first: BatchDraft, second: BatchDraft): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
