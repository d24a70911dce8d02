import { type ReactNode, useState } from 'react';

import { DeadEndScreen, goToToday, useLastSeen } from '@/components/screen';
import { dueCheckIns } from '@/domain/attempts/check-ins';
import { useActions, useJournalState } from '@/store/hooks';

import { CheckInForm } from '../components/check-in-form';

export function CheckInScreen(): ReactNode {
  const { showToast } = useActions();
  const { journal, today } = useJournalState();
  const [done, setDone] = useState(0);
  const due = dueCheckIns(journal, today);
  const attempt = useLastSeen(due[0]);

  if (!attempt) {
    return (
      <DeadEndScreen
        icon="coffee"
        title="Nothing to look back on"
        body="A check-in opens the day after an attempt, and waits a week for you."
      />
    );
  }

  function next(): void {
    if (due.length > 1) return setDone(done + 1);
    showToast("Checked in. It's saved in your Log.");
    goToToday();
  }

  const total = done + due.length;
  return (
    <CheckInForm
      key={attempt.id}
      attempt={attempt}
      heading={
        total > 1 && due.length > 0
          ? `Check-in · ${done + 1} of ${total}`
          : 'Check-in'
      }
      onSaved={next}
    />
  );
}
