import {
  type InboxRecord,
  readInboxRecord,
  receiveRecord,
} from '@/domain/attempts/inbox';
import { type InboxFile } from '@/services/glance/glance';

import { type Core } from '../core';
import { oneAtATime } from '../one-at-a-time';
import { handDraftToTap } from '../tap-drafts';

export type InboxActions = {
  drainInbox(): Promise<void>;
  /** An open form keeps its draft when a tap arrives. Returns what to call as it closes. */
  holdDraft(questId: string): () => void;
  /** Logs an outcome alone, once the person has confirmed a shortcut's link. */
  quickLog(tap: Pick<InboxRecord, 'id' | 'questId' | 'outcome'>): boolean;
};

export function inboxActions(core: Core): InboxActions {
  const { commit, drafts, state } = core;
  const { glance } = core.services;

  /** For each quest whose form is open, the taps that have come since. */
  const openForms = new Map<string, string[]>();
  const handOver = (tapId: string): void =>
    handDraftToTap(drafts, state.getState().journal, tapId);

  function receive(record: InboxRecord): boolean {
    const { attempts } = state.getState().journal;
    if (!commit((journal, { at }) => receiveRecord(journal, record, at)))
      return false;
    if (state.getState().journal.attempts === attempts) return true;
    const waiting = openForms.get(record.questId);
    if (waiting) waiting.push(record.id);
    else handOver(record.id);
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

    holdDraft(questId) {
      const tapIds: string[] = [];
      openForms.set(questId, tapIds);
      return () => {
        openForms.delete(questId);
        tapIds.forEach(handOver);
      };
    },

    quickLog(tap) {
      const { at, today } = core.moment();
      return receive({ ...tap, source: 'shortcut', tappedAt: at, date: today });
    },
  };
}
