import { withDevice, withSettings } from '@/domain/journal/journal';
import { type Settings } from '@/domain/journal/model';

import { type Core } from '../core';

type Preferences = Omit<Settings, 'currentQuestId' | 'currentQuestSetAt'>;

export type SettingsActions = {
  changeSettings(change: Partial<Preferences>): boolean;
  askToNotify(): Promise<void>;
  acknowledgeLockScreen(): boolean;
};

export async function askToNotify({ services, state }: Core): Promise<void> {
  const permission = await services.notifier
    .requestPermission()
    .catch(() => 'denied' as const);
  state.setState({ permission });
}

export function settingsActions(core: Core): SettingsActions {
  const { commit } = core;
  return {
    changeSettings(change) {
      const saved = commit((journal) => withSettings(journal, change));
      if (saved && change.reminderTime) void askToNotify(core);
      return saved;
    },
    askToNotify: () => askToNotify(core),
    acknowledgeLockScreen: () =>
      commit((journal) => withDevice(journal, { toldOfLockScreen: true })),
  };
}
