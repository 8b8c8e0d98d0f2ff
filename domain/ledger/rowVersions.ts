import type { SyncedRow } from '../entities/fields';

const USER_CHANGE_STEP_MS = 1_000;
const DERIVED_CHANGE_STEP_MS = 1;

export function createRow<Fields>(id: string, fields: Fields, now: number): Fields & SyncedRow {
  return { ...fields, id, updatedAt: now, deletedAt: null };
}

/** Applies a user's change. It beats the version that it replaces, whatever the clock says. */
export function reviseRow<Row extends SyncedRow>(
  row: Row,
  changes: Partial<Row>,
  now: number,
): Row {
  return { ...row, ...changes, updatedAt: Math.max(now, row.updatedAt + USER_CHANGE_STEP_MS) };
}

/** Applies a recomputed value. It loses to any edit or delete of the same version on another phone. */
export function recomputeRow<Row extends SyncedRow>(row: Row, changes: Partial<Row>): Row {
  return { ...row, ...changes, updatedAt: row.updatedAt + DERIVED_CHANGE_STEP_MS };
}

export function markDeleted<Row extends SyncedRow>(row: Row, now: number): Row {
  return { ...reviseRow(row, {}, now), deletedAt: now };
}

export function markRestored<Row extends SyncedRow>(row: Row, now: number): Row {
  return { ...reviseRow(row, {}, now), deletedAt: null };
}
