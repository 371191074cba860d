import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, type AvatarPerson } from './Avatar';

const MAX_AVATAR_COUNT = 3;

/** Overlapping avatars of the first few `people`. */
export function AvatarStack({ people }: { people: readonly AvatarPerson[] }): ReactElement {
  return (
    <View style={styles.row}>
      {people.slice(0, MAX_AVATAR_COUNT).map((person, index) => (
        <View key={index} style={index > 0 && styles.overlapping}>
          <Avatar person={person} size={34} ringWidth={2} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  overlapping: { marginLeft: -10 },
});
