import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { ColorName } from '../../theme/colors';

interface IconLineProps {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
}

/** A line of secondary text after a small icon. */
export function IconLine({ icon, text, color = 'textSecondary' }: IconLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon icon={icon} size={14} color={color} />
      <Text variant="secondary" color={color} numberOfLines={3} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flexShrink: 1 },
});
