import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { goBack, NotFoundScreen, pathTo, Screen } from '@/components/screen';
import {
  Button,
  Card,
  ConfirmButton,
  Eyebrow,
  LinkCard,
  Pill,
  Spread,
  Text,
  Title,
} from '@/components/ui';
import { nameMoment } from '@/domain/calendar/dates';
import { attemptOf } from '@/domain/journal/entries';
import { MOOD_LABELS } from '@/domain/words/labels';
import { useActions, useJournalState, useWallClock } from '@/store/hooks';

import { useRouteEntry } from '../hooks/use-route-entry';
import { pathToEditEntry } from '../paths';

export function JournalEntryScreen(): ReactNode {
  const { deleteEntry } = useActions();
  const { journal, today } = useJournalState();
  const clock = useWallClock();
  const entry = useRouteEntry();
  if (!entry) return <NotFoundScreen />;

  const attempt = attemptOf(journal.attempts, entry);
  return (
    <Screen
      back={nameMoment(entry.createdAt, today, clock)}
      footer={
        <Button
          variant="outline"
          label="Edit"
          onPress={() => router.navigate(pathToEditEntry(entry.id))}
        />
      }
    >
      <Spread className="gap-y-2">
        <Title>Journal entry</Title>
        {entry.mood !== null && (
          <Pill label={`Mood: ${MOOD_LABELS[entry.mood]}`} />
        )}
      </Spread>
      {attempt && (
        <LinkCard onPress={() => router.navigate(pathTo('logged', attempt.id))}>
          <Eyebrow>A note on</Eyebrow>
          <Text variant="strong">{attempt.questTitle}</Text>
        </LinkCard>
      )}
      <Card className="mb-auto">
        {entry.body === '' ? (
          <Text tone="muted">
            You noted your mood. Add words whenever you like.
          </Text>
        ) : (
          <Text selectable>{entry.body}</Text>
        )}
      </Card>
      <ConfirmButton
        icon="trash-2"
        label="Delete entry"
        question="Delete this entry?"
        consequence="It will be gone for good."
        confirmLabel="Delete"
        onConfirm={() => deleteEntry(entry) && goBack()}
      />
    </Screen>
  );
}
