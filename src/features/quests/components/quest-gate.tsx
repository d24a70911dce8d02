import { Redirect } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { NotFoundScreen } from '@/components/screen';
import { findQuest, isLocked } from '@/domain/catalog';
import { type Quest } from '@/domain/model';
import { usePresent } from '@/store/hooks';

type Props = { id: string; children: (quest: Quest) => ReactNode };

/** Lets only an open quest through. A locked one leads to the Store. */
export function QuestGate({ id, children }: Props): ReactNode {
  const { journal, packs } = usePresent();
  const quest = findQuest(journal, id);
  if (!quest || quest.deletedAt) return <NotFoundScreen />;
  if (isLocked(quest, packs))
    return <Redirect href={`/store?quest=${quest.id}`} />;
  // Keyed, so that no form's text is ever carried over to another quest.
  return <Fragment key={id}>{children(quest)}</Fragment>;
}
