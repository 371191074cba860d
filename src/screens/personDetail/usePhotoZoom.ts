import { useWindowDimensions, type ViewStyle } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const TOGGLED_SCALE = 2.5;
const MAX_SCALE = 4;

interface PhotoZoom {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  zoomStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** The alternative to the gestures. */
  toggleZoom(): void;
}

/** A pinch or a double tap zooms, and a drag pans. */
export function usePhotoZoom(): PhotoZoom {
  const { width } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Limits an offset to the length by which the scaled photo overflows each side. */
  const clampOffset = (offset: number): number => {
    'worklet';
    const maxOffset = (width * (scale.get() - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  };
  const toggleZoom = (): void => {
    'worklet';
    scale.set(withTiming(scale.get() > 1 ? 1 : TOGGLED_SCALE));
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
  });
  const pan = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get()) + changeX);
      offsetY.set(clampOffset(offsetY.get()) + changeY);
    },
  });
  const doubleTap = useTapGesture({ numberOfTaps: 2, onActivate: toggleZoom });
  const zoomStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get()) },
      { translateY: clampOffset(offsetY.get()) },
      { scale: scale.get() },
    ],
  }));

  return { gesture: useSimultaneousGestures(pinch, pan, doubleTap), zoomStyle, toggleZoom };
}
