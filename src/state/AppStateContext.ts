import { createContext, useContext } from 'react';

import type { Services } from '../services/Services';
import type { AppState } from './createAppState';

export const AppStateContext = createContext<AppState | null>(null);

export function useAppState(): AppState {
  const appState = useContext(AppStateContext);
  if (!appState) throw new Error('useAppState was called outside an AppStateContext provider');
  return appState;
}

export function useServices(): Services {
  return useAppState().services;
}
