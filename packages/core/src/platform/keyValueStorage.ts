/** Persistent string storage. Each call is atomic. Android cannot read a value above 2 MB. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  /** Returns one entry per key, with null for a missing key. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
