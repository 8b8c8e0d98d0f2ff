import type { z } from 'zod';

import { batchSchema } from './batch';
import { ingredientSchema } from './ingredient';
import { memberSchema } from './member';
import { reminderSchema } from './reminder';
import { servingSchema } from './serving';
import { settingsSchema } from './settings';

export const entitySchemas = {
  settings: settingsSchema,
  member: memberSchema,
  ingredient: ingredientSchema,
  batch: batchSchema,
  serving: servingSchema,
  reminder: reminderSchema,
};

export type EntityName = keyof typeof entitySchemas;
export type EntityRow<Name extends EntityName = EntityName> = z.infer<(typeof entitySchemas)[Name]>;

/** Rows of several entities that are written together. */
export type RowSet = { [Name in EntityName]?: EntityRow<Name>[] };

export const entityNames = Object.keys(entitySchemas) as EntityName[];

/** The fields that hold Unix milliseconds. Sync and the JSON export write them as RFC 3339. */
export const timestampFields = ['updatedAt', 'deletedAt', 'cookedAt', 'servedAt'] as const;
