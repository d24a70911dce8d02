import { type LocalDate } from '@/domain/calendar/dates';
import { useJournalState } from '@/store/hooks';

/** The dates worth paging through. After travel, a stamp can lie ahead of today. */
export function useJournalSpan(): { from: LocalDate; to: LocalDate } {
  const { journal, today } = useJournalState();
  const { first, last } = journal.stamps;
  return {
    from: first && first.date < today ? first.date : today,
    to: last && last.date > today ? last.date : today,
  };
}
