import { isRecord, parseJson } from '@/domain/json';
import { type Storage } from '@/services/storage/storage';

import { succeeds } from './succeeds';

type Form =
  | 'attempt'
  | 'attempt-edit'
  | 'check-in'
  | 'entry'
  | 'quest'
  | 'quest-copy'
  | 'rehearsal';

/** A form, and the id of the quest, attempt or entry that it is about. */
export type DraftKey = `${Form}/${string}`;

export type Drafts = {
  read(key: DraftKey): Record<string, unknown> | undefined;
  /** False when the draft could not be written. */
  keep(key: DraftKey, fields: object): boolean;
  drop(...keys: DraftKey[]): void;
  destroy(): void;
};

/** Drafts have a file of their own, so that typing never touches the journal. */
export function openDrafts(storage: Storage): Drafts {
  const file = storage.open('drafts');
  return {
    read(key) {
      let value: unknown;
      succeeds(() => (value = parseJson(file.get(key))));
      return isRecord(value) ? value : undefined;
    },
    keep: (key, fields) =>
      succeeds(() =>
        Object.keys(fields).length > 0
          ? file.set(key, JSON.stringify(fields))
          : file.remove(key)
      ),
    drop: (...keys) => keys.forEach((key) => succeeds(() => file.remove(key))),
    destroy: () => file.destroy(),
  };
}
