import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { ListScreen } from '@/components/screen';
import { Button, EmptyState } from '@/components/ui';
import { ownQuests } from '@/domain/quests/catalog';
import { useJournal } from '@/store/hooks';

import { QuestRow } from './quest-row';

export function OwnList({ header }: { header: ReactNode }): ReactNode {
  return (
    <ListScreen
      items={ownQuests(useJournal())}
      Row={QuestRow}
      empty={
        <EmptyState
          icon="edit-3"
          title="What have you been meaning to ask?"
          body="Write it down as a quest. It earns XP and stamps like any other."
        />
      }
      footer={
        <Button
          icon="plus"
          label="Create a quest"
          onPress={() => router.navigate('/quest-editor')}
        />
      }
    >
      {header}
    </ListScreen>
  );
}
