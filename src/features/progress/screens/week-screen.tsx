import { type ReactNode, useState } from 'react';

import { ListScreen } from '@/components/screen';
import { Card, EmptyState, Pager, Title } from '@/components/ui';
import { mondayOf, nameWeek, shiftDays } from '@/domain/calendar/dates';
import { weekOf } from '@/domain/evidence/week';
import { AttemptRow } from '@/features/evidence';
import { useJournalState } from '@/store/hooks';

import { WeekSummary } from '../components/week-summary';
import { useJournalSpan } from '../hooks/use-journal-span';

export function WeekScreen(): ReactNode {
  const { journal, today } = useJournalState();
  const { from, to } = useJournalSpan();
  const [monday, setMonday] = useState(mondayOf(today));
  const week = weekOf(journal, monday);
  return (
    <ListScreen
      back="Progress"
      items={[...week.attempts].reverse()}
      Row={AttemptRow}
      empty={
        <EmptyState
          icon="moon"
          title="A quiet week"
          body="No attempts here, and nothing lost. Quiet weeks are part of it."
        />
      }
    >
      <Title>Weekly Look Back</Title>
      <Card className="p-0">
        <Pager
          title={nameWeek(monday, today)}
          unit="week"
          hasPrevious={monday > from}
          hasNext={monday < mondayOf(to)}
          onStep={(by) => setMonday(shiftDays(monday, by * 7))}
        />
      </Card>
      {week.attempts.length > 0 && <WeekSummary week={week} />}
    </ListScreen>
  );
}
