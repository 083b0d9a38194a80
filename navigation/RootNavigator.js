import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import OverlayHost from '../components/OverlayHost';
import SnackbarHost from '../components/SnackbarHost';
import ChartBuilderScreen from '../screens/ChartBuilderScreen';
import ChartTableScreen from '../screens/ChartTableScreen';
import FullScreenChartScreen from '../screens/FullScreenChartScreen';
import LicencesScreen from '../screens/LicencesScreen';
import ReportScreen from '../screens/ReportScreen';
import SettingsScreen from '../screens/SettingsScreen';
import UpdateDatasetScreen from '../screens/UpdateDatasetScreen';
import { useTheme } from '../theme';
import { BACKUP_ROUTES } from './routes/backupRoutes';
import { DATA_ROUTES } from './routes/dataRoutes';
import { EXPORT_ROUTES } from './routes/exportRoutes';
import { IMPORT_ROUTES } from './routes/importRoutes';
import { LOTTERY_ROUTES } from './routes/lotteryRoutes';
import { PRICE_ROUTES } from './routes/priceRoutes';
import TabNavigator from './TabNavigator';

const Stack = createStackNavigator();

const ROUTES = [
  { name: 'Tabs', component: TabNavigator },
  { name: 'ChartBuilder', component: ChartBuilderScreen },
  // A swipe from the edge pans the chart instead of leaving it.
  { name: 'FullScreenChart', component: FullScreenChartScreen, options: { gestureEnabled: false } },
  { name: 'ChartTable', component: ChartTableScreen },
  { name: 'UpdateDataset', component: UpdateDatasetScreen },
  { name: 'Report', component: ReportScreen },
  { name: 'Settings', component: SettingsScreen },
  { name: 'Licences', component: LicencesScreen },
  ...IMPORT_ROUTES,
  ...DATA_ROUTES,
  ...EXPORT_ROUTES,
  ...BACKUP_ROUTES,
  ...PRICE_ROUTES,
  ...LOTTERY_ROUTES,
];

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
