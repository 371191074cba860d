import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { IconBadge } from '../../../components/IconBadge';
import { ActionSheet } from '../../../components/overlays/ActionSheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Person } from '../../../domain/people/person';
import { radii, spacing } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/theme';
import { DETAIL_SECTIONS, type DetailSection, listEmptySections } from './detailSections';

const TITLE = 'Add more details';
const EXAMPLE_COUNT = 3;

interface AddDetailsRowProps {
  person: Person;
  onAdd: (section: DetailSection) => void;
}

/** One row in place of every empty card. */
export function AddDetailsRow({ person, onAdd }: AddDetailsRowProps): ReactElement | null {
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const actions = listEmptySections(person).map((section) => ({
    ...DETAIL_SECTIONS[section],
    onPress: () => onAdd(section),
  }));
  if (actions.length === 0) return null;

  const examples = actions
    .slice(0, EXAMPLE_COUNT)
    .map(({ title }, index) => (index === 0 ? title : title.toLowerCase()))
    .join(', ');
  return (
    <>
      <Touchable
        label={TITLE}
        feedback="highlight"
        onPress={() => setIsMenuOpen(true)}
        style={styles.row}
      >
        <IconBadge icon={Plus} tint="orange" />
        <View style={styles.text}>
          <Text variant="bodyStrong">{TITLE}</Text>
          <Text variant="secondary">
            {actions.length > EXAMPLE_COUNT ? `${examples}…` : examples}
          </Text>
        </View>
      </Touchable>
      <ActionSheet
        isOpen={isMenuOpen}
        title={TITLE}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  text: { flex: 1 },
}));
