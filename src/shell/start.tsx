import '../../global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { DoubleTapGuard } from '@/components/ui';
import { type Services } from '@/services/services';
import { createAppStore } from '@/store/app-store';
import { StoreContext } from '@/store/hooks';

import { startEffects } from './effects/start-effects';
import { loadFonts } from './fonts';
import { holdIdleWork } from './idle-work';
import { routeFiles } from './route-files';

function noticeTouch(): false {
  holdIdleWork();
  return false;
}

export function start(services: Services): void {
  void preventAutoHideAsync();
  // The system reads them while the journal opens.
  const fonts = loadFonts();

  function App(): ReactNode {
    const [store] = useState(() => createAppStore(services));
    const [hasFonts, setHasFonts] = useState(false);
    useEffect(() => void fonts.then(() => setHasFonts(true)), []);
    useEffect(() => {
      if (!hasFonts) return undefined;
      hide();
      // Not sooner, or the first flush would come before the first screen.
      return startEffects(store);
    }, [hasFonts, store]);
    if (!hasFonts) return null;
    return (
      <StoreContext value={store}>
        <KeyboardProvider>
          <View
            className="flex-1"
            onStartShouldSetResponderCapture={noticeTouch}
          >
            <DoubleTapGuard>
              <ExpoRoot context={routeFiles} />
            </DoubleTapGuard>
          </View>
        </KeyboardProvider>
      </StoreContext>
    );
  }

  registerRootComponent(App);
}
