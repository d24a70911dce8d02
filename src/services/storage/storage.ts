/** One file of keys and values. */
export interface KeyValues {
  get(key: string): string | undefined;
  /** Throws when the value cannot be written, as on a full disk. */
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
  /** Deletes the file itself. The next call starts an empty one. */
  destroy(): void;
}

export interface Storage {
  open(name: string): KeyValues;
}
