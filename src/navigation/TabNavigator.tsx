import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ContactLogPrompt } from '../screens/contact/ContactLogPrompt';
import { LocationsScreen } from '../screens/locations/LocationsScreen';
import { NotificationOffer } from '../screens/notifications/NotificationOffer';
import { PeopleScreen } from '../screens/people/PeopleScreen';
import { DraftRestorer } from '../screens/personEditor/DraftRestorer';
import type { TabParamList } from '../screens/routes';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { NotificationTapHandler } from '../screens/shell/NotificationTapHandler';
import { TodayScreen } from '../screens/today/TodayScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
      >
        <Tab.Screen name="Today" component={TodayScreen} />
        <Tab.Screen name="People" component={PeopleScreen} />
        <Tab.Screen name="Locations" component={LocationsScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      {/* These need navigation and must outlive every screen, as the tabs do. */}
      <NotificationTapHandler />
      <NotificationOffer />
      <ContactLogPrompt />
      <DraftRestorer />
    </>
  );
}
