import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { useLocale } from '../../components/localeContext';
import { Text } from '../../components/Text';
import { getMoments } from '../../domain/data/appData';
import { formatCount } from '../../domain/formatting/formatCount';
import { joinLabels } from '../../domain/formatting/joinLabels';
import type { Person } from '../../domain/people/person';
import { useStoreState } from '../../store/storeContext';
import { spacing } from '../../theme/metrics';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { formatIdentityDetails } from './formatIdentityDetails';

export function PersonSummary({ person }: { person: Person }): ReactElement {
  const momentCount = useStoreState(({ data }) => getMoments(data, person.id).length);
  const hasAvatar = !useIsNarrowLayout();
  const details = joinLabels(
    formatIdentityDetails(person, useLocale()),
    momentCount > 0 && formatCount(momentCount, 'moment'),
  );
  return (
    <View style={styles.row}>
      {hasAvatar && <Avatar person={person} />}
      <View style={styles.text}>
        <Text variant="bodyStrong">{person.name}</Text>
        {details !== '' && <Text variant="secondary">{details}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
