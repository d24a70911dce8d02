import { useLocalSearchParams } from 'expo-router';

import { useLastSeen } from '@/components/screen';
import { findEntry } from '@/domain/journal/entries';
import { type JournalEntry } from '@/domain/journal/model';
import { useJournal } from '@/store/hooks';

export function useRouteEntry(): JournalEntry | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useLastSeen(findEntry(useJournal(), id));
}
