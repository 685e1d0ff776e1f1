import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { LucideIcon } from 'lucide-react-native';
import Factory from 'lucide-react-native/icons/factory';
import FileText from 'lucide-react-native/icons/file-text';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { AlertBell } from '../components/alerts/AlertBell';
import { Icon } from '../components/primitives/Icon';
import { withPageBoundary } from '../components/shell/PageBoundary';
import { AlertsPage } from '../pages/AlertsPage';
import { PlantPage } from '../pages/PlantPage';
import { PlantSetupPage } from '../pages/PlantSetupPage';
import { PlantsPage } from '../pages/PlantsPage';
import { ReportsPage } from '../pages/ReportsPage';
import { SettingsPage } from '../pages/SettingsPage';
import type { PlantsRoutes, TabRoutes } from './routes';
import { TabBar } from './TabBar';

// Already so on phones. In a browser it keeps the keyboard's focus out of the tabs that are not shown.
if (Platform.OS === 'web') enableScreens();

const Tabs = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<PlantsRoutes>();

function PlantsStack(): ReactElement {
  return (
    <Stack.Navigator screenLayout={withPageBoundary} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Plants" component={PlantsPage} />
      <Stack.Screen name="Plant" component={PlantPage} />
      <Stack.Screen name="PlantSetup" component={PlantSetupPage} />
    </Stack.Navigator>
  );
}

function tab(title: string, glyph: LucideIcon): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ size }) => <Icon glyph={glyph} colour="white" size={size} /> };
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenLayout={withPageBoundary}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="PlantsTab" component={PlantsStack} options={tab('Plants', Factory)} />
      <Tabs.Screen
        name="Alerts"
        component={AlertsPage}
        options={{ tabBarIcon: ({ size }) => <AlertBell size={size} /> }}
      />
      <Tabs.Screen name="Reports" component={ReportsPage} options={tab('Reports', FileText)} />
      <Tabs.Screen name="Settings" component={SettingsPage} options={tab('Settings', Settings)} />
    </Tabs.Navigator>
  );
}
