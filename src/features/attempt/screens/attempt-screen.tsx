import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useDraftForm } from '@/components/form';
import { openPrediction } from '@/domain/attempts/predictions';
import {
  attemptForm,
  type AttemptFormInput,
  fearForm,
} from '@/domain/journal/forms';
import { type Prediction, type Quest } from '@/domain/journal/model';
import { factsOf } from '@/domain/quests/catalog';
import { QuestGate } from '@/features/quests';
import { useJournal } from '@/store/hooks';

import { formFrom } from '../attempt-form';
import { AfterHalf } from '../components/after-half';
import { BeforeHalf } from '../components/before-half';

const wasLeftAfterwards = (values: AttemptFormInput): boolean =>
  fearForm.safeParse(values).success &&
  Boolean(values.outcome ?? (values.actualText || values.note));

function FreshAttempt({ quest }: { quest: Quest }): ReactNode {
  const draft = useDraftForm(`attempt/${quest.id}`, attemptForm, formFrom());
  const [isAfter, setIsAfter] = useState(() =>
    wasLeftAfterwards(draft.form.getValues())
  );
  if (!isAfter)
    return (
      <BeforeHalf
        quest={quest}
        draft={draft}
        onAlreadyDone={() => setIsAfter(true)}
      />
    );

  function startOver(): void {
    draft.startOver();
    setIsAfter(false);
  }

  return (
    <AfterHalf
      facts={factsOf(quest)}
      draft={{ ...draft, startOver }}
      onBack={() => setIsAfter(false)}
    />
  );
}

function ResumedAttempt({ prediction }: { prediction: Prediction }): ReactNode {
  const draft = useDraftForm(
    `attempt/${prediction.questId}`,
    attemptForm,
    formFrom(prediction)
  );
  return <AfterHalf facts={prediction} draft={draft} prediction={prediction} />;
}

export function AttemptScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // As it was on arrival, so that going in or saving does not swap the form as it leaves.
  const [prediction] = useState(openPrediction(useJournal(), id));
  if (prediction) return <ResumedAttempt prediction={prediction} />;
  return (
    <QuestGate id={id}>{(quest) => <FreshAttempt quest={quest} />}</QuestGate>
  );
}
