import {
  openPrediction,
  predictionBehind,
} from '@/domain/attempts/predictions';
import { findAttempt, happened } from '@/domain/evidence/evidence';
import { type Journal } from '@/domain/journal/journal';

import { type Drafts } from './drafts';

/** What was typed for a quest goes to the form that completes its tap, unless it is about another attempt. */
export function handDraftToTap(
  drafts: Drafts,
  journal: Journal,
  tapId: string
): void {
  const tap = findAttempt(journal, tapId);
  if (!tap?.needsCompletion || openPrediction(journal, tap.questId)) return;
  const key = `attempt/${tap.questId}` as const;
  const draft = drafts.read(key);
  if (!draft) return;

  const { outcome, date, answeredOn, ...typed } = draft;
  const isAnother =
    tap.isSeparate ||
    (outcome &&
      (happened({ outcome }) !== happened(tap) ||
        (date ?? answeredOn ?? tap.date) !== tap.date));
  if (!isAnother) {
    if (drafts.write(`attempt-edit/${tapId}`, typed)) drafts.remove(key);
    return;
  }
  // The tap has answered the prediction that gave this draft its fear.
  const fear = predictionBehind(journal, tap);
  if (fear)
    drafts.write(key, {
      fearText: fear.fearText,
      fearLevel: fear.fearLevel,
      ...draft,
    });
}
