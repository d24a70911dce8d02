import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { DeadEndScreen, goBack, goToToday } from '@/components/screen';
import { Button } from '@/components/ui';
import { canCheckIn, offeredCheckIns } from '@/domain/attempts/check-ins';
import { findAttempt } from '@/domain/evidence/evidence';
import { type Attempt } from '@/domain/journal/model';
import { useActions, useJournalState } from '@/store/hooks';

import { CheckInForm } from '../components/check-in-form';
import { Conclusion } from '../components/conclusion';

type Props = { attempt: Attempt; onAnother: (id: string) => void };

function OneCheckIn({ attempt, onAnother }: Props): ReactNode {
  const { passOverCheckIn } = useActions();
  const { journal, today } = useJournalState();
  const [onArrival] = useState(journal);
  const earlier = onArrival.checkIns.get(attempt.id);
  const saved = journal.checkIns.get(attempt.id);
  const another = offeredCheckIns(journal, today).find(
    ({ id }) => id !== attempt.id
  );

  if (!saved || saved === earlier) {
    return (
      <CheckInForm
        attempt={attempt}
        earlier={earlier}
        onPassOver={() =>
          passOverCheckIn(attempt.id) &&
          (another ? onAnother(another.id) : goBack())
        }
      />
    );
  }
  return (
    <Conclusion
      attempt={attempt}
      checkIn={saved}
      mentionsSupport={
        journal.settings.toldOfSupport && !onArrival.settings.toldOfSupport
      }
      footer={
        earlier ? (
          <Button label="Done" onPress={goBack} />
        ) : (
          <>
            <Button label="Back to Today" onPress={goToToday} />
            {another && (
              <Button
                variant="outline"
                label="Check in on another"
                onPress={() => onAnother(another.id)}
              />
            )}
          </>
        )
      }
    />
  );
}

function CheckIns({ firstId }: { firstId?: string }): ReactNode {
  const { journal, today } = useJournalState();
  // Chosen on arrival, so that neither midnight nor a save swaps the form.
  const [id, setId] = useState(() => {
    const first =
      firstId === undefined
        ? offeredCheckIns(journal, today)[0]
        : findAttempt(journal, firstId);
    return first && canCheckIn(journal, first, today) ? first.id : null;
  });
  const attempt = findAttempt(journal, id);
  if (attempt)
    return <OneCheckIn key={id} attempt={attempt} onAnother={setId} />;
  return (
    <DeadEndScreen
      icon="coffee"
      title="Nothing to look back on"
      body="A check-in opens the day after an attempt, and waits a week for you."
    />
  );
}

export function CheckInScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <CheckIns key={id} firstId={id} />;
}
