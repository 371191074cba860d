import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, radii } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface CalendarCell {
  title: string;
  label: string;
  isSelected: boolean;
  /** Marks today, or the month or year that contains it. */
  isCurrent: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface CalendarGridProps {
  columnCount: number;
  /** `null` leaves a cell blank. */
  cells: readonly (CalendarCell | null)[];
}

/** Six rows of days. Months and years use the same height, so the sheet does not resize. */
const GRID_HEIGHT = 6 * MIN_TOUCH_SIZE;

export function CalendarGrid({ columnCount, cells }: CalendarGridProps): ReactElement {
  const styles = useStyles();
  const rowCount = Math.ceil(cells.length / columnCount);
  return (
    <View style={styles.grid}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {cells
            .slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)
            .map((cell, index) =>
              cell ? <GridCell key={index} {...cell} /> : <View key={index} style={styles.cell} />,
            )}
        </View>
      ))}
    </View>
  );
}

function GridCell({
  title,
  label,
  isSelected,
  isCurrent,
  isDisabled,
  onPress,
}: CalendarCell): ReactElement {
  const styles = useStyles();
  const unselectedColor = isCurrent ? 'accent' : 'text';
  return (
    <Touchable
      label={label}
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.disc, isCurrent && styles.current, isSelected && styles.selected]}>
        <Text
          variant={isSelected || isCurrent ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onAccent' : unselectedColor}
          maxFontSizeMultiplier={1.4}
          numberOfLines={1}
        >
          {title}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { height: GRID_HEIGHT },
  row: { flex: 1, flexDirection: 'row' },
  cell: { flex: 1, justifyContent: 'center', paddingHorizontal: 2 },
  disc: { height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  current: { backgroundColor: colors.accentMuted },
  selected: { backgroundColor: colors.accent },
}));
