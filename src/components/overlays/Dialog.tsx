import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { Text } from '../Text';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';

export interface DialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  onClose: () => void;
  /** Fields and buttons. As in `Sheet`, keep the state of a text field in a child component. */
  children: ReactNode;
}

export function Dialog({ isOpen, title, message, onClose, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay isOpen={isOpen} label={title} onRequestClose={onClose}>
      {isOpen && (
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <View style={[styles.dialog, { marginTop: top, marginBottom: bottom }]}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <OverlayTitle title={title} />
              {message ? <Text color="textSecondary">{message}</Text> : null}
              <View style={styles.actions}>{children}</View>
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      )}
    </Overlay>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
