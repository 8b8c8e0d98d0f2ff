import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { LedgerScreen } from '../screens/ledger/LedgerScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { BottomBar } from './BottomBar';
import type { TabRoutes } from './routes';
import { useReminderPresses } from './useReminderPresses';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS = { Today: CookingPot, Ledger: BookOpen, Insights: ChartColumn, Settings };

function createTabOptions(name: keyof TabRoutes): BottomTabNavigationOptions {
  const Glyph = TAB_ICONS[name];
  return {
    headerShown: false,
    tabBarIcon: ({ color, size }) => <Glyph color={color} size={size} />,
  };
}

export function MainTabs(): ReactElement {
  useReminderPresses();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => createTabOptions(route.name)}
      tabBar={props => <BottomBar {...props} />}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Ledger" component={LedgerScreen} />
      <Tab.Screen name="Insights" component={InsightsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
