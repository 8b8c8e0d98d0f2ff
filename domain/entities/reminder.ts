import { z } from 'zod';

import { limits } from '../limits';
import { createTextSchema, syncedRowSchema } from './fields';

export const reminderSchema = syncedRowSchema.extend({
  label: createTextSchema(limits.reminderLabelLength, 'Enter a label.'),
  /** Local time as HH:mm. */
  time: z.string().regex(/^([01][0-9]|2[0-3]):[0-5][0-9]$/),
  /** 1 is Monday. */
  weekdays: z.array(z.int().min(1).max(7)).min(1, 'Pick at least one day.').max(7),
  enabled: z.boolean(),
});

export type Reminder = z.infer<typeof reminderSchema>;
