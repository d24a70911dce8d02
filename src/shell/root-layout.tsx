import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '@/components/ui';
import { useAppState } from '@/store/hooks';

import { useReminderTaps } from './use-reminder-taps';

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.night },
};

/** A screen opened by a link has the tabs behind it. */
export const ROUTER_SETTINGS = { anchor: '(tabs)' };

const JOURNAL_ROUTES = [
  '(tabs)',
  'attempt/[id]',
  'celebration',
  'check-in',
  'current',
  'day/[date]',
  'entry/[id]/edit',
  'entry/[id]/index',
  'journal/[id]',
  'journey/[id]',
  'pack/[id]',
  'quest/[id]',
  'quest-editor',
  'quick-log',
  'rehearse/[id]',
  'store',
  'week',
];

export function RootLayout(): ReactNode {
  const isWhole = useAppState((state) => state.condition === 'whole');
  const onboarded = useAppState((state) => state.journal.settings.onboarded);
  const animation = useReducedMotion() ? 'none' : 'default';
  useReminderTaps();
  return (
    <ThemeProvider value={THEME}>
      <StatusBar style="light" />
      <Stack screenOptions={{ headerShown: false, animation }}>
        <Stack.Protected guard={isWhole && onboarded}>
          {JOURNAL_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={isWhole && !onboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={!isWhole}>
          <Stack.Screen name="recovery" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
