import { EMPTY_JOURNAL } from '@/domain/journal/empty-journal';
import { type Journal, TABLE_NAMES } from '@/domain/journal/journal';
import { SCHEMA_VERSION } from '@/domain/journal/migrations';
import { type Note, type Storage } from '@/services/storage/storage';

import { succeeds, unlessFails } from '../succeeds';
import { Copy, type CopyIndex } from './copy';
import {
  type PageKey,
  pageKey,
  pagesChecksum,
  pageText,
  type Root,
  rootText,
  type StoredJournal,
} from './layout';
import { isNewerFormat, readNewestState } from './read-copies';
import { type Rescue, rescue } from './rescue';

export type JournalStatus = 'open' | 'damaged' | 'unreadable' | 'newer';

export type Opened = {
  status: JournalStatus;
  journal: Journal;
  /** A later state is known to have been saved, and nothing is left of it. */
  isOlder?: boolean;
};

// More than an unread copy can be ahead, so that it does not win when it comes back.
const LEAP = 100_000;

/**
 * Keeps the journal in two files, written and flushed in turn, because a kill
 * while MMKV compacts can cost a whole file. See docs/storage.md.
 */
export class JournalStorage {
  private readonly copies: Copy[];
  private readonly note: Note;
  /** The last state saved in today's format. */
  private saved?: { journal: Journal; stored: StoredJournal };
  /** Pages and roots are numbered from this one count. */
  private lastNumber = 0;
  private notedSequence = 0;

  constructor(storage: Storage) {
    this.note = storage.sequenceNote;
    // With no note this may be format 1, which has only MMKV's checksum to go by.
    const emptyIfDamaged = unlessFails(this.note.read) === undefined;
    this.copies = [
      new Copy(storage.open('journal-a', { emptyIfDamaged })),
      new Copy(storage.open('journal-b')),
    ];
  }

  /** Changes nothing that is stored. */
  open(): Opened {
    this.saved = undefined;
    const noted = Number(unlessFails(this.note.read)) || 0;
    this.notedSequence = noted;
    const indexes = this.readIndexes();
    const hasUnreadCopy = indexes.length < this.copies.length;
    if (isNewerFormat(indexes)) {
      return { status: 'newer', journal: EMPTY_JOURNAL };
    }
    const numbers = indexes.map(({ lastNumber }) => lastNumber);
    this.lastNumber = Math.max(
      this.lastNumber,
      Math.max(noted, ...numbers) + (hasUnreadCopy ? LEAP : 0)
    );

    if (indexes.every(({ isEmpty }) => isEmpty)) {
      const status = hasUnreadCopy || noted > 0 ? 'unreadable' : 'open';
      return { status, journal: EMPTY_JOURNAL };
    }
    const reading = readNewestState(indexes);
    const newest = Math.max(noted, indexes[0]?.root?.sequence ?? 0);
    const isOlder = reading && reading.root.sequence < newest;
    if (!reading || (isOlder && hasUnreadCopy)) {
      return { status: 'damaged', journal: EMPTY_JOURNAL };
    }
    if (reading.root.schemaVersion === SCHEMA_VERSION) this.saved = reading;
    return { status: 'open', journal: reading.journal, isOlder };
  }

  /** All or nothing: throws with the old journal whole, or returns with the new one in at least one copy. */
  save(journal: Journal): void {
    if (journal === this.saved?.journal) return;
    const newPages = new Map<PageKey, string>();
    const stored = this.layOut(journal, newPages);
    const errors: unknown[] = [];
    for (const copy of this.soundLast()) {
      try {
        copy.write(stored, newPages);
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length === this.copies.length) throw errors[0];
    this.saved = { journal, stored };
    // Or the copy that is behind could open alone, with nothing to say that it is.
    if (errors.length > 0) this.noteSequence(stored);
  }

  /** Repairs a copy that is behind or damaged, and makes the last save outlive a power cut. */
  flush(): void {
    if (!this.saved) return;
    const { stored } = this.saved;
    const flushed = this.soundLast()
      .filter((copy) => succeeds(() => copy.write(stored)))
      .filter((copy) => succeeds(() => copy.flush()));
    if (flushed.length > 0) this.noteSequence(stored);
  }

  eraseAtNextFlush(): void {
    for (const { file } of this.copies) file.eraseAtNextFlush();
  }

  destroy(): void {
    this.note.remove();
    this.notedSequence = 0;
    for (const copy of this.copies) copy.destroy();
  }

  rescue(): Rescue {
    return rescue(this.readIndexes());
  }

  private noteSequence({ sequence }: StoredJournal): void {
    if (sequence === this.notedSequence) return;
    if (succeeds(() => this.note.write(String(sequence)))) {
      this.notedSequence = sequence;
    }
  }

  /** Any write may compact a file, so a sound copy is put at risk only once the other is repaired. */
  private soundLast(): Copy[] {
    return [...this.copies].sort(
      (a, b) => Number(a.isSound) - Number(b.isSound)
    );
  }

  /** The copies that can be read, newest first. */
  private readIndexes(): CopyIndex[] {
    return this.copies
      .flatMap((copy) => copy.readIndex() ?? [])
      .sort((a, b) => (b.root?.sequence ?? -1) - (a.root?.sequence ?? -1));
  }

  /** Numbers the pages that are new since the last save, and puts their JSON in `newPages`. */
  private layOut(
    journal: Journal,
    newPages: Map<PageKey, string>
  ): StoredJournal {
    const pages: StoredJournal['pages'] = new Map();
    const numbers: Root['pages'] = {};
    const rowCounts: Root['rowCounts'] = {};
    for (const name of TABLE_NAMES) {
      rowCounts[name] = journal[name].size;
      numbers[name] = journal[name].pages.map((rows) => {
        let page = this.saved?.stored.pages.get(rows);
        if (!page) {
          const text = pageText(rows);
          page = pageKey(name, ++this.lastNumber, text);
          newPages.set(page, text);
        }
        pages.set(rows, page);
        return page.number;
      });
    }
    const sequence = ++this.lastNumber;
    const root: Root = {
      schemaVersion: SCHEMA_VERSION,
      sequence,
      settings: journal.settings,
      device: journal.device,
      pages: numbers,
      rowCounts,
      pagesChecksum: pagesChecksum(pages),
    };
    return { sequence, rootText: rootText(root), pages };
  }
}
