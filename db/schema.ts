import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Batch } from '../domain/entities/batch';
import type { EntityName } from '../domain/entities/entity';
import type { Ingredient } from '../domain/entities/ingredient';
import type { Member } from '../domain/entities/member';

// Pulled rows arrive in any order, so there are no foreign keys between synced tables.
const syncedColumns = {
  id: text().primaryKey(),
  updatedAt: integer().notNull(),
  deletedAt: integer(),
};

export const members = sqliteTable('members', {
  ...syncedColumns,
  name: text().notNull(),
  kcalTarget: integer().notNull(),
  proteinG: integer().notNull(),
  carbsG: integer().notNull(),
  fatG: integer().notNull(),
  sortOrder: integer().notNull(),
  previousTargets: text({ mode: 'json' }).$type<Member['previousTargets']>().notNull(),
});

export const ingredients = sqliteTable('ingredients', {
  ...syncedColumns,
  name: text().notNull(),
  source: text().$type<Ingredient['source']>().notNull(),
  fdcId: integer(),
  catalogId: text(),
  isApproximate: integer({ mode: 'boolean' }).notNull(),
  kcalPer100: real().notNull(),
  proteinPer100: real().notNull(),
  carbsPer100: real().notNull(),
  fatPer100: real().notNull(),
  gPerMl: real().notNull(),
  unitGrams: text({ mode: 'json' }).$type<Ingredient['unitGrams']>().notNull(),
});

export const batches = sqliteTable(
  'batches',
  {
    ...syncedColumns,
    dishName: text().notNull(),
    batchType: text().$type<Batch['batchType']>().notNull(),
    cookedAt: integer().notNull(),
    yieldKatori: real().notNull(),
    portionUnit: text().$type<Batch['portionUnit']>().notNull(),
    katoriMl: integer().notNull(),
    note: text(),
    status: text().$type<Batch['status']>().notNull(),
    totalKcal: real().notNull(),
    totalProtein: real().notNull(),
    totalCarbs: real().notNull(),
    totalFat: real().notNull(),
    // On the device only. `saveRows` derives both.
    remainingKatoris: real().notNull().default(0),
    dishKey: text().notNull(),
    // A batch and its lines are read, written and synced as one row.
    lines: text({ mode: 'json' }).$type<Batch['lines']>().notNull(),
  },
  table => [
    index('batches_by_time').on(table.cookedAt),
    // With `batchType` first, SQLite would prefer this index for time ranges, and read all of it.
    index('batches_by_remainder').on(table.status, table.batchType, table.remainingKatoris),
    index('batches_by_dish').on(table.dishKey, table.batchType, table.cookedAt),
  ],
);

/**
 * On the device only: one row for each `dishKey` that a batch has had, which `saveRows` derives.
 * A search by name reads this table instead of the batches.
 */
export const dishes = sqliteTable(
  'dishes',
  {
    dishKey: text().primaryKey(),
    // Both are null if the dish has only standalone or deleted batches.
    latestBatchId: text(),
    lastCookedAt: integer(),
  },
  table => [
    index('dishes_by_time').on(table.lastCookedAt, table.dishKey),
    index('dishes_by_batch').on(table.latestBatchId),
  ],
);

export const servings = sqliteTable(
  'servings',
  {
    ...syncedColumns,
    batchId: text().notNull(),
    memberId: text(),
    katoris: real().notNull(),
    servedAt: integer().notNull(),
    kcal: real().notNull(),
    protein: real().notNull(),
    carbs: real().notNull(),
    fat: real().notNull(),
  },
  table => [
    index('servings_by_time').on(table.servedAt),
    // Without `memberId`, SQLite would look for a member's serving of a batch among all of theirs.
    index('servings_by_batch').on(table.batchId, table.memberId),
    index('servings_by_member').on(table.memberId, table.servedAt),
  ],
);

export const reminders = sqliteTable('reminders', {
  ...syncedColumns,
  label: text().notNull(),
  time: text().notNull(),
  weekdays: text({ mode: 'json' }).$type<number[]>().notNull(),
  enabled: integer({ mode: 'boolean' }).notNull(),
  // On the device only: one ID for each scheduled weekday.
  osNotificationIds: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
});

/** Has one row for each entity once the ledger has been linked to an account, and none before. */
export const syncStates = sqliteTable('sync_states', {
  entity: text().$type<EntityName>().primaryKey(),
  userId: text().notNull(),
  /** Null after a sign-out that kept the ledger. */
  epoch: text(),
  /** The last version received. */
  cursor: integer().notNull(),
  pulledRowCount: integer().notNull(),
  /** Null until the first complete pull. */
  lastPulledAt: integer(),
});

/** Settings are the one entity that lives in the key-value store. */
export const entityTables = {
  member: members,
  ingredient: ingredients,
  batch: batches,
  serving: servings,
  reminder: reminders,
};

export type TableEntityName = keyof typeof entityTables;

export const tableEntityNames = Object.keys(entityTables) as TableEntityName[];
