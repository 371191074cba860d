import { type ReactElement, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '../../../components/Button';
import { CalendarGrid } from '../../../components/calendar/CalendarGrid';
import { PickerField } from '../../../components/fields/PickerField';
import { useLocale } from '../../../components/localeContext';
import { Sheet } from '../../../components/overlays/Sheet';
import { createCalendarDate } from '../../../domain/dates/calendarDate';

interface MonthFieldProps {
  /** 1 to 12. */
  month: number | null;
  onChange: (month: number | null) => void;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function MonthField({ month, onChange, error, style }: MonthFieldProps): ReactElement {
  const { formatDate } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const formatMonth = (value: number): string =>
    formatDate(createCalendarDate(2000, value, 1), 'month');

  function selectMonth(value: number | null): void {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <>
      <PickerField
        label="Month"
        valueText={month === null ? null : formatMonth(month)}
        placeholder="Choose"
        onPress={() => setIsOpen(true)}
        error={error}
        isErrorHidden
        style={style}
      />
      <Sheet isOpen={isOpen} title="Birthday month" onClose={() => setIsOpen(false)}>
        {isOpen && (
          <CalendarGrid
            columnCount={2}
            cells={Array.from({ length: 12 }, (_, index) => ({
              title: formatMonth(index + 1),
              label: formatMonth(index + 1),
              isSelected: month === index + 1,
              isCurrent: false,
              onPress: () => selectMonth(index + 1),
            }))}
          />
        )}
        {month !== null && (
          <Button title="No month" variant="secondary" onPress={() => selectMonth(null)} />
        )}
      </Sheet>
    </>
  );
}
