import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/lists/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../theme/metrics';
import type { TintName } from '../../theme/tints';

interface SegmentedRowProps<Value> {
  icon: LucideIcon;
  tint: TintName;
  title: string;
  subtitle?: string;
  options: readonly { value: Value; title: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row with a few choices below its title. */
export function SegmentedRow<Value>({
  icon,
  tint,
  title,
  subtitle,
  ...controlProps
}: SegmentedRowProps<Value>): ReactElement {
  return (
    <View>
      <ListRow title={title} subtitle={subtitle} leading={<IconBadge icon={icon} tint={tint} />} />
      <View style={styles.control}>
        <SegmentedControl label={title} {...controlProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
