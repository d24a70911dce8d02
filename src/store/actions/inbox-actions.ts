import {
  type InboxRecord,
  readInboxRecord,
  receiveRecord,
} from '@/domain/attempts/inbox';
import { openPrediction } from '@/domain/attempts/predictions';
import { type InboxFile } from '@/services/glance/glance';

import { type Core } from '../core';
import { oneAtATime } from '../one-at-a-time';

export type InboxActions = {
  drainInbox(): Promise<void>;
  /** Logs an outcome alone, once the person has confirmed a shortcut's link. */
  quickLog(tap: Pick<InboxRecord, 'id' | 'questId' | 'outcome'>): boolean;
};

export function inboxActions(core: Core): InboxActions {
  const { commit, drafts, state } = core;
  const { glance } = core.services;

  /** What was typed for the quest goes to the form that completes its tap, unless it is about another attempt. */
  function moveDraft({ id, questId, date: tappedOn }: InboxRecord): void {
    const key = `attempt/${questId}` as const;
    const { outcome, date, answeredOn, ...typed } = drafts.read(key) ?? {};
    const isForAnotherDay =
      outcome && (date ?? answeredOn ?? tappedOn) !== tappedOn;
    if (isForAnotherDay || openPrediction(state.getState().journal, questId))
      return;
    if (drafts.write(`attempt-edit/${id}`, typed)) drafts.remove(key);
  }

  function receive(record: InboxRecord): boolean {
    const { attempts } = state.getState().journal;
    if (!commit((journal, { at }) => receiveRecord(journal, record, at)))
      return false;
    if (state.getState().journal.attempts !== attempts) moveDraft(record);
    return true;
  }

  /** A file goes only after its save, so a kill in between delivers it again. */
  async function take({ name, text }: InboxFile): Promise<void> {
    const record = readInboxRecord(text);
    if (!record) return glance.setAside(name);
    if (receive(record)) return glance.acknowledge(name);
    core.showError(
      `The attempt from your ${record.source} is waiting, and will be added as soon as it can be saved. There's no need to log it again.`
    );
  }

  return {
    drainInbox: oneAtATime(async () => {
      const { status, journal } = state.getState();
      // Onboarding may yet restore a backup, which would replace what was taken in.
      if (status !== 'open' || !journal.settings.onboarded) return;
      await Promise.allSettled((await glance.readInbox()).map(take));
    }),

    quickLog(tap) {
      const { at, today } = core.moment();
      return receive({ ...tap, source: 'shortcut', tappedAt: at, date: today });
    },
  };
}
