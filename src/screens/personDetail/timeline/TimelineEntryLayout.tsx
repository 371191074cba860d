import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconBadge } from '../../../components/IconBadge';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/theme';
import type { TintName } from '../../../theme/tints';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';

/** The editor shows the rest of a longer note. */
const MAX_NOTE_LINE_COUNT = 4;

interface TimelineEntryLayoutProps {
  icon: LucideIcon;
  tint?: TintName;
  title: string;
  note: string | null;
  dateText: string;
  isLastInGroup: boolean;
}

/** An icon on the timeline's line, beside the entry's text. */
export function TimelineEntryLayout({
  icon,
  tint,
  title,
  note,
  dateText,
  isLastInGroup,
}: TimelineEntryLayoutProps): ReactElement {
  const styles = useStyles();
  const isStacked = useIsNarrowLayout();
  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        <IconBadge icon={icon} tint={tint} />
        {!isLastInGroup && <View style={styles.line} />}
      </View>
      <View style={styles.text}>
        <View style={!isStacked && styles.titleRow}>
          <Text variant="bodyStrong" style={!isStacked && styles.title}>
            {title}
          </Text>
          <Text variant="secondary">{dateText}</Text>
        </View>
        {note !== null && (
          <Text variant="secondary" numberOfLines={MAX_NOTE_LINE_COUNT}>
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
  },
  rail: { alignItems: 'center', gap: spacing.xs },
  line: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.border },
  text: { flex: 1, gap: 2, paddingTop: 7, paddingBottom: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  title: { flex: 1 },
}));
