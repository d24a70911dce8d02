import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { DoubleTapGuard } from '@/components/ui/double-tap-guard';
import { createAppStore } from '@/store/app-store';
import { StoreContext } from '@/store/hooks';

import { testApp } from './test-app';

const Layout = () => <Stack screenOptions={{ headerShown: false }} />;

/** A few screens, by route, in the real router and on a stand-in phone. */
export function renderRoutes(routes) {
  const { phone } = testApp();
  const store = createAppStore(phone.services);
  const view = renderRouter(
    { _layout: Layout, ...routes },
    {
      wrapper: ({ children }) => (
        <StoreContext value={store}>
          <DoubleTapGuard>{children}</DoubleTapGuard>
        </StoreContext>
      ),
    }
  );
  return { phone, store, pathname: view.getPathname };
}
