import { type ReactNode, useState } from 'react';

import { ListScreen } from '@/components/screen';
import { Card, EmptyState, Pager, Title } from '@/components/ui';
import { nameWeek } from '@/domain/calendar/dates';
import { neighbours, WEEKS } from '@/domain/evidence/paging';
import { weekOf, weekToLookBackOn } from '@/domain/evidence/week';
import { AttemptRow } from '@/features/evidence';
import { useJournalState } from '@/store/hooks';

import { WeekSummary } from '../components/week-summary';

export function WeekScreen(): ReactNode {
  const { journal, today } = useJournalState();
  const [monday, setMonday] = useState(
    () => weekToLookBackOn(journal, today).monday
  );
  const { previous, next } = neighbours(journal.attempts, {
    period: WEEKS,
    start: monday,
    today,
  });
  const week = weekOf(journal, monday);
  return (
    <ListScreen
      back="Progress"
      items={[...week.attempts].reverse()}
      Row={AttemptRow}
      rowsInView={3}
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
          hasPrevious={previous !== undefined}
          hasNext={next !== undefined}
          onStep={(by) => setMonday((by < 0 ? previous : next) ?? monday)}
        />
      </Card>
      {week.attempts.length > 0 && <WeekSummary week={week} />}
    </ListScreen>
  );
}
