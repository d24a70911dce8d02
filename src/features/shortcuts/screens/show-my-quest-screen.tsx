import { Redirect } from 'expo-router';
import { type ReactNode } from 'react';

import { pathTo } from '@/components/screen';
import { currentQuest } from '@/domain/quests/current-quest';
import { useJournalState } from '@/store/hooks';

import { NoCurrentQuest } from '../components/no-current-quest';

export function ShowMyQuestScreen(): ReactNode {
  const quest = currentQuest(useJournalState());
  return quest ? (
    <Redirect href={pathTo('quest', quest.id)} />
  ) : (
    <NoCurrentQuest />
  );
}
