import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { CalendarPage } from '../pages/calendar/CalendarPage';
import { CustomersPage } from '../pages/customers/CustomersPage';
import { SettingsPage } from '../pages/settings/SettingsPage';
import type { TabParams } from './params';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Calendar" component={CalendarPage} />
      <Tab.Screen name="Customers" component={CustomersPage} />
      <Tab.Screen name="Settings" component={SettingsPage} />
    </Tab.Navigator>
  );
}
