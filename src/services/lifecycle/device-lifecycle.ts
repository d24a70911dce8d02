import { AppState } from 'react-native';

import { type Lifecycle } from './lifecycle';

export const deviceLifecycle: Lifecycle = {
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active')
    );
    return () => subscription.remove();
  },
};
