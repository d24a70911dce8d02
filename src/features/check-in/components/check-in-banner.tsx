import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { Caption, Icon, LinkCard, Text } from '@/components/ui';
import { bannerCheckIns } from '@/domain/attempts/check-ins';
import { nameDay, shiftDays } from '@/domain/calendar/dates';
import { useAppState, useJournalState } from '@/store/hooks';

export function CheckInBanner(): ReactNode {
  const { journal, today } = useJournalState();
  const justLoggedIds = useAppState((state) => state.justLoggedIds);
  const [newest] = bannerCheckIns(journal, today, justLoggedIds);
  if (!newest) return null;

  const isYesterday = newest.date === shiftDays(today, -1);
  return (
    <LinkCard
      className="bg-lagoon"
      leading={<Icon name="coffee" size={22} />}
      onPress={() => router.navigate('/check-in')}
    >
      <Text variant="strong">{`Check in on ${isYesterday ? 'yesterday' : nameDay(newest.date, today)}`}</Text>
      <Caption tone="cream">
        {isYesterday
          ? "How does it look after a night's sleep?"
          : 'How does it look a few days on?'}
      </Caption>
    </LinkCard>
  );
}
