import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { GiftIdea } from '../../../domain/people/person';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/metrics';
import { EditableListCard } from './EditableListCard';

interface GiftIdeasCardProps {
  giftIdeas: readonly GiftIdea[];
  onAdd: () => void;
  onEdit: (giftIdea: GiftIdea) => void;
}

/** Lists the newest idea first, so that an added one is visible while the card is collapsed. */
export function GiftIdeasCard({ giftIdeas, onAdd, onEdit }: GiftIdeasCardProps): ReactElement {
  return (
    <EditableListCard
      section="giftIdeas"
      items={[...giftIdeas].reverse()}
      addLabel="Add gift idea"
      onAdd={onAdd}
      renderItem={(giftIdea) => (
        <Touchable
          key={giftIdea.id}
          label={giftIdea.title}
          accessibilityHint="Edits the idea or marks it as given"
          onPress={() => onEdit(giftIdea)}
          style={styles.row}
        >
          <Text>{giftIdea.title}</Text>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
