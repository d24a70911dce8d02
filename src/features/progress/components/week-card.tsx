import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { Eyebrow, LinkCard, Text } from '@/components/ui';
import { type LocalDate, mondayOf } from '@/domain/calendar/dates';
import { type Week } from '@/domain/evidence/week';
import { weekLine } from '@/domain/evidence/week-words';

type Props = { week: Week; today: LocalDate };

export function WeekCard({ week, today }: Props): ReactNode {
  const which = week.monday === mondayOf(today) ? 'This' : 'Last';
  return (
    <LinkCard onPress={() => router.navigate('/week')}>
      <Eyebrow>{`Weekly Look Back · ${which}\u00a0week`}</Eyebrow>
      <Text variant="label">{weekLine(week)}</Text>
    </LinkCard>
  );
}
