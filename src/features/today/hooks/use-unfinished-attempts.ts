import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useAppStore, useJournal } from '@/store/hooks';
import {
  type UnfinishedAttempt,
  unfinishedAttempts,
} from '@/store/unfinished-attempts';

/** Drafts are outside the store, so that typing redraws nothing. They are read when Today comes to the front. */
export function useUnfinishedAttempts(): UnfinishedAttempt[] {
  const { drafts } = useAppStore();
  const journal = useJournal();
  const [unfinished, setUnfinished] = useState<UnfinishedAttempt[]>([]);
  useFocusEffect(
    useCallback(() => {
      const found = unfinishedAttempts(drafts, journal);
      setUnfinished((known) =>
        known.length + found.length > 0 ? found : known
      );
    }, [drafts, journal])
  );
  return unfinished;
}
