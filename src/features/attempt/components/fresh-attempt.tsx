import { type ReactNode, useState } from 'react';

import { useDraftForm } from '@/components/form';
import {
  attemptForm,
  type AttemptFormInput,
  fearForm,
} from '@/domain/journal/forms';
import { type Quest } from '@/domain/journal/model';
import { factsOf } from '@/domain/quests/catalog';
import { type DraftKey } from '@/store/drafts';
import { ASK_DRAFT } from '@/store/unfinished-attempts';

import { formFrom } from '../attempt-form';
import { AfterHalf } from './after-half';
import { BeforeHalf } from './before-half';

const wasLeftAfterwards = (values: AttemptFormInput): boolean =>
  Boolean(values.outcome ?? (values.actualText || values.note)) &&
  fearForm.safeParse(values).success;

/** Both halves of the form, for a quest or, without one, for an ask of the person's own. */
export function FreshAttempt({ quest }: { quest?: Quest }): ReactNode {
  const key: DraftKey<'attempt' | 'ask'> = quest
    ? `attempt/${quest.id}`
    : ASK_DRAFT;
  const draft = useDraftForm(key, attemptForm, {
    ...formFrom(),
    ...(!quest && { ask: { title: '', kind: null } }),
  });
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
      facts={quest && factsOf(quest)}
      draft={{ ...draft, startOver }}
      onEditFear={() => setIsAfter(false)}
    />
  );
}
