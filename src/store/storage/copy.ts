import { isRecord, parseJson } from '@/domain/journal/json';
import { type KeyValues } from '@/services/storage/storage';

import { succeeds, unlessFails } from '../succeeds';
import {
  checkRoot,
  LIMIT_KEY,
  type PageKey,
  pageText,
  parsePageKey,
  passesChecksum,
  readPage,
  type Root,
  ROOT_KEY,
  type StoredJournal,
} from './layout';

/** What a copy says of itself, before any page is read. */
export type CopyIndex = {
  copy: Copy;
  isEmpty: boolean;
  rootText?: string;
  /** What can be parsed of the root, damaged or not. */
  uncheckedRoot: Record<string, unknown>;
  root?: Root;
  /** Without those of a save that never got as far as its root. */
  pages: PageKey[];
  /** The highest number that it has given to a page or a root. */
  lastNumber: number;
};

/** From format 2 this is the sequence, since a root is numbered after its pages. */
export const lastNumberOf = (root: Root): number =>
  Math.max(root.sequence, ...Object.values(root.pages).flat());

/** One of the two files that hold the journal. */
export class Copy {
  /** Known to be whole and up to date when it was last read or flushed. */
  isSound = false;
  private current?: StoredJournal;
  private hasRoot = false;
  private checkedPages = new WeakSet<PageKey>();

  constructor(readonly file: KeyValues) {}

  /** Undefined when the file cannot be read. */
  readIndex(): CopyIndex | undefined {
    this.forget();
    const keys = unlessFails(() => this.file.keys());
    if (!keys) return undefined;
    const rootText = this.file.get(ROOT_KEY);
    const value = parseJson(rootText);
    const root = checkRoot(value);
    this.hasRoot = root !== undefined;

    const all = keys.flatMap((key) => parsePageKey(key) ?? []);
    const limit =
      unlessFails(() => root && lastNumberOf(root)) ??
      Number(this.file.get(LIMIT_KEY));
    const pages = all.filter(({ number }) => !(number > limit));
    return {
      copy: this,
      isEmpty: rootText === undefined && pages.length === 0,
      rootText,
      uncheckedRoot: isRecord(value) ? value : {},
      root,
      pages,
      lastNumber: Math.max(limit || 0, ...all.map(({ number }) => number)),
    };
  }

  readPage(page: PageKey): unknown[] | undefined {
    const rows = readPage(this.file, page);
    if (rows) this.checkedPages.add(page);
    return rows;
  }

  /** Writes the pages that it lacks or has wrong, then the root. When it throws, the old root stands. */
  write(stored: StoredJournal, newPages?: Map<PageKey, string>): void {
    if (this.current === stored) return;
    const { file } = this;
    try {
      if (!this.hasRoot) this.markLimit(stored.sequence, newPages?.size);
      stored.pages.forEach((page, rows) => {
        if (this.checkedPages.has(page)) return;
        const text = newPages?.get(page);
        if (text !== undefined || !passesChecksum(file, page)) {
          file.set(page.key, text ?? pageText(rows));
        }
        this.checkedPages.add(page);
      });
      if (newPages || file.get(ROOT_KEY) !== stored.rootText) {
        file.set(ROOT_KEY, stored.rootText);
      }
    } catch (error) {
      this.isSound = false;
      for (const page of newPages?.keys() ?? []) {
        this.checkedPages.delete(page);
        succeeds(() => file.remove(page.key));
      }
      throw error;
    }
    this.hasRoot = true;
    this.current = stored;
  }

  flush(): void {
    try {
      if (this.current) this.removeUnlisted(this.current);
      this.file.flush();
      this.isSound = true;
    } catch (error) {
      this.forget();
      throw error;
    }
  }

  destroy(): void {
    this.forget();
    this.file.destroy();
  }

  private forget(): void {
    this.current = undefined;
    this.isSound = this.hasRoot = false;
    this.checkedPages = new WeakSet();
  }

  /** New pages take the numbers just below their root's. */
  private markLimit(sequence: number, newPageCount = 0): void {
    if (this.file.get(LIMIT_KEY) !== undefined) return;
    this.file.set(LIMIT_KEY, String(sequence - newPageCount - 1));
  }

  private removeUnlisted(stored: StoredJournal): void {
    const listed = new Set([ROOT_KEY]);
    stored.pages.forEach(({ key }) => listed.add(key));
    for (const key of this.file.keys()) {
      if (!listed.has(key)) this.file.remove(key);
    }
  }
}
