import { happened, wentWorse } from '@/domain/evidence';
import { type Attempt } from '@/domain/model';

/** Honest about how it went: only an attempt that was no worse than feared is called a win. */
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
  return { title: "You tried.\nThat's the win." };
}
