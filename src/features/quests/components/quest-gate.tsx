import { Redirect } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { NotFoundScreen } from '@/components/screen';
import { type Quest } from '@/domain/journal/model';
import { questAccess } from '@/domain/quests/catalog';
import { useJournalState } from '@/store/hooks';

type Props = { id: string; children: (quest: Quest) => ReactNode };

/** Lets only an open quest through. A locked one leads to the Store. */
export function QuestGate({ id, children }: Props): ReactNode {
  const access = questAccess(useJournalState(), id);
  if (access.status === 'gone') return <NotFoundScreen />;
  if (access.status === 'locked')
    return <Redirect href={{ pathname: '/store', params: { quest: id } }} />;
  // Keyed, so that no form's text is ever carried over to another quest.
  return <Fragment key={id}>{children(access.quest)}</Fragment>;
}
