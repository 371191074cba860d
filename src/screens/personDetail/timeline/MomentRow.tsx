import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement, useEffect, useRef, useState } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { joinWithCommas } from '../../../domain/formatting/joinLabels';
import type { Moment } from '../../../domain/moments/moment';
import { deleteMoment } from '../../../store/actions/moments';
import { useStore } from '../../../store/storeContext';
import { radii, spacing } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/theme';
import { MOMENT_KIND_STYLES } from '../../momentEditor/momentKindStyles';
import { TimelineEntryLayout } from './TimelineEntryLayout';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** Longer than any drag, so that a closed row leaves rightward swipes to iOS's back gesture. */
const UNREACHABLE_DRAG_OFFSET = 10_000;

interface MomentRowProps {
  moment: Moment;
  dateText: string;
  dateLabel: string;
  isLastInGroup: boolean;
  onEdit: (moment: Moment) => void;
}

/** A tap edits the moment. A swipe to the left reveals Delete. */
export const MomentRow = memo(function MomentRow({
  moment,
  dateText,
  dateLabel,
  isLastInGroup,
  onEdit,
}: MomentRowProps): ReactElement {
  const styles = useStyles();
  const store = useStore();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const hasDraggedRef = useRef(false);
  const [openMomentId, setOpenMomentId] = useState<string | null>(null);
  const isOpen = openMomentId === moment.id;
  const { icon, tint } = MOMENT_KIND_STYLES[moment.kind];

  // The list recycles this component, so an open row can receive another moment.
  useEffect(() => {
    if (openMomentId !== null && !isOpen) swipeableRef.current?.close();
  }, [openMomentId, isOpen]);

  // Releasing a swipe over the row must not count as a tap.
  function handlePress(): void {
    if (hasDraggedRef.current) hasDraggedRef.current = false;
    else onEdit(moment);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      dragOffsetFromLeft={isOpen ? undefined : UNREACHABLE_DRAG_OFFSET}
      onSwipeableOpenStartDrag={() => (hasDraggedRef.current = true)}
      onSwipeableWillOpen={() => setOpenMomentId(moment.id)}
      onSwipeableClose={() => (hasDraggedRef.current = false)}
      onSwipeableWillClose={() => setOpenMomentId(null)}
      childrenContainerStyle={styles.foreground}
      renderRightActions={() => (
        <Touchable
          label={`Delete ${moment.title}`}
          aria-hidden={!isOpen}
          tabIndex={isOpen ? 0 : -1}
          onPress={() => {
            swipeableRef.current?.close();
            deleteMoment(store, moment);
          }}
          style={styles.deleteButton}
        >
          <Icon icon={Trash} size={18} color="danger" />
          <Text variant="caption" color="danger">
            Delete
          </Text>
        </Touchable>
      )}
    >
      <Touchable
        label={joinWithCommas(moment.title, moment.kind, dateLabel, moment.note)}
        accessibilityHint="Edits the moment"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') deleteMoment(store, moment);
        }}
        feedback="highlight"
        onPress={handlePress}
      >
        <TimelineEntryLayout
          icon={icon}
          tint={tint}
          title={moment.title}
          note={moment.note}
          dateText={dateText}
          isLastInGroup={isLastInGroup}
        />
      </Touchable>
    </Swipeable>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  foreground: { backgroundColor: colors.background },
  deleteButton: {
    width: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginVertical: spacing.xs,
    marginRight: spacing.screen,
    borderRadius: radii.field,
    backgroundColor: colors.dangerMuted,
  },
}));
