import Cake from 'lucide-react-native/icons/cake';
import Gift from 'lucide-react-native/icons/gift';
import Heart from 'lucide-react-native/icons/heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { radii } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

/** Lengths are in points at this size, and scale with the `size` prop. */
export const ORBIT_SIZE = 248;
const OUTER_RADIUS = 120;
const INNER_RADIUS = 78;
const CENTER_DIAMETER = 76;
const BADGE_GAP = 4;

/** `angle` is in degrees, clockwise from three o'clock. */
const BADGES = [
  { icon: Cake, tint: 'yellow', radius: 114, angle: 220, diameter: 52 },
  { icon: MapPin, tint: 'teal', radius: 114, angle: 338, diameter: 48 },
  { icon: Gift, tint: 'purple', radius: 114, angle: 62, diameter: 46 },
  { icon: MessageCircle, tint: 'green', radius: 82, angle: 147, diameter: 44 },
] as const;

export function OrbitIllustration({ size }: { size: number }): ReactElement {
  const styles = useStyles();
  const scale = size / ORBIT_SIZE;
  const getSquare = (length: number): ViewStyle => ({
    width: length * scale,
    height: length * scale,
  });
  return (
    <View aria-hidden style={[styles.container, getSquare(ORBIT_SIZE)]}>
      <View style={[styles.ring, getSquare(2 * OUTER_RADIUS)]} />
      <View style={[styles.ring, getSquare(2 * INNER_RADIUS)]} />
      <View style={[styles.center, getSquare(CENTER_DIAMETER)]}>
        <Icon icon={Heart} size={34 * scale} color="onAccent" />
      </View>
      {BADGES.map(({ icon, tint, radius, angle, diameter }) => {
        const radians = (angle * Math.PI) / 180;
        const transform = [
          { translateX: Math.cos(radians) * radius * scale },
          { translateY: Math.sin(radians) * radius * scale },
        ];
        return (
          <View key={tint} style={[styles.badge, { transform }]}>
            <IconBadge icon={icon} tint={tint} size={diameter * scale} />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  center: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  badge: {
    position: 'absolute',
    padding: BADGE_GAP,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
}));
