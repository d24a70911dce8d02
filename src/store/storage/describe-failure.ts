import { StorageError } from '@/services/storage/storage';

const ADVICE: Record<StorageError['reason'], string> = {
  full: 'Free up some space on your phone and try again.',
  unreadable:
    "Daresay can't reach its files just now. Try again, or restart your phone.",
};

/** The sentence that follows "that didn't work". */
export const describeFailure = (error: unknown): string =>
  error instanceof StorageError
    ? ADVICE[error.reason]
    : "It's a fault in Daresay, and nothing you did.";
