import { instant } from '@/domain/calendar/dates';
import { type Notifier } from '@/services/notifier/notifier';

import { createSignal } from './signal';
import { type World } from './world';

export type StandInNotifier = Notifier & { tap(id: string): void };

export function standInNotifier({
  getState,
  setState,
}: World): StandInNotifier {
  const taps = createSignal<string>();
  return {
    getPermission: async () => getState().permission,
    async requestPermission() {
      if (getState().permission === 'undetermined')
        setState({ permission: 'granted' });
      return getState().permission;
    },
    schedule: async (id, time, text) =>
      setState({
        scheduled: {
          ...getState().scheduled,
          [id]: { ...text, time: instant(time) },
        },
      }),
    async cancel(id) {
      const { [id]: cancelled, ...scheduled } = getState().scheduled;
      setState({ scheduled });
    },
    scheduledIds: async () => Object.keys(getState().scheduled),
    onTap: taps.listen,
    openSystemSettings: () =>
      setState({ systemSettingsOpened: getState().systemSettingsOpened + 1 }),
    tap: taps.send,
  };
}
