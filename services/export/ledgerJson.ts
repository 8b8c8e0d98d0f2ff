import { formatRFC3339 } from 'date-fns/formatRFC3339';

import type { LedgerSnapshot } from '../../db/ledgerSnapshot';
import { entitySchemas, timestampFields } from '../../domain/entities/entity';
import { getBatchStatus } from '../../domain/portions';

const EXPORT_FORMAT_VERSION = 1;

const TIMESTAMP_FIELDS = new Set(['exportedAt', ...timestampFields]);

/** Local time with its UTC offset, so the date is the one that the app shows. */
function replaceTimestamp(field: string, value: unknown): unknown {
  return TIMESTAMP_FIELDS.has(field) && typeof value === 'number'
    ? formatRFC3339(value, { fractionDigits: 3 })
    : value;
}

/** Parsing with the entity schemas drops the fields that exist only on the device. */
export function formatLedgerJson(snapshot: LedgerSnapshot, exportedAt: number): string {
  const document = {
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt,
    settings: snapshot.settings,
    members: snapshot.members,
    ingredients: snapshot.ingredients,
    batches: snapshot.batches.map(batch => ({
      ...entitySchemas.batch.parse(batch),
      status: getBatchStatus(batch),
    })),
    servings: snapshot.servings.map(serving => entitySchemas.serving.parse(serving)),
    reminders: snapshot.reminders.map(reminder => entitySchemas.reminder.parse(reminder)),
  };
  return JSON.stringify(document, replaceTimestamp);
}
