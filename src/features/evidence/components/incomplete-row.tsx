import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { pathToEdit } from '@/components/screen';
import { LineLink } from '@/components/ui';
import { doubleOf } from '@/domain/attempts/doubles';
import { nameDay } from '@/domain/calendar/dates';
import { type Attempt } from '@/domain/journal/model';
import { INCOMPLETE_LABEL, OUTCOME_LABELS } from '@/domain/words/labels';
import { useJournalState, useWallClock } from '@/store/hooks';

export function IncompleteRow({ attempt }: { attempt: Attempt }): ReactNode {
  const { journal, today } = useJournalState();
  const double = doubleOf(journal, attempt, useWallClock());
  return (
    <LineLink
      icon={attempt.source === 'watch' ? 'watch' : 'zap'}
      title={attempt.questTitle}
      detail={`${nameDay(attempt.date, today)} · ${OUTCOME_LABELS[attempt.outcome]}`}
      call={double ? `${INCOMPLETE_LABEL} · Logged twice?` : INCOMPLETE_LABEL}
      onPress={() => router.navigate(pathToEdit(attempt.id))}
    />
  );
}
