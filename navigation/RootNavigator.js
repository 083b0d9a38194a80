import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import OverlayHost from '../components/OverlayHost';
import SnackbarHost from '../components/SnackbarHost';
import { useTheme } from '../theme';
import { ROUTES } from './routes';

const Stack = createStackNavigator();

const RootNavigator = () => {
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { primary, background, card, text, border } = colors;
  const screenOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    // By default the stack drops the back swipe together with the animation.
    gestureEnabled: Platform.OS === 'ios',
    ...(useReducedMotion() && { animation: 'none' }),
  };
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, primary, background, card, text, border } }}
    >
      <SnackbarHost>
        <OverlayHost>
          <Stack.Navigator screenOptions={screenOptions}>
            {ROUTES.map((route) => (
              <Stack.Screen key={route.name} {...route} />
            ))}
          </Stack.Navigator>
        </OverlayHost>
      </SnackbarHost>
    </NavigationContainer>
  );
};

export default RootNavigator;
