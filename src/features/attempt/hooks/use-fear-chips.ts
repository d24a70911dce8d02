import { useMemo } from 'react';

import { availableQuest } from '@/domain/catalog';
import { lastFear } from '@/domain/evidence';
import { usePresent } from '@/store/hooks';

/** The person's last fear for the quest, then its common ones. */
export function useFearChips(questId: string): string[] {
  const present = usePresent();
  return useMemo(() => {
    const last = lastFear(present.journal, questId);
    const common = availableQuest(present, questId)?.commonFears ?? [];
    return [...new Set(last ? [last, ...common] : common)];
  }, [present, questId]);
}
