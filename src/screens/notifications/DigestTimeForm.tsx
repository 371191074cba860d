import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { useLocale } from '../../components/localeContext';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { parseDigestTime, toDigestTime } from '../../domain/notifications/digestTime';
import { MIN_TOUCH_SIZE, radii } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTE_OPTIONS = [
  { value: 0, title: ':00' },
  { value: 15, title: ':15' },
  { value: 30, title: ':30' },
  { value: 45, title: ':45' },
];

interface DigestTimeFormProps {
  initialTime: string;
  onSave: (digestTime: string) => void;
}

export function DigestTimeForm({ initialTime, onSave }: DigestTimeFormProps): ReactElement {
  const styles = useStyles();
  const { formatTime } = useLocale();
  const isNarrow = useIsNarrowLayout();
  const [time, setTime] = useState(() => parseDigestTime(initialTime));
  return (
    <>
      <View role="radiogroup" aria-label="Hour" style={styles.grid}>
        {HOURS.map((hour) => {
          const isSelected = hour === time.hour;
          const title = formatTime(hour, time.minute);
          return (
            <Touchable
              key={hour}
              role="radio"
              label={title}
              aria-checked={isSelected}
              onPress={() => setTime({ ...time, hour })}
              style={[styles.cell, isNarrow && styles.wideCell, isSelected && styles.selectedCell]}
            >
              <Text variant="secondaryStrong" color={isSelected ? 'inverseText' : 'text'}>
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <SegmentedControl
        label="Minutes past the hour"
        options={MINUTE_OPTIONS}
        value={time.minute}
        onChange={(minute) => setTime({ ...time, minute })}
      />
      <Button title="Save" onPress={() => onSave(toDigestTime(time))} />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '25%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  wideCell: { width: '50%' },
  selectedCell: { backgroundColor: colors.inverseSurface },
}));
