import { withDevice, withSettings } from '@/domain/journal/journal';
import { type Settings } from '@/domain/journal/model';
import { dismissPrompt, type Prompt } from '@/domain/today/prompt';

import { type Core } from '../core';

type Preferences = Pick<
  Settings,
  'areas' | 'difficulty' | 'hapticsOn' | 'onboarded' | 'reminderTime'
>;

export type SettingsActions = {
  changeSettings(change: Partial<Preferences>): boolean;
  askToNotify(): Promise<void>;
  acknowledgeLockScreen(): boolean;
  dismissPrompt(kind: Prompt['kind']): boolean;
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
      const saved = commit((journal, { at }) =>
        withSettings(journal, {
          ...change,
          ...(change.difficulty && { difficultySince: at }),
        })
      );
      if (saved && change.reminderTime) void askToNotify(core);
      return saved;
    },
    dismissPrompt: (kind) =>
      commit((journal, moment) => dismissPrompt(journal, kind, moment)),
    askToNotify: () => askToNotify(core),
    acknowledgeLockScreen: () =>
      commit((journal) => withDevice(journal, { toldOfLockScreen: true })),
  };
}
