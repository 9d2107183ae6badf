import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { TabParamList } from '@/types/navigation';
import { GrowListScreen } from '../screens/grows/GrowListScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { ToolsScreen } from '../screens/tools/ToolsScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Grows" component={GrowListScreen} />
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Tools" component={ToolsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
