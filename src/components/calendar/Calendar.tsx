import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  addDays,
  addMonths,
  type CalendarDate,
  createCalendarDate,
  getDateParts,
  getWeekday,
} from '../../domain/dates/calendarDate';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { useLocale } from '../localeContext';
import { Text } from '../Text';
import { type CalendarCell, CalendarGrid } from './CalendarGrid';

const YEARS_PER_PAGE = 20;
const EARLIEST_DATE = '1800-01-01';
const LATEST_DATE = '2199-12-31';

/** For each view: what the arrows step by, and the length of a cell's `YYYY-MM-DD` prefix. */
const VIEWS = {
  days: { stepName: 'month', stepMonthCount: 1, prefixLength: 10, columnCount: 7 },
  months: { stepName: 'year', stepMonthCount: 12, prefixLength: 7, columnCount: 3 },
  years: {
    stepName: 'years',
    stepMonthCount: 12 * YEARS_PER_PAGE,
    prefixLength: 4,
    columnCount: 4,
  },
};

export interface CalendarProps {
  value: CalendarDate | null;
  today: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** Picks a day. Its title opens a choice of year and then month, to reach a distant date. */
export function Calendar({
  value,
  today,
  minDate = EARLIEST_DATE,
  maxDate = LATEST_DATE,
  onChange,
}: CalendarProps): ReactElement {
  const { formatDate, firstWeekday } = useLocale();
  const [viewName, setViewName] = useState<keyof typeof VIEWS>('days');
  const [shownDate, setShownDate] = useState(value ?? (today < minDate ? minDate : today));
  const view = VIEWS[viewName];
  const { year, month } = getDateParts(shownDate);
  const monthStart = createCalendarDate(year, month, 1);
  const gridStart = addDays(monthStart, -((getWeekday(monthStart) - firstWeekday + 7) % 7));
  const firstYear = year - (year % YEARS_PER_PAGE);

  function createCell(date: CalendarDate, title: string, label: string): CalendarCell {
    const prefix = date.slice(0, view.prefixLength);
    return {
      title,
      label,
      isSelected: value?.startsWith(prefix) ?? false,
      isCurrent: today.startsWith(prefix),
      isDisabled: prefix < minDate.slice(0, view.prefixLength) || prefix > maxDate,
      onPress() {
        setShownDate(date);
        if (viewName === 'days') onChange(date);
        else setViewName(viewName === 'years' ? 'months' : 'days');
      },
    };
  }

  function listCells(): (CalendarCell | null)[] {
    if (viewName === 'years') {
      return Array.from({ length: YEARS_PER_PAGE }, (_, index) => {
        const title = String(firstYear + index);
        return createCell(createCalendarDate(firstYear + index, 1, 1), title, title);
      });
    }
    if (viewName === 'months') {
      return Array.from({ length: 12 }, (_, index) => {
        const date = createCalendarDate(year, index + 1, 1);
        return createCell(date, formatDate(date, 'shortMonth'), formatDate(date, 'monthYear'));
      });
    }
    return Array.from({ length: 42 }, (_, index) => {
      const date = addDays(gridStart, index);
      const parts = getDateParts(date);
      if (parts.month !== month) return null;
      return createCell(date, String(parts.day), formatDate(date, 'dayMonthYear'));
    });
  }

  function changePage(direction: 1 | -1): void {
    const date = addMonths(shownDate, direction * view.stepMonthCount);
    if (date >= EARLIEST_DATE && date <= LATEST_DATE) setShownDate(date);
  }

  const title = {
    days: formatDate(monthStart, 'monthYear'),
    months: String(year),
    years: `${firstYear}–${firstYear + YEARS_PER_PAGE - 1}`,
  }[viewName];

  return (
    <View>
      <View style={styles.header}>
        <View style={styles.title}>
          <Chip
            title={title}
            label={`${title}, choose year`}
            trailingIcon={ChevronDown}
            onPress={() => setViewName(viewName === 'years' ? 'days' : 'years')}
          />
        </View>
        <IconButton
          icon={ChevronLeft}
          label={`Previous ${view.stepName}`}
          onPress={() => changePage(-1)}
        />
        <IconButton
          icon={ChevronRight}
          label={`Next ${view.stepName}`}
          onPress={() => changePage(1)}
        />
      </View>
      <View aria-hidden style={[styles.weekdays, viewName !== 'days' && styles.hidden]}>
        {Array.from({ length: 7 }, (_, index) => (
          <Text
            key={index}
            variant="caption"
            color="textSecondary"
            isCentered
            style={styles.weekday}
          >
            {formatDate(addDays(gridStart, index), 'narrowWeekday')}
          </Text>
        ))}
      </View>
      <CalendarGrid columnCount={view.columnCount} cells={listCells()} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, alignItems: 'flex-start' },
  weekdays: { flexDirection: 'row', paddingVertical: 6 },
  weekday: { flex: 1 },
  hidden: { opacity: 0 },
});
