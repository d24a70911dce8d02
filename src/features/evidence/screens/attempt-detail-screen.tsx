import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import {
  goBack,
  NotFoundScreen,
  pathTo,
  pathToEdit,
  Screen,
  useLastSeen,
} from '@/components/screen';
import {
  Button,
  Card,
  ConfirmButton,
  Eyebrow,
  Pill,
  Spread,
  Text,
  Title,
  XpPill,
} from '@/components/ui';
import { nameDay } from '@/domain/calendar/dates';
import { findAttempt } from '@/domain/evidence/evidence';
import { availableQuest } from '@/domain/quests/catalog';
import { sumXp, xpLines } from '@/domain/rewards/xp';
import {
  INCOMPLETE_LABEL,
  OUTCOME_LABELS,
  STAT_LABELS,
} from '@/domain/words/labels';
import { useActions, useJournalState } from '@/store/hooks';

import { AttemptStory } from '../components/attempt-story';
import { DoubleNotice } from '../components/double-notice';

export function AttemptDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { deleteAttempt } = useActions();
  const state = useJournalState();
  const attempt = useLastSeen(findAttempt(state.journal, id));
  if (!attempt) return <NotFoundScreen />;

  const xp = sumXp(xpLines(attempt));
  return (
    <Screen
      back={`${nameDay(attempt.date, state.today)} · ${STAT_LABELS[attempt.stat]}`}
      footer={
        <Button
          variant={attempt.needsCompletion ? 'primary' : 'outline'}
          label={attempt.needsCompletion ? 'Add the details' : 'Edit'}
          onPress={() => router.navigate(pathToEdit(id))}
        />
      }
    >
      <Title>{attempt.questTitle}</Title>
      <Spread className="gap-y-2">
        <Pill label={`Outcome: ${OUTCOME_LABELS[attempt.outcome]}`} />
        <XpPill xp={xp} />
      </Spread>
      {attempt.needsCompletion && (
        <Card edge="earned">
          <Eyebrow>{INCOMPLETE_LABEL}</Eyebrow>
          <Text>
            This already counts. Add what you feared and how it felt, and it
            becomes evidence too.
          </Text>
        </Card>
      )}
      <DoubleNotice attempt={attempt} onRemoved={goBack} />
      <AttemptStory attempt={attempt} />
      <Spread>
        {availableQuest(state, attempt.questId) && (
          <Button
            variant="link"
            icon="repeat"
            label="Repeat quest"
            onPress={() => router.navigate(pathTo('quest', attempt.questId))}
          />
        )}
        <ConfirmButton
          icon="trash-2"
          label="Delete attempt"
          question="Delete this attempt?"
          consequence={`Its ${xp} XP and its check-in go with it. Its journal note stays as a free entry, and your stamps and achievements stay too.`}
          confirmLabel="Delete"
          onConfirm={() => deleteAttempt(attempt) && goBack()}
        />
      </Spread>
    </Screen>
  );
}
