import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { radii, spacing } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/theme';

interface SelectionBarProps {
  buttons: readonly { title: string; icon: LucideIcon; onPress: () => void }[];
  isDisabled: boolean;
}

/** The floating bar of actions for the selected people. */
export function SelectionBar({ buttons, isDisabled }: SelectionBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="toolbar" style={styles.bar}>
      {buttons.map(({ title, icon, onPress }) => (
        <Touchable
          key={title}
          label={title}
          disabled={isDisabled}
          onPress={onPress}
          style={styles.button}
        >
          <Icon icon={icon} color="accent" />
          <Text variant="caption">{title}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    flexDirection: 'row',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: '0 6px 20px #00000026',
  },
  button: { flex: 1, height: 64, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
}));
