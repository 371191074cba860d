import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { GiftIdea } from '../../../domain/people/person';
import { EditableListCard } from './EditableListCard';
import { useCardRowStyles } from './useCardRowStyles';

interface GiftIdeasCardProps {
  giftIdeas: readonly GiftIdea[];
  onAdd: () => void;
  onEdit: (giftIdea: GiftIdea) => void;
}

/** Lists the newest idea first, so that an added one is visible while the card is collapsed. */
export function GiftIdeasCard({ giftIdeas, onAdd, onEdit }: GiftIdeasCardProps): ReactElement {
  const rowStyles = useCardRowStyles();
  return (
    <EditableListCard
      section="giftIdeas"
      items={[...giftIdeas].reverse()}
      addLabel="Add gift idea"
      onAdd={onAdd}
      renderItem={(giftIdea, index) => (
        <Touchable
          key={giftIdea.id}
          label={giftIdea.title}
          accessibilityHint="Edits the idea or marks it as given"
          onPress={() => onEdit(giftIdea)}
          style={[rowStyles.row, index > 0 && rowStyles.divider]}
        >
          <Text style={styles.title}>{giftIdea.title}</Text>
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
