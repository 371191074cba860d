import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Lock from 'lucide-react-native/icons/lock';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';

import { BADGE_DIVIDER_INSET } from '../../components/IconBadge';
import { Section } from '../../components/layout/Section';
import { LinkRow } from '../../components/lists/LinkRow';
import { ListGroup } from '../../components/lists/ListGroup';
import { type Locale, useLocale } from '../../components/localeContext';
import { Notice } from '../../components/Notice';
import { type CalendarDate, toCalendarDate } from '../../domain/dates/calendarDate';
import { formatPersonCount } from '../../domain/formatting/formatCount';
import type { ExportRecord } from '../../domain/settings/deviceState';
import { useStoreState, useToday } from '../../store/storeContext';

export function BackupSection(): ReactElement {
  const navigation = useNavigation();
  const locale = useLocale();
  const today = useToday();
  const lastExport = useStoreState(({ deviceState }) => deviceState.lastExport);

  return (
    <Section title="Your data">
      <Notice
        icon={Lock}
        tint="green"
        title="Everything stays on this phone"
        message="It’s left out of your phone’s cloud backup too. To change phones, export a backup and import it on the new one."
      />
      <ListGroup dividerInset={BADGE_DIVIDER_INSET}>
        <LinkRow
          icon={Archive}
          tint="green"
          title="Export backup"
          subtitle={lastExport ? describeExport(lastExport, today, locale) : 'No backup yet'}
          onPress={() => navigation.navigate('BackupExport')}
        />
        <LinkRow
          icon={ArchiveRestore}
          tint="green"
          title="Import backup"
          subtitle="Merge, or replace all data"
          onPress={() => navigation.navigate('BackupImport')}
        />
        <LinkRow
          icon={History}
          tint="green"
          title="Snapshots"
          subtitle="Automatic copies on this phone"
          onPress={() => navigation.navigate('Snapshots')}
        />
      </ListGroup>
    </Section>
  );
}

/** The share sheet reports no outcome, so a shared file is never described as saved. */
function describeExport(lastExport: ExportRecord, today: CalendarDate, locale: Locale): string {
  const date = toCalendarDate(new Date(lastExport.exportedAt));
  const dateText = date === today ? 'today' : locale.formatShortDate(date, today);
  return lastExport.method === 'saved'
    ? `Saved ${dateText} · ${formatPersonCount(lastExport.personCount)}`
    : `Shared ${dateText} · check that it arrived`;
}
