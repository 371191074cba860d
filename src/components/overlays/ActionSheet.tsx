import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  /** Called after the sheet's `onClose`. */
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'isOpen' | 'title' | 'onClose'> {
  actions: readonly SheetAction[];
}

/** A menu. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View style={styles.rows}>
        {actions.map(({ title, subtitle, icon, isDestructive, onPress }, index) => (
          <ListRow
            key={index}
            title={title}
            subtitle={subtitle}
            titleColor={isDestructive ? 'danger' : 'text'}
            leading={
              <Icon icon={icon} size={22} color={isDestructive ? 'danger' : 'textSecondary'} />
            }
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.lg } });
