import { z } from 'zod';

import { limits } from '../limits';
import { syncedRowSchema } from './fields';

/** Every phone uses this ID, so an account has one settings row. */
export const SETTINGS_ID = '00000000-0000-4000-8000-000000000001';
export const DEFAULT_KATORI_ML = 150;

export const settingsSchema = syncedRowSchema.extend({
  region: z.string().regex(/^[A-Z]{2}$/),
  katoriMl: z.int().min(limits.katoriMl.min).max(limits.katoriMl.max),
  locale: z.string().regex(/^[a-z]{2,3}-[A-Z]{2}$/),
});

export type Settings = z.infer<typeof settingsSchema>;

/** The app's text is English, so the region alone decides number and date formats. */
export function getRegionLocale(region: string): string {
  return `en-${region}`;
}

/** `updatedAt` is 0, so defaults never overwrite the user's settings from another phone. */
export function createDefaultSettings(region: string): Settings {
  return {
    id: SETTINGS_ID,
    region,
    katoriMl: DEFAULT_KATORI_ML,
    locale: getRegionLocale(region),
    updatedAt: 0,
    deletedAt: null,
  };
}
