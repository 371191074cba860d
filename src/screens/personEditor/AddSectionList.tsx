import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';

import { Icon } from '../../components/Icon';
import { BADGE_DIVIDER_INSET, IconBadge } from '../../components/IconBadge';
import { Section } from '../../components/layout/Section';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { EDITOR_SECTIONS, type EditorSection } from './editorSections';

interface AddSectionListProps {
  shownSections: readonly EditorSection[];
  onAdd: (section: EditorSection) => void;
}

/** Offers the sections that the form does not show yet. */
export const AddSectionList = memo(function AddSectionList({
  shownSections,
  onAdd,
}: AddSectionListProps): ReactElement | null {
  const sections = EDITOR_SECTIONS.filter((section) => !shownSections.includes(section));
  if (sections.length === 0) return null;
  return (
    <Section title="Add more">
      <ListGroup dividerInset={BADGE_DIVIDER_INSET}>
        {sections.map((section) => (
          <ListRow
            key={section.name}
            title={section.title}
            label={`Add ${section.title.toLowerCase()}`}
            leading={<IconBadge icon={section.icon} tint={section.tint} />}
            trailing={<Icon icon={Plus} color="accent" />}
            onPress={() => onAdd(section)}
          />
        ))}
      </ListGroup>
    </Section>
  );
});
