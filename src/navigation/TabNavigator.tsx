import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { HomeScreen } from '@/screens/documents/HomeScreen';
import { HazardLibraryScreen } from '@/screens/hazards/HazardLibraryScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { WorkforceScreen } from '@/screens/workforce/WorkforceScreen';

import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Documents" component={HomeScreen} />
      <Tab.Screen name="Workforce" component={WorkforceScreen} />
      <Tab.Screen name="HazardLibrary" component={HazardLibraryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
