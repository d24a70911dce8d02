import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { pathToEdit } from '@/components/screen';
import { Caption, Icon, LinkCard, Text } from '@/components/ui';
import { nameDay } from '@/domain/calendar/dates';
import { type Attempt } from '@/domain/journal/model';
import { INCOMPLETE_LABEL, OUTCOME_LABELS } from '@/domain/words/labels';
import { useToday } from '@/store/hooks';

export function IncompleteRow({ attempt }: { attempt: Attempt }): ReactNode {
  const day = nameDay(attempt.date, useToday());
  return (
    <LinkCard
      leading={
        <Icon
          name={attempt.source === 'watch' ? 'watch' : 'zap'}
          color="earned"
        />
      }
      onPress={() => router.navigate(pathToEdit(attempt.id))}
    >
      <Text variant="strong">{attempt.questTitle}</Text>
      <Caption>
        {`${day} · ${OUTCOME_LABELS[attempt.outcome]} · `}
        <Caption tone="earned">{INCOMPLETE_LABEL}</Caption>
      </Caption>
    </LinkCard>
  );
}
