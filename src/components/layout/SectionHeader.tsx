import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Button, type ButtonProps } from '../Button';
import { Text } from '../Text';

export interface SectionHeaderProps {
  title: string;
  action?: Pick<ButtonProps, 'title' | 'label' | 'onPress'>;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && <Button {...action} variant="plain" isCompact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 36,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
  },
  title: { flexShrink: 1, paddingVertical: spacing.xs },
  // Cancels the button's padding, so that its text aligns with the screen edge.
  action: { marginHorizontal: -spacing.sm },
});
