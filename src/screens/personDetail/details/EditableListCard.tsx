import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CardLabel } from '../../../components/CardLabel';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../theme/metrics';
import { DETAIL_SECTIONS, type DetailSection } from './detailSections';

const COLLAPSED_ROW_COUNT = 3;

interface EditableListCardProps<Item> {
  section: DetailSection;
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  addLabel: string;
  onAdd: () => void;
  /** Shown after the rows. */
  children?: ReactNode;
}

/** A card whose rows are controls. It shows the first few until the user asks for all. */
export function EditableListCard<Item>({
  section,
  items,
  renderItem,
  addLabel,
  onAdd,
  children,
}: EditableListCardProps<Item>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { title, icon } = DETAIL_SECTIONS[section];
  const toggleTitle = isExpanded ? 'Show fewer' : `Show all ${items.length}`;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.label}>
          <CardLabel icon={icon} title={title} />
        </View>
        <IconButton icon={Plus} label={addLabel} color="accent" onPress={onAdd} />
      </View>
      {(isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT)).map(renderItem)}
      {items.length > COLLAPSED_ROW_COUNT && (
        <Button
          title={toggleTitle}
          label={`${toggleTitle} ${title.toLowerCase()}`}
          variant="plain"
          isCompact
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, paddingTop: 1, paddingBottom: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -14,
    marginBottom: -spacing.sm,
  },
  label: { flex: 1, paddingVertical: 14 },
  toggle: { alignSelf: 'flex-start', marginLeft: -spacing.sm, marginBottom: spacing.xs },
});
