import CalendarIcon from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';

import { PickerField, type PickerFieldProps } from '../fields/PickerField';
import { useLocale } from '../localeContext';
import { DateSheet, type DateSheetProps } from './DateSheet';

type DateFieldProps = Omit<DateSheetProps, 'isOpen' | 'title' | 'onClose'> &
  Pick<PickerFieldProps, 'label' | 'isLabelHidden' | 'error' | 'style'>;

export function DateField({
  label,
  isLabelHidden,
  error,
  style,
  ...sheetProps
}: DateFieldProps): ReactElement {
  const { formatDate } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        isLabelHidden={isLabelHidden}
        valueText={sheetProps.value && formatDate(sheetProps.value, 'dayShortMonthYear')}
        placeholder="Pick a date"
        icon={CalendarIcon}
        error={error}
        style={style}
        onPress={() => setIsOpen(true)}
      />
      <DateSheet {...sheetProps} isOpen={isOpen} title={label} onClose={() => setIsOpen(false)} />
    </>
  );
}
