import BottomSheet from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS, radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { IconButton } from '../IconButton';
import { OverlayTitle } from './OverlayTitle';
import { SheetScrollView } from './SheetScrollView';

const TALL_SNAP_POINTS = ['88%'];
const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

interface SheetPanelProps {
  isOpen: boolean;
  title: string;
  isTall: boolean;
  canSwipeToClose: boolean;
  onRequestClose: () => void;
  children: ReactNode;
}

/** The sliding surface of `Sheet`. */
export function SheetPanel(props: SheetPanelProps): ReactElement {
  const { isOpen, isTall, canSwipeToClose, onRequestClose } = props;
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  // The caller may drop its data on closing, so the closing animation shows the last open content.
  const [shownProps, setShownProps] = useState(props);
  if (isOpen && shownProps !== props) setShownProps(props);

  useEffect(() => {
    if (!isOpen) sheetRef.current?.close();
  }, [isOpen]);

  const content = (
    <>
      <View style={styles.header}>
        <OverlayTitle title={shownProps.title} style={styles.title} />
        <IconButton icon={X} label="Close" color="textSecondary" onPress={onRequestClose} />
      </View>
      {shownProps.children}
    </>
  );

  return (
    <BottomSheet
      ref={sheetRef}
      // When accessible, the library groups the whole sheet into one VoiceOver element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={top + spacing.sm}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      animationConfigs={ANIMATION_CONFIG}
      enablePanDownToClose={canSwipeToClose}
      onClose={isOpen ? onRequestClose : undefined}
      keyboardBehavior="interactive"
      keyboardBlurBehavior="restore"
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      {isTall ? (
        <View style={[styles.content, styles.tallContent]}>{content}</View>
      ) : (
        <SheetScrollView contentStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}>
          {content}
        </SheetScrollView>
      )}
    </BottomSheet>
  );
}

function SheetBackground(): ReactElement {
  return <View style={useStyles().background} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
  tallContent: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    marginBottom: -4,
  },
  title: { flex: 1 },
}));
