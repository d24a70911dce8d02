import { useState } from 'react';

/** Keeps showing a screen's subject while the screen slides away after deleting it. */
export function useLastSeen<Subject>(
  subject: Subject | undefined
): Subject | undefined {
  const [seen, setSeen] = useState(subject);
  if (subject !== undefined && subject !== seen) setSeen(subject);
  return subject ?? seen;
}
