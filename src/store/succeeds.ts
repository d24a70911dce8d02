/** Runs a storage call that may throw, as on a full disk, and tells whether it got through. */
export function succeeds(work: () => unknown): boolean {
  try {
    work();
    return true;
  } catch {
    return false;
  }
}
