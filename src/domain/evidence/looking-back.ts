import { type Attempt } from '../journal/model';
import { happened, HARD_RATING, LIGHT_RATING } from './evidence';

function afterBackOut(feared: number | null, rating: number): string {
  if (rating >= HARD_RATING) return "It feels daunting, and that's all right.";
  if (feared === null) return 'The quest will keep.';
  if (rating === feared) return 'It looks much the same from here.';
  return `It looks ${rating < feared ? 'less' : 'more'} daunting from here.`;
}

/** The line over a check-in. It sets the rating against how it felt, so a rise is never called easier. */
export function lookingBackLine(attempt: Attempt, rating: number): string {
  if (!happened(attempt)) return afterBackOut(attempt.fearLevel, rating);
  const felt = attempt.actualDiscomfort;
  const isLight = rating <= LIGHT_RATING;
  if (felt !== null && rating > felt) {
    return isLight
      ? 'A little more than you felt then, but still light.'
      : 'It weighs more now than it did then.';
  }
  if (rating >= HARD_RATING) return 'It still weighs on you.';
  if (felt !== null && rating < felt) {
    if (rating === 0) return 'The discomfort has gone.';
    return isLight ? 'It looks smaller from here.' : 'It has begun to ease.';
  }
  if (isLight) return 'It sits lightly.';
  return felt === null
    ? 'Some of it is still with you.'
    : 'It looks much the same from here.';
}
