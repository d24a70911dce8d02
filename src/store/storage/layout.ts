import { isRecord } from '@/domain/journal/json';
import { SCHEMA_VERSION } from '@/domain/journal/migrations';
import {
  type DeviceState,
  type Settings,
  type TableName,
} from '@/domain/journal/model';
import { type Page } from '@/domain/journal/table';

export const COPY_NAMES = ['journal-a', 'journal-b'] as const;

export const ROOT_KEY = 'root';

/** The one value that a save replaces. Until it is written, new pages count for nothing. */
export type Root = {
  schemaVersion: number;
  sequence: number;
  settings: Settings;
  device: DeviceState;
  pages: Record<TableName, number[]>;
};

/** A page's number is never given to other rows, so its key means the same in both copies. */
export type StoredPage = { number: number; key: string };

/** One state of the journal, as it lies in a copy. */
export type StoredJournal = {
  root: string;
  pages: Map<Page<unknown>, StoredPage>;
};

export const pageKey = (table: TableName, number: number): string =>
  `${table}/${number}`;

export const pageNumber = (key: string): number =>
  Number(key.slice(key.indexOf('/') + 1)) || 0;

export const isNewerRoot = (value: unknown): boolean =>
  isRecord(value) && Number(value.schemaVersion) > SCHEMA_VERSION;

/** Only the outline is checked: the app wrote the rest, and checking it would slow each start. */
export function isRoot(value: unknown): value is Root {
  if (!isRecord(value)) return false;
  const { schemaVersion, sequence, settings, device, pages } = value;
  return (
    Number(schemaVersion) >= 1 &&
    Number(schemaVersion) <= SCHEMA_VERSION &&
    typeof sequence === 'number' &&
    isRecord(settings) &&
    isRecord(device) &&
    isRecord(pages) &&
    Object.values(pages).every(Array.isArray)
  );
}
