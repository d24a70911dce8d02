import { type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { DraftNotice } from '@/components/form';
import { FormScreen, goToToday } from '@/components/screen';
import { Button, ConfirmButton, Title } from '@/components/ui';
import { type Quest } from '@/domain/journal/model';
import { OWN_ASK_LABEL } from '@/domain/words/labels';
import { RetryNotice, ScriptCard } from '@/features/quests';
import { useActions } from '@/store/hooks';

import { type AttemptDraft, type FormPart } from '../attempt-form';
import { useQuestId } from '../hooks/use-quest-id';
import { useValidFear } from '../hooks/use-valid-fear';
import { AskFields } from './ask-fields';
import { FearFields } from './fear-fields';
import { FormEvidence } from './form-evidence';

function Retry({ form, questId }: FormPart): ReactNode {
  return <RetryNotice questId={useQuestId(form, questId)} />;
}

type Props = {
  /** None for an ask of the person's own. */
  quest?: Quest;
  draft: AttemptDraft;
  onAlreadyDone: () => void;
};

export function BeforeHalf({ quest, draft, onAlreadyDone }: Props): ReactNode {
  const actions = useActions();
  const validFear = useValidFear(draft.form);
  const hasOutcome =
    useWatch({ control: draft.form.control, name: 'outcome' }) !== null;
  const part = { form: draft.form, questId: quest?.id };

  async function goIn(): Promise<void> {
    const fear = await validFear();
    if (fear && actions.goIn(quest ?? fear.ask!, fear)) goToToday();
  }

  return (
    <FormScreen
      back={quest?.title ?? 'Today'}
      footer={
        <>
          {hasOutcome ? (
            <ConfirmButton
              variant="outline"
              label="I'm going in"
              question="Go in afresh?"
              consequence="You've already said how this went. That outcome, its ratings and its day will be cleared. Your words stay."
              confirmLabel="Clear it and go in"
              onConfirm={goIn}
            />
          ) : (
            <Button label="I'm going in" onPress={goIn} />
          )}
          <Button
            variant={hasOutcome ? 'primary' : 'outline'}
            label="I already did it"
            onPress={async () => (await validFear()) && onAlreadyDone()}
          />
        </>
      }
    >
      <Title>{quest ? 'What do you fear will happen?' : OWN_ASK_LABEL}</Title>
      <DraftNotice draft={draft} />
      {!quest && <AskFields {...part} />}
      <Retry {...part} />
      <FearFields {...part} />
      <FormEvidence {...part} />
      {quest && <ScriptCard questId={quest.id} />}
    </FormScreen>
  );
}
