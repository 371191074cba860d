import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AvatarStack } from '../../components/AvatarStack';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatPersonCount } from '../../domain/formatting/formatCount';
import type { Person } from '../../domain/people/person';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';

/** From this length, a name needs the width of the third avatar to stay on one line. */
const LONG_NAME_LENGTH = 13;

interface LocationRowProps {
  name: string;
  detail: string;
  leading: ReactNode;
  people: readonly Person[];
  onPress: () => void;
}

/** A country or a city, with the faces and the number of the people who live there. */
export function LocationRow({
  name,
  detail,
  leading,
  people,
  onPress,
}: LocationRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const isLongName = name.length >= LONG_NAME_LENGTH;
  return (
    <ListRow
      title={name}
      subtitle={detail}
      label={[name, formatPersonCount(people.length), detail].filter(Boolean).join(', ')}
      leading={leading}
      trailing={
        <>
          {!isNarrow && <AvatarStack people={isLongName ? people.slice(0, 2) : people} />}
          <Text variant="bodyStrong" style={styles.count}>
            {people.length}
          </Text>
        </>
      }
      hasChevron
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  count: { minWidth: 18, marginHorizontal: -4, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
