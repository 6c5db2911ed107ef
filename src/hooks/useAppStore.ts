import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Formatter } from '../lib/i18n/formatter';
import type { AppActions, AppStore } from '../store/createAppStore';
import { selectFormatter } from '../store/selectors';
import type { AppState } from '../store/state';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = useContext(AppStoreContext);
  if (!store) throw new Error('AppStoreContext is null; render inside AppStoreContext.Provider.');
  return store;
}

export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppStore(), selector);
}

export function useActions(): AppActions {
  return useAppStore().actions;
}

export function useFormatter(): Formatter {
  return useAppState(selectFormatter);
}
