import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { spacing } from '../../../theme/metrics';

export type ProfileTab = 'details' | 'timeline';

const TAB_OPTIONS = [
  { value: 'details', title: 'Details' },
  { value: 'timeline', title: 'Timeline' },
] as const;

interface ProfileTabsProps {
  tab: ProfileTab;
  onChangeTab: (tab: ProfileTab) => void;
  onAddMoment: () => void;
}

export function ProfileTabs({ tab, onChangeTab, onAddMoment }: ProfileTabsProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.tabs}>
        <SegmentedControl
          label="Profile"
          role="tab"
          options={TAB_OPTIONS}
          value={tab}
          onChange={onChangeTab}
        />
      </View>
      <Button
        title="Moment"
        label="Add moment"
        icon={Plus}
        variant="tonal"
        isCompact
        onPress={onAddMoment}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  // The tabs take nearly all free width. The button grows only when it wraps to its own line.
  tabs: { flexGrow: 100, maxWidth: '100%' },
  button: { flexGrow: 1 },
});
