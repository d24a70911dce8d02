import { isRecord, parseJson } from '@/domain/journal/json';
import {
  type DeviceState,
  type Settings,
  type TableName,
} from '@/domain/journal/model';
import { type Page } from '@/domain/journal/table';
import { type KeyValues } from '@/services/storage/storage';

import { checksum, checksumOfText } from './checksum';

export const ROOT_KEY = 'root';

/** In a copy that is being written with no root: pages above this number belong to no finished save. */
export const LIMIT_KEY = 'limit';

/** The one value that a save replaces. Until it is written, new pages count for nothing. */
export type Root = {
  schemaVersion: number;
  sequence: number;
  settings: Settings;
  device: DeviceState;
  pages: Record<string, number[]>;
  /** So that a rescue can say what is missing. Not in format 1. */
  rowCounts?: Partial<Record<TableName, number>>;
  /** Ties the root to these very pages, and not just to their numbers. Not in format 1. */
  pagesChecksum?: number;
};

/** Format 1 has no checksum. */
export type PageKey = {
  key: string;
  table: string;
  number: number;
  checksum?: number;
};

/** One state of the journal, as it lies in a copy. */
export type StoredJournal = {
  sequence: number;
  rootText: string;
  pages: Map<Page<unknown>, PageKey>;
};

const escapeUnit = (unit: string): string =>
  `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

/**
 * One curly quote or emoji makes a whole page much slower to decode at each
 * start, so they are escaped. Letters are not: other scripts would treble in size.
 */
export const pageText = (rows: Page<unknown>): string =>
  JSON.stringify(rows).replace(
    /[\u2000-\u2bff\ud800-\udfff\ufe0f]/g,
    escapeUnit
  );

export function pageKey(table: string, number: number, text: string): PageKey {
  const sum = checksumOfText(text, number);
  return { key: `${table}/${number}/${sum}`, table, number, checksum: sum };
}

export function parsePageKey(key: string): PageKey | undefined {
  const match = /^(\w+)\/(\d+)(?:\/(\d+))?$/.exec(key);
  if (!match) return undefined;
  const sum = match[3] === undefined ? undefined : Number(match[3]);
  return { key, table: match[1]!, number: Number(match[2]), checksum: sum };
}

export function passesChecksum(file: KeyValues, page: PageKey): boolean {
  const bytes = file.getBytes(page.key);
  return bytes !== undefined && checksum(bytes, page.number) === page.checksum;
}

/** The page's rows, unless it is missing or damaged. */
export function readPage(
  file: KeyValues,
  page: PageKey
): unknown[] | undefined {
  if (page.checksum !== undefined && !passesChecksum(file, page)) {
    return undefined;
  }
  const rows = parseJson(file.get(page.key));
  return Array.isArray(rows) && rows.length > 0 ? rows : undefined;
}

export function pagesChecksum(pages: StoredJournal['pages']): number {
  let sum = 0;
  pages.forEach((page) => (sum ^= page.checksum ?? 0));
  return sum;
}

/** Every later format must keep this checksum and `schemaVersion`, to be told from damage. */
export function rootText(root: Root): string {
  const text = JSON.stringify(root);
  return `${text.slice(0, -1)},"checksum":${checksumOfText(text)}}`;
}

const isFormat1Root = (root: Record<string, unknown>): boolean =>
  root.schemaVersion === 1 &&
  typeof root.sequence === 'number' &&
  isRecord(root.settings) &&
  isRecord(root.device) &&
  isRecord(root.pages) &&
  Object.values(root.pages).every(Array.isArray);

/** The root, unless it is damaged. Of a newer format's, only `schemaVersion` means anything. */
export function checkRoot(value: unknown): Root | undefined {
  if (!isRecord(value)) return undefined;
  const { checksum: sum, ...root } = value;
  const isRight =
    sum === undefined
      ? isFormat1Root(root)
      : sum === checksumOfText(JSON.stringify(root));
  return isRight ? (root as Root) : undefined;
}
