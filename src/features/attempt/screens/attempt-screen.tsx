import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { useDraftForm } from '@/components/form';
import { useLastSeen } from '@/components/screen';
import { openPrediction } from '@/domain/attempts/predictions';
import { attemptForm } from '@/domain/journal/forms';
import { type Prediction } from '@/domain/journal/model';
import { findQuest } from '@/domain/quests/catalog';
import { QuestGate } from '@/features/quests';
import { useAppState, useAppStore } from '@/store/hooks';

import { formFrom } from '../attempt-form';
import { AfterHalf } from '../components/after-half';
import { CorrectFear } from '../components/correct-fear';
import { FreshAttempt } from '../components/fresh-attempt';

const fearOf = (fear: { fearText: string; fearLevel: number | null }): string =>
  `${fear.fearLevel} ${fear.fearText.trim()}`;

function ResumedAttempt({ prediction }: { prediction: Prediction }): ReactNode {
  const draft = useDraftForm(
    `attempt/${prediction.questId}`,
    attemptForm,
    formFrom(prediction)
  );
  const [isCorrecting, setIsCorrecting] = useState(
    () => fearOf(draft.form.getValues()) !== fearOf(prediction)
  );
  return isCorrecting ? (
    <CorrectFear
      prediction={prediction}
      form={draft.form}
      onDone={() => setIsCorrecting(false)}
    />
  ) : (
    <AfterHalf
      facts={prediction}
      draft={draft}
      prediction={prediction}
      onEditFear={() => setIsCorrecting(true)}
    />
  );
}

function Attempt({ id }: { id: string }): ReactNode {
  const prediction = useLastSeen(
    useAppState(({ journal }) => openPrediction(journal, id))
  );
  // As it was on arrival, so that going in or saving does not swap the form as it leaves.
  const [isResumed] = useState(prediction !== undefined);
  const { actions, drafts, state } = useAppStore();
  // A half-written attempt can be finished, as a prediction can, after its quest is deleted or locked.
  const [halfWritten] = useState(
    () =>
      drafts.read(`attempt/${id}`)?.outcome &&
      findQuest(state.getState().journal, id)
  );
  useEffect(() => actions.holdDraft(id), [actions, id]);

  if (isResumed && prediction)
    return <ResumedAttempt key={fearOf(prediction)} prediction={prediction} />;
  if (halfWritten) return <FreshAttempt quest={halfWritten} />;
  return (
    <QuestGate id={id}>{(quest) => <FreshAttempt quest={quest} />}</QuestGate>
  );
}

export function AttemptScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Attempt key={id} id={id} />;
}
