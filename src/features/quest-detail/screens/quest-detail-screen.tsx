import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { pathTo, Screen } from '@/components/screen';
import {
  Button,
  IconButton,
  Note,
  Spread,
  Text,
  Title,
  XpPill,
} from '@/components/ui';
import { availableQuest, needsBoundaryReminder } from '@/domain/catalog';
import { attemptsAtQuest } from '@/domain/evidence';
import { recentlyIncomplete } from '@/domain/incomplete';
import { describeQuest } from '@/domain/labels';
import { type Quest } from '@/domain/model';
import { baseXp } from '@/domain/xp';
import { IncompleteRow } from '@/features/evidence';
import {
  DifficultyMark,
  LockScreenNotice,
  QuestGate,
  RetryNotice,
  ScriptCard,
} from '@/features/quests';
import { usePresent } from '@/store/hooks';

import { AttemptChart } from '../components/attempt-chart';
import { QuestActions } from '../components/quest-actions';

function QuestDetail({ quest }: { quest: Quest }): ReactNode {
  const present = usePresent();
  const { id } = quest;
  const isCurrent = present.journal.settings.currentQuestId === id;
  const smaller = availableQuest(present, quest.smallerQuestId);
  const incomplete = recentlyIncomplete(present).find(
    (each) => each.questId === id
  );
  const edit = (): void =>
    router.navigate({ pathname: '/quest-editor', params: { id } });

  return (
    <Screen
      back={describeQuest(quest)}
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
      {smaller && (
        <Note icon="minimize-2">{`One size smaller: ${smaller.title}`}</Note>
      )}
      <AttemptChart attempts={attemptsAtQuest(present.journal, id)} />
    </Screen>
  );
}

export function QuestDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QuestGate id={id}>{(quest) => <QuestDetail quest={quest} />}</QuestGate>
  );
}
