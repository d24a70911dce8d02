import { journalRoutes } from './journal-routes';

it('guards every route file but onboarding and recovery, with the tabs first', () => {
  expect(
    journalRoutes([
      './_layout.tsx',
      './+native-intent.ts',
      './+not-found.tsx',
      './brand-new/[id]/index.tsx',
      './(tabs)/_layout.tsx',
      './(tabs)/log.tsx',
      './onboarding.tsx',
      './recovery.tsx',
      './week.tsx',
    ])
  ).toEqual(['(tabs)', 'brand-new/[id]/index', 'week']);
});
