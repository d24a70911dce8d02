import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { pathToCheckIn } from '@/components/screen';
import { Caption, Icon, LinkCard, Text } from '@/components/ui';
import { bannerCheckIns } from '@/domain/attempts/check-ins';
import { nameDay, shiftDays } from '@/domain/calendar/dates';
import { useAppState, useJournalState } from '@/store/hooks';

export function CheckInBanner(): ReactNode {
  const { journal, today } = useJournalState();
  const justLoggedIds = useAppState((state) => state.justLoggedIds);
  const [first] = bannerCheckIns(journal, today, justLoggedIds);
  if (!first) return null;

  const day =
    first.date === shiftDays(today, -1)
      ? 'yesterday'
      : nameDay(first.date, today);
  return (
    <LinkCard
      className="bg-lagoon py-2 pr-3"
      leading={<Icon name="coffee" size={22} />}
      onPress={() => router.navigate(pathToCheckIn(first.id))}
    >
      <Text variant="strong">{`Check in on ${day}`}</Text>
      <Caption tone="cream" numberOfLines={1}>
        {first.questTitle}
      </Caption>
    </LinkCard>
  );
}
