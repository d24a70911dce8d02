/** Why a file could not be used. Any other error is a fault in the app. */
export class StorageError extends Error {
  constructor(readonly reason: 'full' | 'unreadable') {
    super(`Storage is ${reason}.`);
  }
}

/**
 * One file of values, each under a key such as "root" or "entry/17".
 * A change outlives a kill at once, and a power cut once it is flushed.
 */
export interface KeyValues {
  get(key: string): string | undefined;
  /** The value's UTF-8, as it lies in the file. */
  getBytes(key: string): Uint8Array | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
  /** Rewrites the file in place, so a kill in the middle can damage all of it. */
  flush(): void;
  /** Has the next flush overwrite removed text, as the first after opening does. */
  eraseAtNextFlush(): void;
  /** Empties the file and leaves none of its text behind, or throws. */
  destroy(): void;
}

/** A few characters kept apart from the files, so that it does not fail with them. */
export interface Note {
  read(): string | undefined;
  write(text: string): void;
  remove(): void;
}

export interface Storage {
  /**
   * A file that fails its checksum keeps each value that can still be read,
   * right or wrong, unless it is opened with `emptyIfDamaged`.
   */
  open(name: string, options?: { emptyIfDamaged: boolean }): KeyValues;
  openFiles(): KeyValues[];
  sequenceNote: Note;
}
