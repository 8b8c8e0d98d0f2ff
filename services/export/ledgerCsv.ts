import Papa from 'papaparse';

import { getClockTime, getDayKey } from '../../domain/days';
import type { BatchIngredient, StoredBatch } from '../../domain/entities/batch';
import type { Member } from '../../domain/entities/member';
import type { ServingWithDish } from '../../domain/entities/serving';
import { findServingMember, getMemberLabel } from '../../domain/labels';
import { getBatchNutrients, nutrientNames, type Nutrients } from '../../domain/nutrition';
import { getBatchStatus, getRemainingKatoris } from '../../domain/portions';

type Cell = string | number | null;

/** Spreadsheets need the byte order mark to read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_START = /^[=+\-@\t\r]/;

const NUTRIENT_HEADERS = ['kcal', 'Protein (g)', 'Carbs (g)', 'Fat (g)'];

function formatCsv(headers: string[], rows: Cell[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse([headers, ...rows], { escapeFormulae: FORMULA_START });
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

function getTimeCells(time: number): Cell[] {
  return [getDayKey(time), getClockTime(time)];
}

function getNutrientCells(nutrients: Nutrients): Cell[] {
  return nutrientNames.map(name => roundToTenth(nutrients[name]));
}

function describeLine({ name, grams }: BatchIngredient): string {
  return grams === 0 ? name : `${name} ${roundToTenth(grams)} g`;
}

export function formatServingsCsv(servings: ServingWithDish[], members: Member[]): string {
  return formatCsv(
    ['Date', 'Time', 'Member', 'Dish', 'Count', 'Unit', ...NUTRIENT_HEADERS, 'Pot ID'],
    servings.map(serving => [
      ...getTimeCells(serving.servedAt),
      getMemberLabel(findServingMember(members, serving.memberId)),
      serving.dishName,
      serving.katoris,
      serving.portionUnit,
      ...getNutrientCells(serving),
      serving.batchType === 'cooked' ? serving.batchId : null,
    ]),
  );
}

export function formatBatchesCsv(batches: StoredBatch[]): string {
  const portionHeaders = ['Made', 'Left', 'Unit', 'Status'];
  return formatCsv(
    [
      'Date',
      'Time',
      'Dish',
      ...portionHeaders,
      ...NUTRIENT_HEADERS,
      'Ingredients',
      'Note',
      'Pot ID',
    ],
    batches.map(batch => [
      ...getTimeCells(batch.cookedAt),
      batch.dishName,
      batch.yieldKatori,
      getRemainingKatoris(batch),
      batch.portionUnit,
      getBatchStatus(batch),
      ...getNutrientCells(getBatchNutrients(batch)),
      batch.lines.map(describeLine).join('; '),
      batch.note,
      batch.id,
    ]),
  );
}
