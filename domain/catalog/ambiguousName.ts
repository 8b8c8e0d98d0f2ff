import { z } from 'zod';

import { lineUnits } from '../lines/amount';
import { catalogIdSchema } from './foodSchema';

/** Settles an ambiguous name when the line has one of `words` or `units`, or `minCount` pieces. */
const hintSchema = z.strictObject({
  catalogId: catalogIdSchema,
  words: z.array(z.string()).default([]),
  units: z.array(z.enum(lineUnits)).default([]),
  minCount: z.number().positive().optional(),
});

/** A name that cooks use for several foods, such as "dhania". */
export const ambiguousNameSchema = z.strictObject({
  names: z.array(z.string().min(1)).min(1),
  /** Most likely first. */
  choices: z.array(catalogIdSchema).min(2),
  /** The first hint that applies wins. If none applies, the line is flagged. */
  hints: z.array(hintSchema).default([]),
});

export type AmbiguousName = z.infer<typeof ambiguousNameSchema>;
