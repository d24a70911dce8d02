/** The result of a storage call, or undefined where it throws. */
export function unlessFails<Result>(work: () => Result): Result | undefined {
  try {
    return work();
  } catch {
    return undefined;
  }
}

/** Runs a storage call that may throw, as on a full disk, and tells whether it got through. */
export function succeeds(
  work: () => unknown,
  onFailure?: (error: unknown) => void
): boolean {
  try {
    work();
    return true;
  } catch (error) {
    onFailure?.(error);
    return false;
  }
}
