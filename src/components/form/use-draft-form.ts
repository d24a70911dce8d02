import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { type z } from 'zod';

import { type DraftFields } from '@/domain/journal/forms';
import { type Draft, type DraftKey, type DraftKind } from '@/store/drafts';
import { useAppStore } from '@/store/hooks';
import { describeFailure } from '@/store/storage/describe-failure';

export type DraftForm<Input extends FieldValues, Output> = {
  form: UseFormReturn<Input, unknown, Output>;
  /** Whether the form opened with what was left in it earlier. */
  isResumed: boolean;
  startOver: () => void;
  /** Validates and stores once, however often it is called, then drops the draft and moves on. */
  submit: (store: (values: Output) => boolean, then?: () => void) => void;
};

const changedFields = <Kind extends DraftKind>(
  values: FieldValues,
  initial: FieldValues
): Draft<Kind> =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initial[name])
    )
  ) as Draft<Kind>;

/** A form whose every change is kept as a draft, through leaving and through a kill. */
export function useDraftForm<
  Kind extends DraftKind,
  Input extends DraftFields[Kind],
  Output,
>(
  key: DraftKey<Kind>,
  schema: z.ZodType<Output, Input>,
  initialValues: NoInfer<Input>
): DraftForm<Input, Output> {
  const { actions, drafts } = useAppStore();
  const [initial] = useState(initialValues);
  const [draft, setDraft] = useState(() => drafts.read(key));
  const isStored = useRef(false);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: { ...initial, ...draft } as DefaultValues<Input>,
  });

  const { subscribe } = form;
  useEffect(() => {
    let hasWarned = false;
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        if (isStored.current) return;
        drafts.write(key, changedFields<Kind>(values, initial), (error) => {
          if (hasWarned) return;
          hasWarned = true;
          actions.showError(
            `This draft isn't being kept, and stays only while this screen is open. ${describeFailure(error)}`
          );
        });
      },
    });
  }, [actions, drafts, initial, key, subscribe]);

  return {
    form,
    isResumed: draft !== undefined,
    startOver() {
      form.reset(initial);
      drafts.remove(key);
      setDraft(undefined);
    },
    submit(store, then) {
      void form.handleSubmit((values) => {
        if (isStored.current || !store(values)) return;
        isStored.current = true;
        drafts.remove(key);
        then?.();
      })();
    },
  };
}
