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

  function receive(record: InboxRecord): boolean {
    const waiting = (): unknown =>
      openPrediction(state.getState().journal, record.questId);
    const before = waiting();
    if (!commit((journal, { at }) => receiveRecord(journal, record, at)))
      return false;
    if (waiting() !== before) {
      // The tap answered the prediction, so what was typed for it moves to the form that completes the tap.
      const key = `attempt/${record.questId}` as const;
      const { outcome, date, ...typed } = drafts.read(key) ?? {};
      if (drafts.write(`attempt-edit/${record.id}`, typed)) drafts.remove(key);
    }
    return true;
  }

  /** A file goes only after its save, so a kill in between delivers it again. */
  async function take({ name, text }: InboxFile): Promise<void> {
    const record = readInboxRecord(text);
    if (!record) return glance.setAside(name);
    if (receive(record)) await glance.acknowledge(name);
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
