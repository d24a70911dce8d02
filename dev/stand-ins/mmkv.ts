import type { Configuration } from 'react-native-mmkv';

import { type Mmkv } from '@/services/storage/mmkv-file';

/** Every file's text values, each under "file:key". A Map will do. */
export type Values = {
  get(key: string): string | undefined;
  /** For values that are kept as UTF-8, as MMKV keeps them. */
  getBuffer?(key: string): ArrayBuffer | undefined;
  set(key: string, value: string): unknown;
  delete(key: string): unknown;
  keys(): Iterable<string>;
};

export type Disk = {
  values: Values;
  freeBytes: number;
  /** The worst of a full disk: no file has room left in it for more text either. */
  isFull(): boolean;
  /** Runs before each write and in the middle of each compaction. It throws to kill the app there. */
  onStep(): void;
};

const PAGE = 4 * 1024;
const HEADER = 4;
const NOT_UTF_8 = '\ufffd';

const sizeOf = (key: string, length: number): number => key.length + length + 3;

/** One file, with the ways and the faults of MMKV 2.4 that docs/storage.md lists. */
export class StandInMmkv implements Mmkv {
  isUnreadable = false;
  isUnwritable = false;
  failsChecksum = false;

  private strategy: Configuration['recoveryStrategy'];
  /** Undefined until the next call loads the file. */
  private isLoaded?: boolean;
  private size = 0;
  private used = 0;
  private readonly sizes = new Map<string, number>();
  /** What each key that has changed since the last compaction held then. */
  private readonly synced = new Map<string, string | undefined>();
  /** Removed text is taken to lie as far into the file as it could. */
  private removed: { text: string; end?: number }[] = [];

  constructor(
    private readonly name: string,
    private readonly disk: Disk
  ) {
    this.measure();
    while (this.size < this.used) this.size = this.size * 2 || PAGE;
  }

  open({ recoveryStrategy }: Configuration): Mmkv {
    this.strategy = recoveryStrategy;
    this.isLoaded = undefined;
    return this;
  }

  get byteSize(): number {
    return this.load() ? this.used : 0;
  }

  getAllKeys(): string[] {
    return this.load() ? this.storedKeys() : [];
  }

  getString(key: string): string | undefined {
    return this.load() && !key.includes(NOT_UTF_8) ? this.read(key) : undefined;
  }

  contains(key: string): boolean {
    return (
      !key.includes(NOT_UTF_8) &&
      (this.sizes.has(key) || this.read(key) !== undefined)
    );
  }

  getBuffer(key: string): ArrayBuffer | undefined {
    const { values } = this.disk;
    if (values.getBuffer) return values.getBuffer(`${this.name}:${key}`);
    const text = this.getString(key);
    return text === undefined ? text : new TextEncoder().encode(text).buffer;
  }

  set(key: string, value: Parameters<Mmkv['set']>[1]): void {
    // The app's only buffers are zeros, which take up room and need no keeping.
    const text = typeof value === 'string' ? value : undefined;
    const size = sizeOf(key, text?.length ?? (value as ArrayBuffer).byteLength);
    if ((text && this.disk.isFull()) || !this.append(key, text, size)) {
      throw new Error(`Failed to set value for key "${key}"!`);
    }
    this.sizes.set(key, size);
  }

  remove(key: string): boolean {
    if (!this.contains(key)) return false;
    if (!this.append(key, undefined, key.length + 2)) return false;
    this.sizes.delete(key);
    return true;
  }

  trim(): void {
    if (this.load() && this.size > PAGE) {
      this.compact();
      while (this.size > Math.max(PAGE, 2 * (HEADER + this.used))) {
        this.resize(this.size / 2);
      }
    }
    this.isLoaded = undefined;
  }

  clearAll(): void {
    if (!this.load()) return;
    this.disk.onStep();
    this.loseChecksum();
    this.resize(PAGE);
  }

  /** The file and its checksum now disagree, so it goes back to its last compaction. */
  cutPower(): void {
    this.synced.forEach((text, key) => this.write(key, text));
    this.synced.clear();
    this.measure();
  }

