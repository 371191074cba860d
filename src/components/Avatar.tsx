import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';

import { getInitials } from '../domain/people/names';
import type { Person } from '../domain/people/person';
import { useTheme } from '../theme/theme';
import { getTintNameForId } from '../theme/tints';
import { fonts } from '../theme/typography';
import { usePhotoUri } from './photoUriContext';

/** Below this size there is room for one initial only. */
const MIN_TWO_INITIALS_SIZE = 36;

export type AvatarPerson = Pick<Person, 'id' | 'name' | 'photoUri'>;

interface AvatarProps {
  person: AvatarPerson;
  size?: number;
  /** The width of a surface-colored ring, which lies inside `size`. */
  ringWidth?: number;
}

/** Shows the photo, or tinted initials when there is none or its file is missing. */
export function Avatar({ person, size = 44, ringWidth = 0 }: AvatarProps): ReactElement {
  const { colors, tints } = useTheme();
  const uri = usePhotoUri(person.photoUri);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const tint = tints[getTintNameForId(person.id)];
  const initials = getInitials(person.name);
  const innerSize = size - 2 * ringWidth;
  const innerShape = { width: innerSize, height: innerSize, borderRadius: innerSize / 2 };
  const ringStyle = { padding: ringWidth, borderRadius: size / 2, backgroundColor: colors.surface };

  return (
    <View aria-hidden style={ringWidth > 0 && ringStyle}>
      <View style={[styles.circle, innerShape, { backgroundColor: tint.background }]}>
        {uri !== null && uri !== failedUri ? (
          <Image
            source={{ uri }}
            resizeMethod="resize"
            accessibilityIgnoresInvertColors
            onError={() => setFailedUri(uri)}
            style={innerShape}
          />
        ) : (
          <Text
            allowFontScaling={false}
            style={[styles.initials, { color: tint.foreground, fontSize: innerSize * 0.38 }]}
          >
            {size < MIN_TWO_INITIALS_SIZE ? Array.from(initials)[0] : initials}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initials: { fontFamily: fonts.serif, includeFontPadding: false },
});
