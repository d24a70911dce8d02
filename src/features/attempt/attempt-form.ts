import { type DraftForm } from '@/components/form';
import {
  type AttemptForm,
  type AttemptFormInput,
} from '@/domain/journal/forms';
import { type AttemptAnswers } from '@/domain/journal/model';

export type AttemptDraft = DraftForm<AttemptFormInput, AttemptForm>;
export type AttemptFormApi = AttemptDraft['form'];

/** An ask of the person's own has no `questId`. */
export type FormPart = { form: AttemptFormApi; questId?: string };

/** The form filled with what is known so far. No rating is ever preselected. */
export const formFrom = (
  known: Partial<AttemptAnswers> = {}
): AttemptFormInput => ({
  fearText: known.fearText ?? '',
  fearLevel: known.fearLevel ?? null,
  outcome: known.outcome ?? null,
  fearCameTrue: known.fearCameTrue ?? null,
  actualDiscomfort: known.actualDiscomfort ?? null,
  actualText: known.actualText ?? '',
  note: '',
  date: null,
  answeredOn: null,
});
