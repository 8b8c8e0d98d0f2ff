import { z } from 'zod';

import { limits } from '../limits';
import { createTextSchema, syncedRowSchema } from './fields';

const macroTargetSchema = z.int().min(0).max(limits.macroTargetGrams);

/** Daily targets. 0 means no target. */
export const targetsSchema = z.object({
  kcalTarget: z.int().min(0).max(limits.kcalTarget),
  proteinG: macroTargetSchema,
  carbsG: macroTargetSchema,
  fatG: macroTargetSchema,
});

export const memberSchema = syncedRowSchema.extend({
  name: createTextSchema(limits.memberNameLength, 'Enter a name.'),
  ...targetsSchema.shape,
  sortOrder: z.int32().min(0),
  /** Oldest first. Each entry applied up to and including its `lastDate`. */
  previousTargets: z
    .array(targetsSchema.extend({ lastDate: z.iso.date() }))
    .max(limits.previousTargetCount),
});

export type Targets = z.infer<typeof targetsSchema>;
export type Member = z.infer<typeof memberSchema>;
export type MemberFields = Pick<Member, 'name'> & Targets;
