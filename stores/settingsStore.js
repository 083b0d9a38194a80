import { createContext, useContext } from 'react';
import { createStore, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const DEFAULT_SETTINGS = {
  themeMode: 'system',
  hasSeenWorkbookWarning: false,
  showsMapBorders: false,
  // null leaves the choice to the screen's height.
  showsChartSuggestions: null,
};

export const SettingsContext = createContext(null);

/** Resolves to a store of small settings, read from and written to `settingsStorage`. */
export async function openSettingsStore(settingsStorage) {
  const store = createStore(
    persist(() => DEFAULT_SETTINGS, {
      name: 'settings',
      storage: createJSONStorage(() => settingsStorage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}

/** Returns `[value, setValue]` for one key of `DEFAULT_SETTINGS`. */
export function useSetting(key) {
  const store = useContext(SettingsContext);
  const value = useStore(store, (settings) => settings[key]);
  return [value, (nextValue) => store.setState({ [key]: nextValue })];
}
