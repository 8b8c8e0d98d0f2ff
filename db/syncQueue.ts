import type { EntityName } from '../domain/entities/entity';
import type { KeyValueStore } from '../services/keyValueStore';

const QUEUE_KEY_PREFIX = 'ledger:queue:';
const QUEUE_MARKER_KEY = 'ledger:hasQueue';

/** Names a changed row. The op is built from the current row when it is pushed. */
export interface RowKey {
  entity: EntityName;
  id: string;
}

export function toStorageKey({ entity, id }: RowKey): string {
  return `${QUEUE_KEY_PREFIX}${entity}:${id}`;
}

export function enqueueKeys(keyValueStore: KeyValueStore, keys: RowKey[]): Promise<void> {
  return keyValueStore.setMany(Object.fromEntries(keys.map(key => [toStorageKey(key), '1'])));
}

export function dequeueKeys(keyValueStore: KeyValueStore, keys: RowKey[]): Promise<void> {
  return keyValueStore.removeMany(keys.map(toStorageKey));
}

export async function listQueuedKeys(keyValueStore: KeyValueStore): Promise<RowKey[]> {
  const storageKeys = await keyValueStore.getAllKeys();
  return storageKeys
    .filter(storageKey => storageKey.startsWith(QUEUE_KEY_PREFIX))
    .map(storageKey => {
      const [entity, id] = storageKey.slice(QUEUE_KEY_PREFIX.length).split(':');
      return { entity, id } as RowKey;
    });
}

/** The marker tells an empty queue from one that was lost with the key-value store. */
export function storeQueueMarker(keyValueStore: KeyValueStore): Promise<void> {
  return keyValueStore.setMany({ [QUEUE_MARKER_KEY]: '1' });
}

export async function hasQueueMarker(keyValueStore: KeyValueStore): Promise<boolean> {
  return (await keyValueStore.getItem(QUEUE_MARKER_KEY)) !== null;
}
