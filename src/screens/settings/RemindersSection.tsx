import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Cake from 'lucide-react-native/icons/cake';
import type { ReactElement } from 'react';

import { BADGE_DIVIDER_INSET } from '../../components/IconBadge';
import { Section } from '../../components/layout/Section';
import { LinkRow } from '../../components/lists/LinkRow';
import { ListGroup } from '../../components/lists/ListGroup';
import { formatCount } from '../../domain/formatting/formatCount';
import { UPCOMING_WINDOW_OPTIONS } from '../../domain/settings/settings';
import { updateSettings } from '../../store/actions/settings';
import { useStore, useStoreState } from '../../store/storeContext';
import { DefaultIntervalRow } from './DefaultIntervalRow';
import { SegmentedRow } from './SegmentedRow';

const WINDOW_OPTIONS = UPCOMING_WINDOW_OPTIONS.map((value) => ({
  value,
  title: formatCount(value, 'day'),
}));

export function RemindersSection(): ReactElement {
  const store = useStore();
  const navigation = useNavigation();
  const windowDays = useStoreState(({ data }) => data.settings.upcomingWindowDays);

  return (
    <Section title="Reminders">
      <ListGroup dividerInset={BADGE_DIVIDER_INSET}>
        <LinkRow
          icon={Bell}
          tint="yellow"
          title="Notifications"
          subtitle="One summary a day, at most"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <DefaultIntervalRow />
        <SegmentedRow
          icon={Cake}
          tint="yellow"
          title="Coming-up window"
          subtitle="How far ahead Today looks"
          options={WINDOW_OPTIONS}
          value={windowDays}
          onChange={(upcomingWindowDays) => updateSettings(store, { upcomingWindowDays })}
        />
      </ListGroup>
    </Section>
  );
}
