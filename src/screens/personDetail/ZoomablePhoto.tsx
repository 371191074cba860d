import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { spacing } from '../../theme/metrics';
import { usePhotoZoom } from './usePhotoZoom';

interface ZoomablePhotoProps {
  uri: string;
  label: string;
  onError: () => void;
}

export function ZoomablePhoto({ uri, label, onError }: ZoomablePhotoProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { gesture, zoomStyle, toggleZoom } = usePhotoZoom();
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[styles.photo, zoomStyle]}>
            <Image
              source={{ uri }}
              alt={label}
              accessibilityLabel={label}
              resizeMode="contain"
              accessibilityIgnoresInvertColors
              onError={onError}
              style={styles.photo}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.toolbar, { paddingBottom: bottom + spacing.sm }]}>
        <IconButton icon={ZoomIn} label="Zoom in or out" isOutlined onPress={() => toggleZoom()} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, width: '100%' },
  toolbar: { alignItems: 'center', paddingTop: spacing.sm },
});
