import { useWatch } from 'react-hook-form';

import { ownQuestTitled } from '@/domain/quests/own-asks';
import { useAppState } from '@/store/hooks';

import { type AttemptFormApi } from '../attempt-form';

/** The form's quest. An ask has one only while its title is that of a custom quest. */
export function useQuestId(
  { control }: AttemptFormApi,
  known: string | undefined
): string {
  const title = useWatch({ control, name: 'ask.title' }) ?? '';
  return useAppState(
    ({ journal }) => known ?? ownQuestTitled(journal, title)?.id ?? ''
  );
}
