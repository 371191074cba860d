import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../components/Button';
import { TopBar } from '../../../components/layout/TopBar';
import { Text } from '../../../components/Text';
import { getShortName } from '../../../domain/people/names';
import type { Person } from '../../../domain/people/person';
import { spacing } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/theme';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';
import { ProfileMenu } from './ProfileMenu';

/** The scroll offsets between which the header's avatar, and then its name, pass under the bar. */
const BACKGROUND_FADE_RANGE = [24, 84];
const TITLE_FADE_RANGE = [96, 124];

interface ProfileTopBarProps {
  person: Person;
  scrollOffset: SharedValue<number>;
  /** Pinned under the bar. */
  children?: ReactNode;
}

/** Overlays the list: transparent over the header, then opaque with the person's name. */
export function ProfileTopBar({
  person,
  scrollOffset,
  children,
}: ProfileTopBarProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const isNarrow = useIsNarrowLayout();
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), BACKGROUND_FADE_RANGE, [0, 1], 'clamp'),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), TITLE_FADE_RANGE, [0, 1], 'clamp'),
  }));

  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, backgroundStyle]} />
      <TopBar
        onBack={navigation.goBack}
        title={
          <Animated.View aria-hidden style={[styles.title, titleStyle]}>
            <Text variant="bodyStrong" isCentered numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {isNarrow ? getShortName(person) : person.name}
            </Text>
          </Animated.View>
        }
      >
        <View style={styles.actions}>
          <Button
            title="Edit"
            variant="plain"
            onPress={() => navigation.navigate('PersonEditor', { personId: person.id })}
          />
          <ProfileMenu person={person} />
        </View>
      </TopBar>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  background: { backgroundColor: colors.background },
  // Offsets the wider trailing side of the bar, so that the name is centered in the window.
  title: { paddingLeft: spacing.lg },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
}));
