import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from '../Icon';
import { ListRow } from '../lists/ListRow';
import { Sheet, type SheetProps } from './Sheet';
import { SheetRows } from './SheetRows';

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
      <SheetRows>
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
      </SheetRows>
    </Sheet>
  );
}
