import { EMPTY_JOURNAL } from '@/domain/journal/empty-journal';
import { type Journal, TABLE_NAMES } from '@/domain/journal/journal';
import { SCHEMA_VERSION } from '@/domain/journal/migrations';
import { type Page } from '@/domain/journal/table';
import { type KeyValues, type Storage } from '@/services/storage/storage';

import { succeeds } from '../succeeds';
import {
  COPY_NAMES,
  pageKey,
  pageNumber,
  type Root,
  ROOT_KEY,
  type StoredJournal,
} from './layout';
import { newestFirst, readHeader, readWhole } from './read-copies';
import { type Salvage, salvage } from './salvage';

export type JournalStatus = 'open' | 'damaged' | 'newer';

/** `holds` is null while what the file holds is not known for sure. */
type Copy = { file: KeyValues; holds: StoredJournal | null };

type Texts = Map<Page<unknown>, string>;

function sweep(file: KeyValues, image: StoredJournal): void {
  const listed = new Set([ROOT_KEY]);
  image.pages.forEach(({ key }) => listed.add(key));
  for (const key of file.keys()) if (!listed.has(key)) file.remove(key);
}

/**
 * Keeps the journal in two files, written in turn, because a kill in the middle
 * of a write can cost MMKV a whole file. One is whole at every moment.
 */
export class JournalStorage {
  private readonly copies: [Copy, Copy];
  private saved: StoredJournal | null = null;
  private sequence = 0;
  private lastPage = 0;

  constructor(storage: Storage) {
    // The first copy wins a tie, so it must never hand back a value that failed
    // its checksum. The second keeps whatever can be read, for a rescue.
    const [a, b] = COPY_NAMES;
    this.copies = [
      { file: storage.open(a, { emptyIfDamaged: true }), holds: null },
      { file: storage.open(b), holds: null },
    ];
  }

  /** Opens the newer whole copy, and writes nothing. */
  open(): { status: JournalStatus; journal: Journal } {
    this.saved = null;
    for (const copy of this.copies) copy.holds = null;
    const headers = newestFirst(
      this.copies.map(({ file }) => readHeader(file))
    );
    if (headers.some((each) => each.isNewer)) {
      return { status: 'newer', journal: EMPTY_JOURNAL };
    }
    this.sequence = headers[0]?.root?.sequence ?? 0;
    this.lastPage = headers
      .flatMap((each) => each.keys ?? [])
      .reduce((last, key) => Math.max(last, pageNumber(key)), 0);

    if (headers.every((each) => each.keys?.length === 0)) {
      this.saved = this.imageOf(EMPTY_JOURNAL, new Map());
      return { status: 'open', journal: EMPTY_JOURNAL };
    }
    for (const each of headers) {
      const whole = readWhole(each);
      if (!whole) continue;
      this.saved = whole.image;
      for (const copy of this.copies) {
        if (copy.file === each.file) copy.holds = whole.image;
      }
      return { status: 'open', journal: whole.journal };
    }
    return { status: 'damaged', journal: EMPTY_JOURNAL };
  }

  /** Brings a copy that is behind or damaged level with the other. */
  mend(): void {
    for (const copy of this.copies) {
      if (this.saved) this.write(copy, this.saved);
    }
  }

  /** All or nothing: throws with the old journal whole, or returns with the new one stored. */
  save(journal: Journal): void {
    this.mend();
    const texts: Texts = new Map();
    const image = this.imageOf(journal, texts);
    const [first, second] = this.copies;
    this.write(first, image, texts);
    this.saved = image;
    succeeds(() => this.write(second, image, texts));
  }

  /** Wipes both files, since text outlives a removed key inside them. */
  destroy(): void {
    for (const copy of this.copies) {
      copy.holds = null;
      copy.file.destroy();
    }
  }

  salvage(): Salvage {
    return salvage(
      newestFirst(this.copies.map(({ file }) => readHeader(file)))
    );
  }

  /** Writes the pages that the copy lacks, then its root, then drops what is no longer listed. */
  private write(copy: Copy, image: StoredJournal, texts?: Texts): void {
    const { file, holds } = copy;
    if (holds === image) return;
    copy.holds = null;
    image.pages.forEach(({ key }, page) => {
      if (holds ? holds.pages.has(page) : this.copiesAgree(key)) return;
      file.set(key, texts?.get(page) ?? JSON.stringify(page));
    });
    if (holds || file.get(ROOT_KEY) !== image.root) {
      file.set(ROOT_KEY, image.root);
    }
    copy.holds = image;
    succeeds(() => sweep(file, image));
  }

  private copiesAgree(key: string): boolean {
    const [a, b] = this.copies.map(({ file }) => file.get(key));
    return a !== undefined && a === b;
  }

  /** Numbers the pages that are new since the last save, and puts their JSON in `texts`. */
  private imageOf(journal: Journal, texts: Texts): StoredJournal {
    const pages: StoredJournal['pages'] = new Map();
    const numbers = {} as Root['pages'];
    for (const name of TABLE_NAMES) {
      numbers[name] = journal[name].pages.map((page) => {
        let stored = this.saved?.pages.get(page);
        if (!stored) {
          const number = ++this.lastPage;
          texts.set(page, JSON.stringify(page));
          stored = { number, key: pageKey(name, number) };
        }
        pages.set(page, stored);
        return stored.number;
      });
    }
    const root: Root = {
      schemaVersion: SCHEMA_VERSION,
      sequence: ++this.sequence,
      settings: journal.settings,
      device: journal.device,
      pages: numbers,
    };
    return { root: JSON.stringify(root), pages };
  }
}
