import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { TintName } from '../../theme/tints';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { IconBadge } from '../IconBadge';
import { ListRow } from './ListRow';

interface LinkRowProps {
  icon: LucideIcon;
  tint?: TintName;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

/** A row that opens a screen or a sheet. */
export function LinkRow({ icon, tint, ...rowProps }: LinkRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      leading={<IconBadge icon={icon} tint={tint} />}
      hasChevron={!isLargeText}
      {...rowProps}
    />
  );
}
