import { useIsFocused } from 'expo-router';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import { StoreContext, useAppStore } from '@/store/hooks';

import { whenIdle } from './idle-work';

/** A tab follows the store at once only while it shows, so that a save redraws one screen and not five. */
export function TabState({ children }: { children: ReactNode }): ReactNode {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const [follower] = useState(() => ({
    ...store,
    state: createStore(store.state.getState),
  }));

  useLayoutEffect(() => {
    const catchUp = (): void =>
      follower.state.setState(store.state.getState(), true);
    catchUp();
    return store.state.subscribe(isFocused ? catchUp : () => whenIdle(catchUp));
  }, [follower, isFocused, store]);

  return <StoreContext value={follower}>{children}</StoreContext>;
}
