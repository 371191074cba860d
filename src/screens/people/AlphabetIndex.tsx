import { memo, type ReactElement, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { Text } from '../../components/Text';
import { useStore } from '../../store/storeContext';
import { radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { ADD_BUTTON_CLEARANCE } from './AddPersonButton';

export const ALPHABET_INDEX_WIDTH = 32;
const LETTER_HEIGHT = 16;
const BUBBLE_SIZE = 56;

interface AlphabetIndexProps {
  /** The list index of each section's letter. */
  letterIndexes: ReadonlyMap<string, number>;
  onSelect: (listIndex: number) => void;
}

/** The rail of letters beside the list. Tap or drag it, or adjust it with a screen reader. */
export const AlphabetIndex = memo(function AlphabetIndex({
  letterIndexes,
  onSelect,
}: AlphabetIndexProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useStore().services;
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const [position, setPosition] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const sections = [...letterIndexes];
  const railHeight = Math.max(
    LETTER_HEIGHT,
    Math.min(availableHeight, sections.length * LETTER_HEIGHT),
  );
  const stepHeight = railHeight / sections.length;
  // A short rail labels every second or third letter. Dragging still reaches all of them.
  const labelInterval = Math.ceil((LETTER_HEIGHT - 2) / stepHeight);
  const currentLetter = sections[position]?.[0];

  function selectPosition(requestedPosition: number): void {
    const nextPosition = Math.max(0, Math.min(sections.length - 1, requestedPosition));
    if (isDragging && nextPosition === position) return;
    setPosition(nextPosition);
    onSelect(sections[nextPosition]?.[1] ?? 0);
    haptics.playFeedback('selection');
  }

  function followTouch({ nativeEvent }: GestureResponderEvent): void {
    selectPosition(Math.floor(nativeEvent.locationY / stepHeight));
    setIsDragging(true);
  }

  return (
    <View
      style={styles.column}
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
    >
      <View
        accessible
        role="slider"
        aria-label="Jump to letter"
        aria-valuemin={0}
        aria-valuemax={sections.length - 1}
        aria-valuenow={position}
        aria-valuetext={currentLetter}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectPosition(position + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={followTouch}
        onResponderMove={followTouch}
        onResponderRelease={() => setIsDragging(false)}
        onResponderTerminate={() => setIsDragging(false)}
        style={[styles.rail, { height: railHeight }]}
      >
        {sections.map(
          ([letter], index) =>
            index % labelInterval === 0 && (
              <Text
                key={letter}
                variant="caption"
                color="textSecondary"
                isCentered
                maxFontSizeMultiplier={1}
                style={[styles.letter, { top: index * stepHeight }]}
              >
                {letter}
              </Text>
            ),
        )}
        {isDragging && (
          <View style={[styles.bubble, { top: (position + 0.5) * stepHeight - BUBBLE_SIZE / 2 }]}>
            <Text variant="title" color="onAccent" maxFontSizeMultiplier={1}>
              {currentLetter}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  column: {
    position: 'absolute',
    top: spacing.sm,
    right: 0,
    bottom: ADD_BUTTON_CLEARANCE,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  // `box-only` keeps `locationY` relative to the rail rather than to a letter.
  rail: { width: ALPHABET_INDEX_WIDTH, pointerEvents: 'box-only', userSelect: 'none' },
  letter: { position: 'absolute', left: 0, right: 0 },
  bubble: {
    position: 'absolute',
    right: ALPHABET_INDEX_WIDTH + spacing.xl,
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));
