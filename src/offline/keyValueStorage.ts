export interface KeyValueStorage {
  /** A key that was never written is null, or left out. */
  getMany(keys: string[]): Promise<Record<string, string | null | undefined>>;
  /** One transaction: all of the entries are written, or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  getAllKeys(): Promise<string[]>;
}
