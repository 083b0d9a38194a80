import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from './components/ErrorBoundary';
import ServicesProvider from './components/ServicesProvider';
import ThemeProvider from './components/ThemeProvider';
import { AdaptersContext } from './hooks/contexts';
import RootNavigator from './navigation/RootNavigator';
import { openSettingsStore, SettingsContext } from './stores/settingsStore';
import { fontAssets } from './theme/fontAssets';

/** `adapters` are the app's only access to the phone; docs/architecture.md lists them. */
const App = ({ adapters }) => {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [settingsStore, setSettingsStore] = useState(null);
  // The system font stands in for one that fails to load.
  const isReady = Boolean(settingsStore && (areFontsLoaded || fontError));

  useEffect(() => {
    openSettingsStore(adapters.settingsStorage).then(setSettingsStore);
  }, [adapters]);

  useEffect(() => {
    if (isReady) adapters.hideSplashScreen();
  }, [adapters, isReady]);

  if (!isReady) return null;
  return (
    <AdaptersContext value={adapters}>
      <SettingsContext value={settingsStore}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <ErrorBoundary>
                  <ServicesProvider>
                    <RootNavigator />
                  </ServicesProvider>
                </ErrorBoundary>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </SettingsContext>
    </AdaptersContext>
  );
};

export default App;
