const OUTSIDE_THE_JOURNAL = [
  '_layout',
  '+native-intent',
  '+not-found',
  'onboarding',
  'recovery',
];

/** The root stack's names for all other route files, so that a new one is guarded by being there. */
export function journalRoutes(files: string[]): string[] {
  const names = files.map((file) =>
    file.replace(/^\.\/|\.tsx?$/g, '').replace(/^(\(\w+\))\/.*/, '$1')
  );
  return [...new Set(names)]
    .filter((name) => !OUTSIDE_THE_JOURNAL.includes(name))
    .sort();
}
