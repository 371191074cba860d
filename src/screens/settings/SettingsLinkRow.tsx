import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import type { TintName } from '../../theme/tints';

/** With larger text, a word such as "Notifications" needs the chevron's width. */
const MAX_CHEVRON_FONT_SCALE = 1.5;

interface SettingsLinkRowProps {
  icon: LucideIcon;
  tint?: TintName;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

/** A row that opens a screen or a sheet. */
export function SettingsLinkRow({ icon, tint, ...rowProps }: SettingsLinkRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <ListRow
      leading={<IconBadge icon={icon} tint={tint} />}
      hasChevron={fontScale <= MAX_CHEVRON_FONT_SCALE}
      {...rowProps}
    />
  );
}
