import { useEffect } from 'react';

import { type FearForm, fearForm } from '@/domain/journal/forms';

import { type AttemptFormApi } from '../attempt-form';

const FIELDS = ['ask.title', 'fearText', 'fearLevel'] as const;

/** Checks the form's first half alone. It gives that half, or else shows what is wrong with it. */
export function useValidFear(
  form: AttemptFormApi
): () => Promise<FearForm | undefined> {
  // The form rechecks by itself only after a submit, and this half makes none.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name }) {
          const field = FIELDS.find((each) => each === name);
          if (field && form.getFieldState(field).invalid)
            void form.trigger(field);
        },
      }),
    [form]
  );
  return async () =>
    (await form.trigger(FIELDS, { shouldFocus: true }))
      ? fearForm.parse(form.getValues())
      : undefined;
}
