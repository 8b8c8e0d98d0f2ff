import { timestampFields, type EntityName, type EntityRow } from '../../domain/entities/entity';
import type { Schemas } from '../api/apiTypes';

/** Unix milliseconds on the phone, RFC 3339 on the wire. Every other field is sent as it is. */
type WireFormOf<Row> = {
  [Field in keyof Row]: Field extends (typeof timestampFields)[number]
    ? Exclude<Row[Field], number> | string
    : Row[Field];
};

/** Derived from the app's rows, so the compiler compares them with the server's `PushRequest`. */
export type SyncOp = {
  [Name in EntityName]: {
    entity: Name;
    id: string;
    op: 'upsert' | 'delete';
    row: WireFormOf<EntityRow<Name>>;
    updatedAt: string;
  };
}[EntityName];

type PulledRow = Schemas['PullResponse']['rows'][number];

function convertTimestamps<From, To>(row: object, convert: (timestamp: From) => To): unknown {
  const convertedRow: Record<string, unknown> = { ...row };
  for (const field of timestampFields) {
    const timestamp = convertedRow[field];
    if (timestamp !== null && timestamp !== undefined) {
      convertedRow[field] = convert(timestamp as From);
    }
  }
  return convertedRow;
}

export function createOp(entity: EntityName, row: EntityRow): SyncOp {
  const formatTimestamp = (timestamp: number): string => new Date(timestamp).toISOString();
  const wireRow = convertTimestamps(row, formatTimestamp) as SyncOp['row'];
  const op = row.deletedAt === null ? 'upsert' : 'delete';
  return { entity, id: row.id, op, row: wireRow, updatedAt: wireRow.updatedAt } as SyncOp;
}

export function parsePulledRow(row: PulledRow): EntityRow {
  return convertTimestamps(row, Date.parse) as EntityRow;
}
