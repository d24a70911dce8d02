import { happened, wentWorse } from '@/domain/evidence/evidence';
import { type Attempt } from '@/domain/journal/model';

/** Honest about how it went: an attempt that hurt is never called a win. */
export function greetingFor(attempt: Attempt): {
  title: string;
  body?: string;
} {
  if (!happened(attempt)) {
    return {
      title: "Not this time.\nThat's all right.",
      body: 'You looked at the fear and wrote it down. The quest will keep.',
    };
  }
  if (wentWorse(attempt)) {
    return {
      title: 'That was harder than you feared.',
      body: 'Sometimes it is. It counts all the same, so go gently for a while.',
    };
  }
  if (attempt.fearCameTrue === 'yes') {
    return {
      title: 'It happened, and you got through it.',
      body: "That's worth knowing too.",
    };
  }
  if ((attempt.actualDiscomfort ?? 0) >= 8) {
    return {
      title: 'That was hard, and you did it.',
      body: 'Give yourself a little time to settle.',
    };
  }
  return { title: "You tried.\nThat's the win." };
}
