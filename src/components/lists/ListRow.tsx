import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'onPress' | 'onLongPress'
> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  subtitleColor?: ColorName;
  /** Further lines under the subtitle. Include their text in `label`. */
  children?: ReactNode;
  leading?: ReactNode;
  /** Decoration at the end of the row. It is part of the row's touch target. */
  trailing?: ReactNode;
  /** A separate control at the end of the row. It moves below the text in a narrow layout. */
  action?: ReactNode;
  hasChevron?: boolean;
  /** Defaults to the title and the subtitle. */
  label?: string;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor,
  children,
  leading,
  trailing,
  action,
  hasChevron = false,
  label = subtitle ? `${title}, ${subtitle}` : title,
  ...touchableProps
}: ListRowProps): ReactElement {
  const isStacked = useIsNarrowLayout();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
    </>
  );
  const contentStyle = [styles.content, Boolean(action) && !isStacked && styles.besideAction];
  const row = touchableProps.onPress ? (
    <Touchable label={label} feedback="highlight" style={contentStyle} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={contentStyle}>{content}</View>
  );

  if (!action) return row;
  return (
    <View style={!isStacked && styles.rowWithAction}>
      {row}
      <View style={[styles.action, isStacked && styles.stackedAction]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  besideAction: { flex: 1, paddingRight: spacing.md },
  text: { flex: 1, gap: 1 },
  rowWithAction: { flexDirection: 'row' },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  stackedAction: { justifyContent: 'flex-end', paddingLeft: spacing.lg, paddingBottom: spacing.md },
});
