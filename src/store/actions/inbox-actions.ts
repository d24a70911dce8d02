import {
  type InboxRecord,
  readInboxRecord,
  receiveRecord,
} from '@/domain/inbox';
import { type InboxFile } from '@/services/glance/glance';

import { type Core } from '../core';
import { inTurn } from '../in-turn';

export type InboxActions = {
  drainInbox(): Promise<void>;
  /** Logs an outcome alone, once the person has confirmed a shortcut's link. */
  quickLog(tap: Pick<InboxRecord, 'id' | 'questId' | 'outcome'>): boolean;
};

export function inboxActions({ commit, services, state }: Core): InboxActions {
  const { glance } = services;

  /** A file goes only after its save, so a kill in between delivers it again. */
  async function take({ name, text }: InboxFile): Promise<void> {
    const record = readInboxRecord(text);
    if (!record) return glance.setAside(name);
    if (commit((journal, { at }) => receiveRecord(journal, record, at))) {
      await glance.acknowledge(name);
    }
  }

  return {
    drainInbox: inTurn(async () => {
      const { condition, journal } = state.getState();
      // Onboarding may yet restore a backup, which would replace what was taken in.
      if (condition !== 'whole' || !journal.settings.onboarded) return;
      await Promise.allSettled((await glance.readInbox()).map(take));
    }),

    quickLog: (tap) =>
      commit((journal, { at, today }) =>
        receiveRecord(
          journal,
          { ...tap, source: 'shortcut', tappedAt: at, date: today },
          at
        )
      ),
  };
}
