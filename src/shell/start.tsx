import '../../global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { DoubleTapGuard } from '@/components/ui';
import { type Services } from '@/services/services';
import { createAppStore } from '@/store/app-store';
import { StoreContext } from '@/store/hooks';

import { startEffects } from './effects/start-effects';
import { routeFiles } from './route-files';
import { useAppFonts } from './use-app-fonts';

export function start(services: Services): void {
  void preventAutoHideAsync();

  function App(): ReactNode {
    const [store] = useState(() => createAppStore(services));
    useEffect(() => startEffects(store), [store]);
    if (!useAppFonts()) return null;
    return (
      <StoreContext value={store}>
        <KeyboardProvider>
          <DoubleTapGuard>
            <ExpoRoot context={routeFiles} />
          </DoubleTapGuard>
        </KeyboardProvider>
      </StoreContext>
    );
  }

  registerRootComponent(App);
}
