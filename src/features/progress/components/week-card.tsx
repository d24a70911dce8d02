import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { Eyebrow, LinkCard, Text } from '@/components/ui';
import { type Week } from '@/domain/evidence/week';
import { plural } from '@/domain/words/labels';

import { describeGap } from '../describe-gap';

export function WeekCard({ week }: { week: Week }): ReactNode {
  const parts = [plural(week.attempts.length, 'attempt')];
  if (week.yeses > 0) parts.push(plural(week.yeses, 'yes', 'yeses'));
  if (week.meanGap !== undefined) parts.push(describeGap(week.meanGap));
  return (
    <LinkCard edge="happened" onPress={() => router.navigate('/week')}>
      <Eyebrow>Weekly Look Back</Eyebrow>
      <Text variant="label">
        {week.attempts.length > 0 ? parts.join(', ') : 'A quiet week so far'}
      </Text>
    </LinkCard>
  );
}
