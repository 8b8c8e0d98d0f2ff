import type { KeyValueStore } from '../../services/keyValueStore';

export function createMemoryKeyValueStore(entries = new Map<string, string>()): KeyValueStore {
  return {
    getItem: async key => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    setMany: async newEntries =>
      Object.entries(newEntries).forEach(([key, value]) => entries.set(key, value)),
    removeMany: async keys => keys.forEach(key => entries.delete(key)),
  };
}
