import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { pathTo, Screen } from '@/components/screen';
import {
  Button,
  Caption,
  IconButton,
  Note,
  Spread,
  Text,
  Title,
  XpPill,
} from '@/components/ui';
import { recentlyIncomplete } from '@/domain/attempts/incomplete';
import { openPrediction } from '@/domain/attempts/predictions';
import { type Quest } from '@/domain/journal/model';
import { needsBoundaryReminder } from '@/domain/quests/catalog';
import { smallerThan } from '@/domain/quests/custom-quests';
import { baseXp } from '@/domain/rewards/xp';
import { describeArea, FEAR_FIRST_HINT } from '@/domain/words/labels';
import { IncompleteRow } from '@/features/evidence';
import {
  DifficultyMark,
  LockScreenNotice,
  QuestGate,
  RetryNotice,
  ScriptCard,
} from '@/features/quests';
import { useJournalState } from '@/store/hooks';

import { QuestActions } from '../components/quest-actions';
import { QuestEvidence } from '../components/quest-evidence';
import { SuggestionSwitch } from '../components/suggestion-switch';

function QuestDetail({ quest }: { quest: Quest }): ReactNode {
  const state = useJournalState();
  const { id } = quest;
  const isCurrent = state.journal.settings.currentQuestId === id;
  const smaller = smallerThan(state, quest);
  const incomplete = recentlyIncomplete(state).find(
    (each) => each.questId === id
  );
  const edit = (): void =>
    router.navigate({ pathname: '/quest-editor', params: { id } });

  return (
    <Screen
      back={describeArea(quest)}
      action={
        quest.source === 'custom' && (
          <IconButton name="edit-2" label="Edit quest" onPress={edit} />
        )
      }
      footer={
        <>
          <QuestActions quest={quest} isCurrent={isCurrent} />
          <Button
            label="Log attempt"
            onPress={() => router.navigate(pathTo('attempt', id))}
          />
          <Caption className="-my-1 text-center">
            {openPrediction(state.journal, id)
              ? 'Your fear is written. Now say how it went.'
              : FEAR_FIRST_HINT}
          </Caption>
        </>
      }
    >
      <Title>{quest.title}</Title>
      <Spread>
        <DifficultyMark level={quest.difficulty} />
        <XpPill xp={baseXp(quest.difficulty)} />
      </Spread>
      {isCurrent && <LockScreenNotice />}
      {incomplete && <IncompleteRow attempt={incomplete} />}
      <RetryNotice questId={id} />
      {quest.instructions !== '' && <Text>{quest.instructions}</Text>}
      <ScriptCard questId={id} opener={quest.opener} />
      {needsBoundaryReminder(quest) && (
        <Note icon="heart">
          Make it easy to say no. Their answer is theirs.
        </Note>
      )}
      {smaller.kind === 'quest' && (
        <Note icon="minimize-2">{`One size smaller: ${smaller.quest.title}`}</Note>
      )}
      <QuestEvidence questId={id} />
      <SuggestionSwitch questId={id} />
    </Screen>
  );
}

export function QuestDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QuestGate id={id}>{(quest) => <QuestDetail quest={quest} />}</QuestGate>
  );
}
