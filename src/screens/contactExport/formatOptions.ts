import type { LucideIcon } from 'lucide-react-native';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import ContactRound from 'lucide-react-native/icons/contact-round';
import Sheet from 'lucide-react-native/icons/sheet';

import type { ExportFormat } from '../../store/contactExport/exportFormats';
import type { TintName } from '../../theme/tints';

interface FormatOption {
  icon: LucideIcon;
  tint: TintName;
  title: string;
  description: string;
  /** What to do with the finished file. */
  nextStep: string;
}

export const FORMAT_OPTIONS: Record<ExportFormat, FormatOption> = {
  vCard: {
    icon: ContactRound,
    tint: 'orange',
    title: 'Contact cards',
    description: 'A vCard file with photos, for any address book',
    nextStep: 'Open it with an address book to add everyone at once.',
  },
  csv: {
    icon: Sheet,
    tint: 'green',
    title: 'Spreadsheet',
    description: 'A CSV file for Excel, Numbers or Google Sheets',
    nextStep: 'Open it with any spreadsheet app. Each person has a row.',
  },
  iCalendar: {
    icon: CalendarHeart,
    tint: 'blue',
    title: 'Calendar',
    description: 'An iCalendar file of birthdays and important dates',
    nextStep: 'Open it with a calendar app to add every date at once.',
  },
};
