import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AvatarStack } from '../../components/AvatarStack';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatPersonCount } from '../../domain/formatting/formatCount';
import type { Person } from '../../domain/people/person';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';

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
  return (
    <ListRow
      title={name}
      subtitle={detail}
      label={[name, formatPersonCount(people.length), detail].filter(Boolean).join(', ')}
      leading={leading}
      trailing={
        <>
          {!isNarrow && <AvatarStack people={people} />}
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
