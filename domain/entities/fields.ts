import { z } from 'zod';

import { limits } from '../limits';

/** PostgreSQL cannot store NUL or a lone surrogate, so a row with one could never be backed up. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

export const idSchema = z.guid();

/** Unix time in milliseconds. */
export const timestampSchema = z.int().min(0).max(limits.timestamp);

export const nutrientTotalSchema = z.number().min(0).max(limits.nutrientTotal);

/** Counts code points, as the server does. Its messages are shown under form fields. */
export function createTextSchema(maxLength: number, requiredMessage: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, requiredMessage)
    .refine(text => [...text].length <= maxLength, `Use at most ${maxLength} characters.`)
    .refine(text => !UNSTORABLE_CHARACTER.test(text), 'This has a character that can’t be saved.');
}

export const syncedRowSchema = z.object({
  id: idSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});

export type SyncedRow = z.infer<typeof syncedRowSchema>;

/** The fields of `Row` that a form supplies. */
export type RowFields<Row extends SyncedRow> = Omit<Row, keyof SyncedRow>;
