import { type ReactElement, useState } from 'react';

import { PickerField } from '../../components/fields/PickerField';
import { useLocale } from '../../components/localeContext';
import { Sheet } from '../../components/overlays/Sheet';
import { getTimeZoneName } from '../../domain/timeZones/listTimeZoneOptions';
import { resolveTimeZone } from '../../domain/timeZones/resolveTimeZone';
import { getZonedTime } from '../../domain/timeZones/zonedTime';
import { TimeZonePicker } from './TimeZonePicker';
import { useCurrentMinute } from './useCurrentMinute';

interface TimeZoneFieldProps {
  city: string;
  country: string;
  /** The zone that the user picked. `null` derives it from `city` and `country`. */
  timeZone: string | null;
  onChange: (timeZone: string | null) => void;
}

/** Shows the derived time zone and lets the user pick another. */
export function TimeZoneField({
  city,
  country,
  timeZone,
  onChange,
}: TimeZoneFieldProps): ReactElement {
  const { formatTime } = useLocale();
  const now = useCurrentMinute();
  const [isOpen, setIsOpen] = useState(false);

  function getValueText(): string | null {
    const effectiveZone = timeZone ?? resolveTimeZone({ city, country });
    if (effectiveZone === null) return null;
    const name = timeZone === null ? 'Automatic' : `${getTimeZoneName(timeZone)} time`;
    const time = getZonedTime(now, effectiveZone);
    return time ? `${name} · ${formatTime(time.hour, time.minute)} now` : name;
  }

  return (
    <>
      <PickerField
        label="Time zone"
        valueText={getValueText()}
        placeholder="Choose to see their local time"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Time zone" isTall onClose={() => setIsOpen(false)}>
        <TimeZonePicker
          location={{ city, country }}
          timeZone={timeZone}
          onSelect={(selectedZone) => {
            setIsOpen(false);
            onChange(selectedZone);
          }}
        />
      </Sheet>
    </>
  );
}
