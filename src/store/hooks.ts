import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { type LocalDate, type WallClock } from '@/domain/calendar/dates';
import { type Journal, type JournalState } from '@/domain/journal/journal';
import { type Services } from '@/services/services';

import { type AppState } from './app-state';
import { type Actions, type AppStore } from './app-store';

export const StoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = use(StoreContext);
  if (!store) throw new Error('Screens must be rendered by start()');
  return store;
}

export const useAppState = <Slice>(pick: (state: AppState) => Slice): Slice =>
  useStore(useAppStore().state, pick);

export const useActions = (): Actions => useAppStore().actions;

export const useServices = (): Services => useAppStore().services;

export const useJournal = (): Journal => useAppState((state) => state.journal);

export const useWallClock = (): WallClock =>
  useAppState((state) => state.wallClock);

export const useToday = (): LocalDate => useAppState((state) => state.today);

export const useJournalState = (): JournalState =>
  useAppState(
    useShallow(({ journal, today, packs }) => ({ journal, today, packs }))
  );
