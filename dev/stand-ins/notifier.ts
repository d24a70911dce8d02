import { instant } from '@/domain/calendar/dates';
import { type Clock } from '@/services/clock/clock';
import { type Notifier } from '@/services/notifier/notifier';

import { createSignal } from './signal';
import { type World } from './world';

export type StandInNotifier = Notifier & {
  /** Moves what fell due while the app was away into the tray. */
  deliverDue(): void;
  tap(id: string): void;
};

export function standInNotifier(
  { getState, setState }: World,
  clock: Clock
): StandInNotifier {
  const taps = createSignal<string>();

  async function dismiss(id: string): Promise<void> {
    const { [id]: dismissed, ...tray } = getState().tray;
    setState({ tray });
  }

  return {
    getPermission: async () => getState().permission,
    async requestPermission() {
      if (getState().permission === 'undetermined')
        setState({ permission: 'granted' });
      return getState().permission;
    },
    async schedule(id, time, text) {
      const { scheduled, doesSchedulingFail } = getState();
      if (doesSchedulingFail) throw new Error('Failed to schedule');
      setState({
        scheduled: { ...scheduled, [id]: { ...text, time: instant(time) } },
      });
    },
    async cancel(id) {
      const { [id]: cancelled, ...scheduled } = getState().scheduled;
      setState({ scheduled });
    },
    scheduledIds: async () => Object.keys(getState().scheduled),
    trayIds: async () => Object.keys(getState().tray),
    dismiss,
    onTap: taps.listen,
    openSystemSettings: () =>
      setState({ systemSettingsOpened: getState().systemSettingsOpened + 1 }),
    deliverDue() {
      const now = instant(clock.now());
      const all = Object.entries(getState().scheduled);
      const due = all.filter(([, { time }]) => time <= now);
      setState({
        scheduled: Object.fromEntries(all.filter((one) => !due.includes(one))),
        tray: { ...getState().tray, ...Object.fromEntries(due) },
      });
    },
    tap(id) {
      void dismiss(id);
      taps.send(id);
    },
  };
}