  /** Every key is gone, and all their text is still in the file. */
  loseChecksum(): void {
    for (const key of this.storedKeys()) this.replace(key, undefined);
    this.sizes.clear();
    this.settle(0);
  }

  /** MMKV hands back the altered value, unless it was written after the last compaction. */
  flipBit(key: string, index: number, bit = 0): void {
    if (this.synced.has(key)) return this.cutPower();
    const text = this.read(key)!;
    const flipped = String.fromCharCode(text.charCodeAt(index) ^ (1 << bit));
    this.write(key, text.slice(0, index) + flipped + text.slice(index + 1));
    this.failsChecksum = true;
  }

  /** All that someone with the file in hand could read. */
  rawText(): string {
    const live = this.storedKeys().map((key) => this.read(key));
    return [...live, ...this.removed.map(({ text }) => text)].join('\n');
  }

  private load(): boolean {
    if (this.isLoaded !== undefined) return this.isLoaded;
    this.isLoaded = !this.isUnreadable && this.resize(this.size || PAGE);
    if (this.isLoaded && this.failsChecksum) {
      this.failsChecksum = false;
      if (this.strategy === 'discard-on-error') this.loseChecksum();
    }
    return this.isLoaded;
  }

  private append(key: string, text: string | undefined, size: number): boolean {
    if (!this.load() || this.isUnwritable) return false;
    this.disk.onStep();
    if (HEADER + this.used + size >= this.size) {
      const needed = HEADER + this.liveBytes() + size;
      const count = this.sizes.size + 1;
      const wanted = needed + (needed / count) * Math.max(8, count / 2);
      let grown = this.size;
      while (grown <= wanted) grown *= 2;
      if (!this.resize(grown)) return false;
      this.compact();
    }
    this.replace(key, text);
    this.used += size;
    // The last few bytes of a file are too few to hold a text.
    const covered = this.used + 16;
    this.removed = this.removed.filter(({ end }) => !end || end > covered);
    return true;
  }

  private compact(): void {
    this.disk.onStep();
    try {
      this.disk.onStep();
    } catch (kill) {
      // Values move down in place, so the latest are lost, and text is taken for keys.
      this.write(`root/${NOT_UTF_8}`, this.rawText());
      const [cut, ...lost] = [...this.synced.keys()];
      if (cut) this.write(cut, this.read(cut)?.slice(0, -20));
      for (const key of lost) this.write(key, undefined);
      this.synced.clear();
      this.failsChecksum = true;
      throw kill;
    }
    this.settle(this.liveBytes());
  }

  private settle(used: number): void {
    for (const each of this.removed) each.end ??= this.used;
    this.used = used;
    this.synced.clear();
  }

  private resize(size: number): boolean {
    const growth = size - this.size;
    if (growth > (this.disk.isFull() ? 0 : this.disk.freeBytes)) return false;
    this.disk.freeBytes -= growth;
    this.size = size;
    for (const each of this.removed) each.end &&= Math.min(each.end, size);
    return true;
  }

  private replace(key: string, text: string | undefined): void {
    const old = this.read(key);
    if (text !== old) this.write(key, text);
    if (!this.synced.has(key)) this.synced.set(key, old);
    if (old) this.removed.push({ text: old });
  }

  private measure(): void {
    this.sizes.clear();
    for (const key of this.storedKeys()) {
      this.sizes.set(key, sizeOf(key, this.read(key)!.length));
    }
    this.used = this.liveBytes();
  }

  private liveBytes(): number {
    return [...this.sizes.values()].reduce((sum, size) => sum + size, 0);
  }

  private storedKeys(): string[] {
    const prefix = `${this.name}:`;
    return [...this.disk.values.keys()]
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));
  }

  private read(key: string): string | undefined {
    return this.disk.values.get(`${this.name}:${key}`);
  }

  private write(key: string, text: string | undefined): void {
    if (text === undefined) this.disk.values.delete(`${this.name}:${key}`);
    else this.disk.values.set(`${this.name}:${key}`, text);
  }
}
