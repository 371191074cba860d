import CalendarIcon from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';

import type { CalendarDate } from '../../domain/dates/calendarDate';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { useLocale } from '../localeContext';
import { DateSheet } from './DateSheet';

interface DateChipsProps<Value extends CalendarDate | null> {
  label: string;
  presets: readonly { title: string; date: Value }[];
  value: Value;
  today: CalendarDate;
  onChange: (date: Value | CalendarDate) => void;
}

/** The likely dates as chips, and a last chip that opens a calendar. */
export function DateChips<Value extends CalendarDate | null>({
  label,
  presets,
  value,
  today,
  onChange,
}: DateChipsProps<Value>): ReactElement {
  const { formatShortDate } = useLocale();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const isCustom = value !== null && !presets.some(({ date }) => date === value);
  const customTitle = isCustom ? formatShortDate(value, today) : undefined;

  return (
    <ChipGroup role="radiogroup" aria-label={label}>
      {presets.map(({ title, date }) => (
        <Chip
          key={title}
          role="radio"
          title={title}
          isSelected={date === value}
          onPress={() => onChange(date)}
        />
      ))}
      <Chip
        role="radio"
        icon={CalendarIcon}
        title={customTitle ?? 'Pick a date'}
        label={customTitle && `${customTitle}, pick another date`}
        isSelected={isCustom}
        onPress={() => setIsCalendarOpen(true)}
      />
      <DateSheet
        isOpen={isCalendarOpen}
        title={label}
        value={value}
        today={today}
        onChange={onChange}
        onClose={() => setIsCalendarOpen(false)}
      />
    </ChipGroup>
  );
}
