import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar } from '../../../components/Avatar';
import { TOP_BAR_HEIGHT } from '../../../components/layout/TopBar';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Person } from '../../../domain/people/person';
import { spacing } from '../../../theme/metrics';
import { getTintNameForId } from '../../../theme/tints';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { ContactActions } from './ContactActions';
import { HeaderGradient } from './HeaderGradient';
import { LocationSummary } from './LocationSummary';
import { ProfileTags } from './ProfileTags';

const AVATAR_SIZE = 100;
const LONG_NAME_LENGTH = 40;

interface ProfileHeaderProps {
  person: Person;
  scrollOffset: SharedValue<number>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Starts at the top of the window, under the transparent `ProfileTopBar`. */
export function ProfileHeader({
  person,
  scrollOffset,
  onLayout,
}: ProfileHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  // With large text the top bar's buttons would touch the avatar.
  const avatarOffset = useIsLargeText() ? TOP_BAR_HEIGHT : spacing.xxl;
  const collapsedScale = useReducedMotion() ? 1 : 0.5;
  const avatarStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(scrollOffset.get(), [0, AVATAR_SIZE], [1, collapsedScale], 'clamp') },
    ],
  }));
  const personId = person.id;
  const avatar = <Avatar person={person} size={AVATAR_SIZE} ringWidth={4} />;

  return (
    <View onLayout={onLayout} style={[styles.header, { paddingTop: top + avatarOffset }]}>
      <HeaderGradient tint={getTintNameForId(personId)} />
      <View style={styles.identity}>
        <Animated.View style={[styles.avatar, avatarStyle]}>
          {person.photoUri === null ? (
            avatar
          ) : (
            <Touchable
              label="View photo"
              onPress={() => navigation.navigate('PhotoViewer', { personId })}
            >
              {avatar}
            </Touchable>
          )}
        </Animated.View>
        <Text
          variant={person.name.length > LONG_NAME_LENGTH ? 'heading' : 'title'}
          role="heading"
          isCentered
          style={styles.name}
        >
          {person.name}
        </Text>
        {person.nickname !== null && (
          <Text color="textSecondary" isCentered style={styles.name}>
            “{person.nickname}”
          </Text>
        )}
        <LocationSummary
          person={person}
          onPress={() => navigation.navigate('PersonEditor', { personId, section: 'location' })}
        />
        <ProfileTags person={person} />
      </View>
      {!person.isDeceased && <ContactActions person={person} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.screen, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  identity: { alignItems: 'center', gap: 2 },
  avatar: { marginBottom: spacing.sm, transformOrigin: 'bottom' },
  name: { alignSelf: 'stretch' },
});
