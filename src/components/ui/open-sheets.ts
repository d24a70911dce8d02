import { useEffect } from 'react';

const closers = new Set<() => void>();

/** Counts a sheet as open for as long as it is rendered. */
export function useOpenSheet(onClose: () => void): void {
  useEffect(() => {
    closers.add(onClose);
    return () => void closers.delete(onClose);
  }, [onClose]);
}

/** Cancels every open sheet. One lies over all screens, so leaving its own does not hide it. */
export function closeSheets(): void {
  closers.forEach((close) => close());
}
