import { dequeueKeys, listQueuedKeys, type RowKey } from '../../db/syncQueue';
import { readSyncedRows, readUpdateTimes } from '../../db/syncRows';
import { skipPushedVersions } from '../../db/syncState';
import { splitIntoChunks } from '../../domain/collections';
import { entityNames, type EntityName } from '../../domain/entities/entity';
import { awaitBoth, runStorageStep, type SyncContext } from './syncContext';
import { createOp, type SyncOp } from './wireFormat';

export const MAX_OPS_PER_PUSH = 500;
/** At most 900 kB as UTF-8: well below the server's 5 MB, and quick to repeat on a poor network. */
export const MAX_PUSH_CHARACTERS = 300_000;

interface PendingOp {
  op: SyncOp;
  updatedAt: number;
}

/** Builds ops from the current rows, and drops the keys whose write never committed. */
function readOps(context: SyncContext, entity: EntityName, keys: RowKey[]): Promise<PendingOp[]> {
  return runStorageStep(context, async source => {
    const ids = keys.map(key => key.id);
    const rows = await readSyncedRows(source, entity, ids);
    if (rows.length < keys.length) {
      const storedIds = new Set(rows.map(row => row.id));
      const orphanedKeys = keys.filter(key => !storedIds.has(key.id));
      await dequeueKeys(source.keyValueStore, orphanedKeys);
    }
    return rows
      .map(row => ({ op: createOp(entity, row), updatedAt: row.updatedAt }))
      .filter(({ op, updatedAt }) => !context.rejectedRows.hasRow(op, updatedAt));
  });
}

function splitBySize(ops: PendingOp[]): PendingOp[][] {
  const chunks: PendingOp[][] = [];
  let chunkLength = Infinity;
  for (const pendingOp of ops) {
    const opLength = JSON.stringify(pendingOp.op).length + 1;
    if (chunkLength + opLength > MAX_PUSH_CHARACTERS) {
      chunks.push([]);
      chunkLength = 0;
    }
    chunks[chunks.length - 1]?.push(pendingOp);
    chunkLength += opLength;
  }
  return chunks;
}

/** A key leaves the queue only if its row has not changed since the op was built. */
async function pushOps(
  context: SyncContext,
  epoch: string,
  entity: EntityName,
  pendingOps: PendingOp[],
): Promise<void> {
  const ops = pendingOps.map(({ op }) => op);
  const response = await context.api.pushOps(epoch, ops);
  const rejections = new Map(response.rejectedOps.map(({ index, message }) => [index, message]));

  await runStorageStep(context, async source => {
    const ids = ops.map(op => op.id);
    const updateTimes = await readUpdateTimes(source, entity, ids);
    const acknowledgedKeys: RowKey[] = [];
    pendingOps.forEach(({ op, updatedAt }, index) => {
      const rejection = rejections.get(index);
      if (rejection !== undefined) {
        context.rejectedRows.addRow(op, updatedAt, rejection);
      } else if (updateTimes.get(op.id) === updatedAt) {
        context.rejectedRows.removeRow(op);
        acknowledgedKeys.push(op);
      }
    });
    await dequeueKeys(source.keyValueStore, acknowledgedKeys);
    await skipPushedVersions(source.transaction, response);
  });
}

/** Pushes the rows that are queued now, and returns whether there were any. */
export async function pushQueuedRows(context: SyncContext, epoch: string): Promise<boolean> {
  const queuedKeys = await listQueuedKeys(context.store.keyValueStore);
  let { pendingCount } = context.rejectedRows.countKeys(queuedKeys);
  context.updateStatus({ pendingCount });

  async function pushChunks(entity: EntityName, chunks: PendingOp[][]): Promise<void> {
    for (const ops of chunks) {
      await pushOps(context, epoch, entity, ops);
      pendingCount = Math.max(0, pendingCount - ops.length);
      context.updateStatus({ pendingCount });
    }
  }

  for (const entity of entityNames) {
    const entityKeys = queuedKeys.filter(key => key.entity === entity);
    let chunks: PendingOp[][] = [];
    for (const keys of splitIntoChunks(entityKeys, MAX_OPS_PER_PUSH)) {
      // The next rows are read while the previous ones upload.
      [, chunks] = await awaitBoth(
        pushChunks(entity, chunks),
        readOps(context, entity, keys).then(splitBySize),
      );
    }
    await pushChunks(entity, chunks);
  }
  return queuedKeys.length > 0;
}
