import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useAppStore, useJournalState } from '@/store/hooks';
import {
  type UnfinishedAttempt,
  unfinishedAttempts,
} from '@/store/unfinished-attempts';

/** Drafts are outside the store, so that typing redraws nothing. They are read when Today comes to the front. */
export function useUnfinishedAttempts(): UnfinishedAttempt[] {
  const { drafts } = useAppStore();
  const state = useJournalState();
  const [unfinished, setUnfinished] = useState<UnfinishedAttempt[]>([]);
  useFocusEffect(
    useCallback(() => {
      const found = unfinishedAttempts(drafts, state);
      setUnfinished((known) =>
        known.length + found.length > 0 ? found : known
      );
    }, [drafts, state])
  );
  return unfinished;
}
