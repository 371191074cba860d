import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AvatarStack } from '../../components/AvatarStack';
import { ListRow } from '../../components/lists/ListRow';
import { Text } from '../../components/Text';
import { formatPersonCount } from '../../domain/formatting/formatCount';
import { joinWithCommas } from '../../domain/formatting/joinLabels';
import type { Person } from '../../domain/people/person';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';

/** From this length, a name needs the width of the third avatar to stay on one line. */
const LONG_NAME_LENGTH = 13;
/** From this length, a name wraps anyway, and gets the width of every avatar. */
const WRAPPING_NAME_LENGTH = 24;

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
  const isLargeText = useIsLargeText();
  const personCountText = formatPersonCount(people.length);
  return (
    <ListRow
      title={name}
      subtitle={detail}
      label={joinWithCommas(name, personCountText, detail)}
      leading={leading}
      trailing={
        !isLargeText && (
          <>
            {!isNarrow && <AvatarStack people={people.slice(0, getAvatarCount(name))} />}
            <Text variant="bodyStrong" style={styles.count}>
              {people.length}
            </Text>
          </>
        )
      }
      hasChevron={!isLargeText}
      onPress={onPress}
    >
      {isLargeText && <Text variant="secondary">{personCountText}</Text>}
    </ListRow>
  );
}

function getAvatarCount(name: string): number {
  if (name.length >= WRAPPING_NAME_LENGTH) return 0;
  return name.length >= LONG_NAME_LENGTH ? 2 : 3;
}

const styles = StyleSheet.create({
  count: { minWidth: 18, marginHorizontal: -4, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
