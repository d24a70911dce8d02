import { type DraftFields } from '@/domain/journal/forms';
import { isRecord, parseJson } from '@/domain/journal/json';
import { type Storage } from '@/services/storage/storage';

import { succeeds, unlessFails } from './succeeds';

export type DraftKind = keyof DraftFields;

/** A form, and the id of the quest, attempt or entry that it is about. */
export type DraftKey<Kind extends DraftKind = DraftKind> = `${Kind}/${string}`;

/** The fields that differ from what the form opened with. */
export type Draft<Kind extends DraftKind> = Partial<DraftFields[Kind]>;

export type Drafts = {
  read<Kind extends DraftKind>(key: DraftKey<Kind>): Draft<Kind> | undefined;
  /** False when the draft could not be written, and then `onFailure` gets the cause. */
  write<Kind extends DraftKind>(
    key: DraftKey<Kind>,
    fields: NoInfer<Draft<Kind>>,
    onFailure?: (error: unknown) => void
  ): boolean;
  remove(...keys: DraftKey[]): void;
  keys(): DraftKey[];
  destroy(): void;
};

const PAUSE_MS = 2_000;

/** Drafts have a file of their own, so that typing never touches the journal. */
export function openDrafts(storage: Storage): Drafts {
  const file = storage.open('drafts');
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushAfterPause(): void {
    clearTimeout(timer);
    timer = setTimeout(() => succeeds(() => file.flush()), PAUSE_MS);
  }

  return {
    read<Kind extends DraftKind>(key: DraftKey<Kind>) {
      const value = parseJson(unlessFails(() => file.get(key)));
      return isRecord(value) ? (value as Draft<Kind>) : undefined;
    },
    write(key, fields, onFailure) {
      flushAfterPause();
      return succeeds(
        () =>
          Object.keys(fields).length > 0
            ? file.set(key, JSON.stringify(fields))
            : file.remove(key),
        onFailure
      );
    },
    remove: (...keys) =>
      keys.forEach((key) => succeeds(() => file.remove(key))),
    keys: () => (unlessFails(() => file.keys()) ?? []) as DraftKey[],
    destroy: () => file.destroy(),
  };
}
