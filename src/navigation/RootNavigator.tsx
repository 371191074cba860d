import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';

import { BackupExportScreen } from '../screens/backup/BackupExportScreen';
import { BackupImportScreen } from '../screens/backup/BackupImportScreen';
import { CirclesScreen } from '../screens/circles/CirclesScreen';
import { ContactExportScreen } from '../screens/contactExport/ContactExportScreen';
import { ContactImportScreen } from '../screens/contactImport/ContactImportScreen';
import { DuplicatesScreen } from '../screens/duplicates/DuplicatesScreen';
import { MergePeopleScreen } from '../screens/duplicates/MergePeopleScreen';
import { CityScreen } from '../screens/locations/CityScreen';
import { CountryScreen } from '../screens/locations/CountryScreen';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import { PersonDetailScreen } from '../screens/personDetail/PersonDetailScreen';
import { PhotoViewerScreen } from '../screens/personDetail/PhotoViewerScreen';
import { PersonEditorScreen } from '../screens/personEditor/PersonEditorScreen';
import type { StackParamList } from '../screens/routes';
import { SnapshotsScreen } from '../screens/snapshots/SnapshotsScreen';
import { OverduePeopleScreen } from '../screens/today/OverduePeopleScreen';
import { TripEditorScreen } from '../screens/trips/TripEditorScreen';
import { TripScreen } from '../screens/trips/TripScreen';
import { TripsScreen } from '../screens/trips/TripsScreen';
import { useTheme } from '../theme/theme';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

/** Editors are pushed rather than presented: an iOS native modal would cover toasts and sheets. */
export function RootNavigator(): ReactElement {
  const { colors, scheme } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [colors, scheme],
  );

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="PersonDetail"
          component={PersonDetailScreen}
          getId={({ params }) => params.personId}
        />
        <Stack.Screen name="PersonEditor" component={PersonEditorScreen} />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{ animation: 'fade' }}
        />
        <Stack.Screen name="OverduePeople" component={OverduePeopleScreen} />
        <Stack.Screen name="Country" component={CountryScreen} />
        <Stack.Screen name="City" component={CityScreen} />
        <Stack.Screen name="Trips" component={TripsScreen} />
        <Stack.Screen name="Trip" component={TripScreen} />
        <Stack.Screen name="TripEditor" component={TripEditorScreen} />
        <Stack.Screen name="Circles" component={CirclesScreen} />
        <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
        <Stack.Screen name="BackupExport" component={BackupExportScreen} />
        <Stack.Screen name="BackupImport" component={BackupImportScreen} />
        <Stack.Screen name="Snapshots" component={SnapshotsScreen} />
        <Stack.Screen name="ContactImport" component={ContactImportScreen} />
        <Stack.Screen name="ContactExport" component={ContactExportScreen} />
        <Stack.Screen name="Duplicates" component={DuplicatesScreen} />
        <Stack.Screen name="MergePeople" component={MergePeopleScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
