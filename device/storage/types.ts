/** Text by key, kept across restarts. Android cannot read back a value of more than about 2 MB. */
export type Storage = {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
  /** In no particular order. */
  keysStartingWith(prefix: string): Promise<string[]>;
};
