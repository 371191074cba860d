import CopyCheck from 'lucide-react-native/icons/copy-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/metrics';

const ASSURANCES = [
  { icon: ListChecks, text: 'You choose who comes in, and can undo it.' },
  { icon: CopyCheck, text: 'No one is added twice, and your edits stay.' },
  { icon: Lock, text: 'Contacts are only read, and stay on this phone.' },
];

export function ImportAssurances(): ReactElement {
  return (
    <View style={styles.list}>
      {ASSURANCES.map(({ icon, text }) => (
        <View key={text} style={styles.row}>
          <Icon icon={icon} size={18} color="textSecondary" />
          <Text variant="secondary" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
