import { StatusBar } from 'expo-status-bar';
import { useColorScheme, View } from 'react-native';

import { useSetting } from '../stores/settingsStore';
import { ThemeContext } from '../theme';
import { darkTheme, lightTheme } from '../theme/tokens';

/** Provides the theme that the user chose, or else the system's. */
const ThemeProvider = ({ children }) => {
  const systemScheme = useColorScheme();
  const [themeMode] = useSetting('themeMode');
  const theme = (themeMode === 'system' ? systemScheme : themeMode) === 'dark' ? darkTheme : lightTheme;
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <View style={{ flex: 1, backgroundColor: theme.colors.background }}>{children}</View>
    </ThemeContext>
  );
};

export default ThemeProvider;
