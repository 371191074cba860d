import { Portal } from '@gorhom/portal';
import {
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useState,
} from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { useAndroidBackButton } from '../useAndroidBackButton';
import { OverlayStackContext } from './OverlayProvider';

interface OverlayProps {
  isOpen: boolean;
  label: string;
  /** Called for the scrim, Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  /** Stays mounted during the closing animation. */
  children: ReactNode;
}

/** The layer under a sheet or a dialog. Its children render in `OverlayProvider`. */
export function Overlay({ isOpen, ...props }: OverlayProps): ReactElement | null {
  const [isMounted, setIsMounted] = useState(isOpen);
  // A new key on each opening resets the children's state, even during the closing animation.
  const [opening, setOpening] = useState({ isOpen, count: 0 });
  if (isOpen !== opening.isOpen) {
    setOpening({ isOpen, count: opening.count + (isOpen ? 1 : 0) });
    setIsMounted(true);
  }

  useEffect(() => {
    if (isOpen || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  return isMounted ? <OverlayLayer key={opening.count} isOpen={isOpen} {...props} /> : null;
}

function OverlayLayer({ isOpen, label, onRequestClose, children }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const id = useId();
  const { openIds, pushOverlay } = use(OverlayStackContext);
  const isMotionReduced = useReducedMotion();
  const isCovered = openIds.includes(id) && openIds.at(-1) !== id;
  const requestClose = useEffectEvent(onRequestClose);

  useAndroidBackButton(isOpen, onRequestClose);
  useEffect(() => {
    Keyboard.dismiss();
    if (isOpen) return pushOverlay({ id, requestClose: () => requestClose() });
  }, [isOpen, id, pushOverlay]);

  return (
    <Portal>
      <View
        // The portal host renders an array. Without a key, removing one overlay resets the next.
        key={id}
        role="dialog"
        aria-label={label}
        aria-modal={isOpen && !isCovered}
        aria-hidden={!isOpen || isCovered}
        onAccessibilityEscape={onRequestClose}
        style={[StyleSheet.absoluteFill, { pointerEvents: isOpen ? 'auto' : 'none' }]}
      >
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            {
              backgroundColor: colors.scrim,
              animationName: isOpen ? FADE_IN : FADE_OUT,
              animationDuration: isMotionReduced ? 0 : MOTION_DURATION_MS,
              animationFillMode: 'both',
            },
          ]}
        >
          <Pressable
            accessible={false}
            focusable={false}
            onPress={onRequestClose}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        {children}
      </View>
    </Portal>
  );
}

const FADE_IN = { from: { opacity: 0 }, to: { opacity: 1 } };
const FADE_OUT = { from: { opacity: 1 }, to: { opacity: 0 } };
