import type { ReactElement } from 'react';

import { Button } from '../Button';
import { Sheet, type SheetProps } from '../overlays/Sheet';
import { Calendar, type CalendarProps } from './Calendar';

export interface DateSheetProps
  extends CalendarProps, Pick<SheetProps, 'isOpen' | 'title' | 'onClose'> {
  /** Offers to remove a chosen date. */
  onClear?: () => void;
}

/** A calendar in a sheet that closes once a day is chosen. It may open above another sheet. */
export function DateSheet({
  isOpen,
  title,
  onClose,
  onChange,
  onClear,
  ...calendarProps
}: DateSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <Calendar
        {...calendarProps}
        onChange={(date) => {
          onClose();
          onChange(date);
        }}
      />
      {onClear && calendarProps.value !== null && (
        <Button
          title="Remove date"
          variant="secondary"
          onPress={() => {
            onClose();
            onClear();
          }}
        />
      )}
    </Sheet>
  );
}
