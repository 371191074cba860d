import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ColorDot } from '../../../components/ColorDot';
import { ListRow } from '../../../components/lists/ListRow';
import { SheetRows } from '../../../components/overlays/SheetRows';
import type { Circle } from '../../../domain/circles/circle';
import { setCircleMembership } from '../../../store/actions/bulkEdits';
import { useAppData, useStore } from '../../../store/storeContext';
import { spacing } from '../../../theme/metrics';
import type { BulkEditProps } from './bulkEditProps';

export function BulkCircleChoices({ personIds, onDone }: BulkEditProps): ReactElement {
  const store = useStore();
  const { people, circles } = useAppData();

  function renderButton(circle: Circle, isAdding: boolean): ReactElement {
    return (
      <Button
        title={isAdding ? 'Add' : 'Remove'}
        label={`${isAdding ? 'Add to' : 'Remove from'} ${circle.name}`}
        variant={isAdding ? 'tonal' : 'secondary'}
        isCompact
        onPress={() => {
          setCircleMembership(store, personIds, circle, isAdding);
          onDone();
        }}
      />
    );
  }

  return (
    <SheetRows>
      {circles.map((circle) => {
        const memberCount = personIds.filter((id) =>
          people.get(id)?.circleIds.includes(circle.id),
        ).length;
        return (
          <ListRow
            key={circle.id}
            title={circle.name}
            subtitle={memberCount > 0 ? `${memberCount} of ${personIds.length} already` : null}
            leading={<ColorDot color={circle.color} size={12} />}
            action={
              <View style={styles.buttons}>
                {memberCount > 0 && renderButton(circle, false)}
                {memberCount < personIds.length && renderButton(circle, true)}
              </View>
            }
          />
        );
      })}
    </SheetRows>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
