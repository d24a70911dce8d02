import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import {
  goBack,
  NotFoundScreen,
  pathTo,
  useLastSeen,
} from '@/components/screen';
import { ConfirmButton } from '@/components/ui';
import { type Quest } from '@/domain/journal/model';
import { availableQuest } from '@/domain/quests/catalog';
import { smallerThan } from '@/domain/quests/custom-quests';
import { QuestGate } from '@/features/quests';
import { useActions, useAppState, useJournalState } from '@/store/hooks';

import { QuestEditor } from '../components/quest-editor';

function NewQuest(): ReactNode {
  const difficulty = useAppState((state) => state.journal.settings.difficulty);
  return (
    <QuestEditor
      title="A quest of your own"
      intro="One small ask, with an easy way for them to say no."
      draftKey="quest/new"
      initial={{
        title: '',
        instructions: '',
        category: 'everyday',
        stat: 'boldness',
        difficulty,
      }}
      onSaved={goBack}
    />
  );
}

function EditQuest({ id }: { id: string }): ReactNode {
  const { deleteQuest } = useActions();
  const quest = useLastSeen(availableQuest(useJournalState(), id));
  if (quest?.source !== 'custom') return <NotFoundScreen />;
  return (
    <QuestEditor
      title="Edit quest"
      intro="Attempts you've already logged stay as they were."
      draftKey={`quest/${id}`}
      initial={quest}
      about={{ id }}
      onSaved={goBack}
    >
      <ConfirmButton
        icon="trash-2"
        label="Delete quest"
        question="Delete this quest?"
        consequence="Your attempts at it stay in the Log, with their XP."
        confirmLabel="Delete"
        onConfirm={() => deleteQuest(quest) && router.dismissTo('/quests')}
      />
    </QuestEditor>
  );
}

function SmallerCopy({ larger }: { larger: Quest }): ReactNode {
  // As it was on arrival: saving makes the very copy that this looks for.
  const [smaller] = useState(smallerThan(useJournalState(), larger));
  if (smaller.kind !== 'copy')
    return <Redirect href={pathTo('quest', larger.id)} />;
  return (
    <QuestEditor
      title="Make it smaller"
      intro="Shorter, by message, or with someone easier: change it until it feels possible."
      draftKey={`quest-copy/${larger.id}`}
      initial={{ ...larger, difficulty: smaller.difficulty }}
      about={{ larger }}
      onSaved={(id) => router.replace(pathTo('quest', id))}
    />
  );
}

export function QuestEditorScreen(): ReactNode {
  const params = useLocalSearchParams<{ id?: string; smallerThan?: string }>();
  if (params.id) return <EditQuest id={params.id} />;
  if (!params.smallerThan) return <NewQuest />;
  return (
    <QuestGate id={params.smallerThan}>
      {(larger) => <SmallerCopy larger={larger} />}
    </QuestGate>
  );
}
