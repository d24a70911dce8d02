import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { loadForms } from '@/components/form';
import { colors } from '@/components/ui';
import { useAppState } from '@/store/hooks';

import { whenIdle } from './idle-work';
import { journalRoutes } from './journal-routes';
import { routeFiles } from './route-files';
import { useReminderTaps } from './use-reminder-taps';

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.night },
};

/** A screen opened by a link has the tabs behind it. */
export const ROUTER_SETTINGS = { anchor: '(tabs)' };

const JOURNAL_ROUTES = journalRoutes(routeFiles.keys());

export function RootLayout(): ReactNode {
  const isOpen = useAppState((state) => state.status === 'open');
  const onboarded = useAppState((state) => state.journal.settings.onboarded);
  const animation = useReducedMotion() ? 'none' : 'default';
  useReminderTaps();
  useEffect(() => whenIdle(() => loadForms()), []);
  return (
    <ThemeProvider value={THEME}>
      <StatusBar style="light" />
      <Stack screenOptions={{ headerShown: false, animation }}>
        <Stack.Protected guard={isOpen && onboarded}>
          {JOURNAL_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={isOpen && !onboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={!isOpen}>
          <Stack.Screen name="recovery" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
