import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';

import { network } from './network';

// Must run before the first render, or the splash screen hides while the fonts load.
preventAutoHideAsync();

/** The adapters whose libraries work both on a phone and in a browser. */
export const commonAdapters = {
  // The app mounts again when Android recreates its activity. A shared connection would then be
  // closed as soon as the first mount's object is garbage-collected.
  openConnection: () => openDatabaseAsync('plotsheet.db', { useNewConnection: true }),
  settingsStorage: AsyncStorage,
  createId: randomUUID,
  getRegionCode: () => getLocales()[0].regionCode,
  copyText: setStringAsync,
  playSelectionHaptic: selectionAsync,
  hideSplashScreen: hideAsync,
  network,
};
