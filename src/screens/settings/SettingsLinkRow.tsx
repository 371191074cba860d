import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import type { TintName } from '../../theme/tints';
import { useIsLargeText } from '../../theme/useIsLargeText';

interface SettingsLinkRowProps {
  icon: LucideIcon;
  tint?: TintName;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

/** A row that opens a screen or a sheet. */
export function SettingsLinkRow({ icon, tint, ...rowProps }: SettingsLinkRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      leading={<IconBadge icon={icon} tint={tint} />}
      hasChevron={!isLargeText}
      {...rowProps}
    />
  );
}
