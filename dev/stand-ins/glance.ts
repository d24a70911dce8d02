import { type InboxRecord } from '@/domain/attempts/inbox';
import { instant, localDate } from '@/domain/calendar/dates';
import { type Outcome } from '@/domain/journal/model';
import { type Clock } from '@/services/clock/clock';
import { type Glance, type InboxFile } from '@/services/glance/glance';

import { newId } from './new-id';
import { createSignal } from './signal';
import { type World } from './world';

export type StandInGlance = Glance & {
  deliver(files: InboxFile[]): void;
  setWatchOffline(isOffline: boolean): void;
  /** Each returns false, and logs nothing, when its surface knows of no current quest. */
  logOnWatch(outcome: Outcome): boolean;
  logByShortcut(outcome: Outcome): boolean;
};

export function standInGlance(
  { getState, setState }: World,
  clock: Clock
): StandInGlance {
  const arrivals = createSignal();

  function deliver(files: InboxFile[]): void {
    if (files.length === 0) return;
    setState({ inbox: [...getState().inbox, ...files] });
    arrivals.send();
  }

  function syncWatch(): void {
    const { isWatchOffline, snapshot, watchOutbox } = getState();
    if (isWatchOffline) return;
    setState({ watchSnapshot: snapshot, watchOutbox: [] });
    deliver(watchOutbox);
  }

  function tap(
    what: Pick<InboxRecord, 'questId' | 'outcome' | 'source'>
  ): InboxFile {
    const now = clock.now();
    const record: InboxRecord = {
      id: newId(),
      ...what,
      tappedAt: instant(now),
      date: localDate(now),
    };
    return { name: `${record.id}.json`, text: JSON.stringify(record) };
  }

  const acknowledge = async (name: string): Promise<void> =>
    setState({ inbox: getState().inbox.filter((file) => file.name !== name) });

  return {
    async publish(snapshot) {
      setState({ snapshot });
      syncWatch();
    },
    readInbox: async () => getState().inbox,
    acknowledge,
    setAside(name) {
      setState(({ inbox, setAside }) => ({
        setAside: [...setAside, ...inbox.filter((file) => file.name === name)],
      }));
      return acknowledge(name);
    },
    clearInbox: async () => setState({ inbox: [], setAside: [] }),
    onInbox: arrivals.listen,
    getWatchStatus: async () => getState().watchStatus,
    deliver,
    setWatchOffline(isWatchOffline) {
      setState({ isWatchOffline });
      syncWatch();
    },
    logOnWatch(outcome) {
      const { watchSnapshot, watchOutbox } = getState();
      const questId = watchSnapshot?.quest?.id;
      if (!questId) return false;
      setState({
        watchOutbox: [
          ...watchOutbox,
          tap({ questId, outcome, source: 'watch' }),
        ],
      });
      syncWatch();
      return true;
    },
    logByShortcut(outcome) {
      const questId = getState().snapshot?.quest?.id;
      if (questId) deliver([tap({ questId, outcome, source: 'shortcut' })]);
      return questId !== undefined;
    },
  };
}
