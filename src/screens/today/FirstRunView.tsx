import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/metrics';
import { ORBIT_SIZE, OrbitIllustration } from './OrbitIllustration';

/** The height of everything else on the screen at the default text size, system bars included. */
const RESERVED_HEIGHT = 570;
const MIN_ILLUSTRATION_SIZE = 110;

export function FirstRunView(): ReactElement {
  const navigation = useNavigation();
  const { height, fontScale } = useWindowDimensions();
  const illustrationSize = Math.min(ORBIT_SIZE, height - RESERVED_HEIGHT * fontScale);
  return (
    <View style={styles.container}>
      <View style={styles.introduction}>
        {illustrationSize >= MIN_ILLUSTRATION_SIZE && <OrbitIllustration size={illustrationSize} />}
        <Text variant="title" role="heading" isCentered style={styles.title}>
          {'Stay close to\nyour people'}
        </Text>
        <Text color="textSecondary" isCentered style={styles.message}>
          Birthdays, shared moments and the little details, all in one place.
        </Text>
      </View>
      <Button
        title="Add your first person"
        icon={Plus}
        onPress={() => navigation.navigate('PersonEditor', {})}
      />
      <Button
        title="Import contacts"
        variant="secondary"
        onPress={() => navigation.navigate('ContactImport')}
      />
      <Button
        title="Restore a backup"
        variant="plain"
        isCompact
        onPress={() => navigation.navigate('BackupImport')}
      />
      <View style={styles.privacyNote}>
        <Icon icon={Lock} size={14} color="textSecondary" />
        <Text variant="secondary" style={styles.privacyText}>
          Everything stays on this phone
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 10 },
  introduction: { alignItems: 'center', marginBottom: spacing.md },
  title: { marginTop: spacing.xl },
  message: { maxWidth: 300, marginTop: spacing.sm },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  privacyText: { flexShrink: 1 },
});
