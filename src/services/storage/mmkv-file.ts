import type { MMKV } from 'react-native-mmkv';

import { type KeyValues, StorageError } from './storage';

export type Mmkv = Pick<
  MMKV,
  | 'byteSize'
  | 'clearAll'
  | 'contains'
  | 'getAllKeys'
  | 'getBuffer'
  | 'getString'
  | 'remove'
  | 'set'
  | 'trim'
>;

// A file is never smaller than a memory page, which is one of these.
const SMALL_PAGE = 4 * 1024;
const LARGE_PAGE = 16 * 1024;
const HEADER_BYTES = 4;

/** Keys that start with this hold zeros, and are not the app's. */
const BLANK = '~';

const isAppKey = (key: string): boolean => /^[\w-]+(\/|$)/.test(key);
const isBlankKey = (key: string): boolean => /^~\d*$/.test(key);

const zeros = (bytes: number): ArrayBuffer =>
  new ArrayBuffer(Math.max(1, bytes));

/** False where MMKV refuses: the file did not load, or has to grow and cannot. */
function trySet(mmkv: Mmkv, key: string, value: string | ArrayBuffer): boolean {
  try {
    mmkv.set(key, value);
    return true;
  } catch (error) {
    if (String(error).includes('Failed to set value')) return false;
    throw error;
  }
}

/** A file that did not load looks empty. Only a write tells the two apart. */
const isLoaded = (mmkv: Mmkv): boolean =>
  mmkv.byteSize > 0 || trySet(mmkv, BLANK, zeros(1));

/** Makes one MMKV file keep the promises of `KeyValues`. docs/storage.md lists what it is up against. */
export class MmkvFile implements KeyValues {
  private instance?: Mmkv;
  // The last run may have been killed before its flush.
  private needsSync = true;
  private needsErase = true;

  constructor(private readonly create: () => Mmkv) {}

  get(key: string): string | undefined {
    return this.load().getString(key);
  }

  getBytes(key: string): Uint8Array | undefined {
    const buffer = this.load().getBuffer(key);
    return buffer && new Uint8Array(buffer);
  }

  set(key: string, value: string | ArrayBuffer): void {
    if (!trySet(this.load(), key, value)) throw new StorageError('full');
    this.needsSync = true;
  }

  remove(key: string): void {
    if (this.load().remove(key)) this.needsSync = true;
  }

  keys(): string[] {
    return this.load().getAllKeys().filter(isAppKey);
  }

  flush(): void {
    if (this.needsErase) this.dropGarbledKeys();
    if (this.needsSync || this.needsErase) this.sync();
    if (this.needsErase) {
      this.zeroUnusedSpace();
      this.sync();
    }
    this.needsSync = this.needsErase = false;
  }

  eraseAtNextFlush(): void {
    this.needsErase = true;
  }

  /**
   * `deleteMMKV` would free an instance that the listeners of `createMMKV` go
   * on calling. `clearAll` cuts the file to one page, with its old text. A lone
   * value is written from the top, so zeros cover that page and need no space.
   */
  destroy(): void {
    const mmkv = this.load();
    const overhead = 15;
    mmkv.clearAll();
    this.set(BLANK, zeros(SMALL_PAGE - overhead));
    // Refused only where pages are small, and the text is then gone already.
    trySet(mmkv, BLANK, zeros(LARGE_PAGE - overhead));
    mmkv.clearAll();
  }

  private load(): Mmkv {
    const mmkv = (this.instance ??= this.create());
    if (isLoaded(mmkv)) return mmkv;
    // Nothing else makes MMKV try the file again.
    mmkv.trim();
    if (isLoaded(mmkv)) return mmkv;
    throw new StorageError('unreadable');
  }

  /**
   * `trim` is the only call that syncs, and it passes over a file of one page.
   * It also unloads the file, which is loaded again here and not on the next tap.
   */
  private sync(): void {
    this.load().trim();
    if (this.load().byteSize > LARGE_PAGE) return;
    // In pieces, because MMKV grows a file by eight times its average value.
    for (let piece = 0; piece < 16; piece++) {
      this.set(BLANK + piece, zeros(LARGE_PAGE / 16));
    }
    this.load().trim();
  }

  /** MMKV makes keys out of a damaged file's text, and one that is not UTF-8 cannot be named to remove it. */
  private dropGarbledKeys(): void {
    const mmkv = this.load();
    const isSound = (key: string): boolean =>
      (isAppKey(key) || isBlankKey(key)) && mmkv.contains(key);
    if (mmkv.getAllKeys().every(isSound)) return;
    const kept = new Map(this.keys().map((key) => [key, this.get(key)]));
    this.destroy();
    kept.forEach((value, key) => value !== undefined && this.set(key, value));
  }

  /**
   * A trimmed file ends at the next power of two, with old text after its values.
   * The second write leaves just room for the removal, so the file does not grow.
   */
  private zeroUnusedSpace(): void {
    const used = (): number => HEADER_BYTES + this.load().byteSize;
    const size = 2 ** (32 - Math.clz32(used()));
    this.set(BLANK, zeros(size - used() - 100));
    this.set(BLANK, zeros(size - used() - 8));
    this.remove(BLANK);
  }
}
