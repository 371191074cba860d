import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';
import type { TintName } from '../theme/tints';
import { Icon } from './Icon';
import { Text } from './Text';

interface CardLabelProps {
  icon: LucideIcon;
  title: string;
  tint?: TintName;
}

/** The icon and caption at the top of a `Card`. */
export function CardLabel({ icon, title, tint }: CardLabelProps): ReactElement {
  const { tints } = useTheme();
  return (
    <View style={styles.row}>
      <Icon icon={icon} size={16} color="textSecondary" tint={tint} />
      <Text
        variant="secondaryStrong"
        color="textSecondary"
        style={[styles.title, tint && { color: tints[tint].foreground }]}
      >
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});
