import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChipGroup } from '../../../components/ChipGroup';
import { Tag } from '../../../components/Tag';
import type { Person } from '../../../domain/people/person';
import { useStoreState } from '../../../store/storeContext';
import { spacing } from '../../../theme/metrics';
import { getTintNameForColor } from '../../../theme/tints';

/** The person's circles, after any status that sets them apart. */
export function ProfileTags({ person }: { person: Person }): ReactElement | null {
  const allCircles = useStoreState(({ data }) => data.circles);
  const circles = allCircles.filter(({ id }) => person.circleIds.includes(id));
  if (circles.length === 0 && !person.isArchived && !person.isDeceased) return null;

  return (
    <ChipGroup style={styles.tags}>
      {person.isDeceased && <Tag title="In memory" />}
      {person.isArchived && <Tag title="Archived" />}
      {circles.map(({ id, name, color }) => (
        <Tag key={id} title={name} tint={getTintNameForColor(color)} />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  tags: { alignSelf: 'stretch', justifyContent: 'center', gap: 6, marginTop: spacing.sm },
});
