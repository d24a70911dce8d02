import { type ReactNode } from 'react';

import { DifficultyPicker } from '@/features/quests';
import { useActions, useAppState } from '@/store/hooks';

export function DifficultySetting(): ReactNode {
  const { changeSettings } = useActions();
  return (
    <DifficultyPicker
      hint="Suggestions stay within one step of this."
      value={useAppState((state) => state.journal.settings.difficulty)}
      onChange={(difficulty) => changeSettings({ difficulty })}
    />
  );
}
