/** One file of keys and values. */
export interface KeyValues {
  get(key: string): string | undefined;
  /** Throws when the value cannot be written, as on a full disk. */
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
  /** Empties the file and leaves none of its text behind, or throws. */
  destroy(): void;
}

export interface Storage {
  /**
   * A file that fails its checksum keeps each value that can still be read,
   * right or wrong, unless it is opened with `emptyIfDamaged`.
   */
  open(name: string, options?: { emptyIfDamaged: boolean }): KeyValues;
}
