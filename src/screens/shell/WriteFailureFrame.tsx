import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { flushWrites } from '../../store/persistence/flushWrites';
import { useStore, useStoreState } from '../../store/storeContext';
import { showToast } from '../../store/toasts';
import { spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

const WRITE_FAILURE_MESSAGE = 'Could not save — storage may be full';

/** After a failed write, shows a banner above `children` until a write succeeds. */
export function WriteFailureFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const store = useStore();
  const hasWriteFailed = useStoreState((state) => state.hasWriteFailed);
  const [isRetrying, setIsRetrying] = useState(false);
  const insets = useSafeAreaInsets();
  // The banner takes over the clearance from the status bar.
  const contentInsets = useMemo(
    () => (hasWriteFailed ? { ...insets, top: 0 } : insets),
    [hasWriteFailed, insets],
  );
  useAnnouncement(hasWriteFailed ? WRITE_FAILURE_MESSAGE : null);

  async function retryWrite(): Promise<void> {
    setIsRetrying(true);
    const isSaved = await flushWrites(store);
    setIsRetrying(false);
    showToast(store, isSaved ? 'Saved' : 'Still not saved. Free up some space, then retry.');
  }

  return (
    <View style={styles.frame}>
      {hasWriteFailed && (
        <View style={[styles.banner, { paddingTop: insets.top + spacing.sm }]}>
          <Icon icon={TriangleAlert} color="danger" />
          <Text variant="secondaryStrong" color="danger" role="alert" style={styles.message}>
            {WRITE_FAILURE_MESSAGE}
          </Text>
          <Button
            title="Retry"
            variant="secondary"
            isCompact
            isDisabled={isRetrying}
            onPress={() => void retryWrite()}
          />
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.md,
    backgroundColor: colors.dangerMuted,
  },
  message: { flex: 1 },
}));
