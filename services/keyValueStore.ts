/** String storage. A write survives a kill once it has resolved. Only a single key is atomic. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<string[]>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
