import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useAiConsentPrompt } from '@/hooks/ai/useAiConsent';
import type { TabParamList } from '@/types/navigation';
import { DoctorScreen } from '../screens/ai/DoctorScreen';
import { GrowListScreen } from '../screens/grows/GrowListScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { ToolsScreen } from '../screens/tools/ToolsScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const promptForConsent = useAiConsentPrompt();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Grows" component={GrowListScreen} />
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen
        name="Doctor"
        component={DoctorScreen}
        listeners={{ tabPress: promptForConsent }}
      />
      <Tab.Screen name="Tools" component={ToolsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
