import { useMemo } from 'react';

import { lastFear } from '@/domain/evidence/evidence';
import { availableQuest } from '@/domain/quests/catalog';
import { useJournalState } from '@/store/hooks';

/** The person's last fear for the quest, then its common ones. */
export function useFearChips(questId: string): string[] {
  const state = useJournalState();
  return useMemo(() => {
    const last = lastFear(state.journal, questId);
    const common = availableQuest(state, questId)?.commonFears ?? [];
    return [...new Set(last ? [last, ...common] : common)];
  }, [state, questId]);
}
