/** Durable string storage. A write has reached the disk when its promise resolves. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<string[]>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
