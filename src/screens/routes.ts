import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PersonForm } from '../domain/personForm/personForm';

export type TabParamList = {
  Today: undefined;
  People: undefined;
  Locations: undefined;
  Settings: undefined;
};

/** The part of Person Editor to open at. */
export type PersonEditorSection =
  | 'birthday'
  | 'location'
  | 'contactDetails'
  | 'circles'
  | 'contactInterval'
  | 'howMet'
  | 'interests'
  | 'sizes'
  | 'importantDates'
  | 'notes';

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PersonDetail: { personId: string };
  /** Without `personId` it adds a person, optionally starting from `initialName`. */
  PersonEditor: {
    personId?: string;
    section?: PersonEditorSection;
    initialName?: string;
    restoredForm?: PersonForm;
  };
  PhotoViewer: { personId: string };
  OverduePeople: undefined;
  Country: { countryKey: string };
  City: { countryKey: string; cityKey: string };
  Trips: undefined;
  Trip: { tripId: string };
  /** Without `tripId` it adds a trip, optionally starting from `city` and `country`. */
  TripEditor: { tripId?: string; city?: string; country?: string | null };
  Circles: undefined;
  NotificationSettings: undefined;
  BackupExport: undefined;
  BackupImport: undefined;
  Snapshots: undefined;
  ContactImport: undefined;
  ContactExport: undefined;
  Duplicates: undefined;
  MergePeople: { personIds: [string, string] };
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()` throughout the app.
    interface RootParamList extends StackParamList {}
  }
}
