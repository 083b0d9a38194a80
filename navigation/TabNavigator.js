import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import ChartsScreen from '../screens/ChartsScreen';
import DatabasesScreen from '../screens/DatabasesScreen';
import HomeScreen from '../screens/HomeScreen';
import ToolsScreen from '../screens/ToolsScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const TabNavigator = () => (
  <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
    <Tab.Screen name="Files" component={HomeScreen} />
    <Tab.Screen name="Charts" component={ChartsScreen} />
    <Tab.Screen name="Tools" component={ToolsScreen} />
    <Tab.Screen name="Databases" component={DatabasesScreen} />
  </Tab.Navigator>
);

export default TabNavigator;
