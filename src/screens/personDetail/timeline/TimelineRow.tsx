import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../../components/localeContext';
import { Text } from '../../../components/Text';
import type { Moment } from '../../../domain/moments/moment';
import type { TimelineItem } from '../../../domain/timeline/listTimelineItems';
import { useToday } from '../../../store/storeContext';
import { spacing } from '../../../theme/metrics';
import { MomentRow } from './MomentRow';
import { TimelineEntryLayout } from './TimelineEntryLayout';

interface TimelineRowProps {
  item: TimelineItem;
  onEditMoment: (moment: Moment) => void;
}

export function TimelineRow({ item, onEditMoment }: TimelineRowProps): ReactElement {
  const { formatDate, formatShortDate } = useLocale();
  const today = useToday();

  if (item.type === 'heading') {
    return (
      <Text variant="heading" role="heading" style={styles.heading}>
        {item.title}
      </Text>
    );
  }

  const { date, isPlanned, isLastInGroup } = item;
  const dateText = isPlanned ? formatShortDate(date, today) : formatDate(date, 'dayShortMonth');
  const dateLabel = `${isPlanned ? 'planned for ' : ''}${formatDate(date, 'dayMonthYear')}`;
  if (item.type === 'moment') {
    return (
      <MomentRow
        moment={item.moment}
        dateText={dateText}
        dateLabel={dateLabel}
        isLastInGroup={isLastInGroup}
        onEdit={onEditMoment}
      />
    );
  }

  const { label, yearly } = item.importantDate;
  const note = yearly ? 'Important date, every year' : 'Important date';
  return (
    <View accessible role="group" aria-label={`${label}, ${dateLabel}, ${note}`}>
      <TimelineEntryLayout
        icon={CalendarHeart}
        tint="orange"
        title={label}
        note={note}
        dateText={dateText}
        isLastInGroup={isLastInGroup}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.screen, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
