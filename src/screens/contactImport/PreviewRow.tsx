import { memo, type ReactElement } from 'react';

import { Avatar } from '../../components/Avatar';
import { ChoiceRow } from '../../components/lists/ChoiceRow';
import { AVATAR_DIVIDER_INSET, ListGroupItem } from '../../components/lists/ListGroupItem';
import { useLocale } from '../../components/localeContext';
import { Text } from '../../components/Text';
import { hasNewDetails } from '../../domain/contactMatching/hasNewDetails';
import type { ImportEntry } from '../../domain/contactMatching/importEntry';
import type { AppData } from '../../domain/data/appData';
import { joinWithCommas } from '../../domain/formatting/joinLabels';
import { useAppData } from '../../store/storeContext';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { formatIdentityDetails } from '../duplicates/formatIdentityDetails';

interface PreviewRowProps {
  entry: ImportEntry;
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  onToggle: (entryId: string) => void;
}

export const PreviewRow = memo(function PreviewRow(props: PreviewRowProps): ReactElement {
  const { entry, isFirst, isLast, isSelected, onToggle } = props;
  const [card] = entry.cards;
  const hasAvatar = !useIsNarrowLayout();
  const details = formatIdentityDetails(card, useLocale());
  const status = describeStatus(entry, useAppData());
  const avatarPerson = entry.match?.person ?? { id: card.name, name: card.name, photoUri: null };

  return (
    <ListGroupItem
      isFirst={isFirst}
      isLast={isLast}
      dividerInset={hasAvatar ? AVATAR_DIVIDER_INSET : undefined}
    >
      <ChoiceRow
        role="checkbox"
        isSelected={isSelected}
        title={card.name}
        subtitle={details}
        label={joinWithCommas(card.name, details, status)}
        leading={hasAvatar && <Avatar person={avatarPerson} />}
        onPress={() => onToggle(entry.id)}
      >
        {status ? (
          <Text variant="secondary" color={entry.possibleMatch ? 'warning' : 'success'}>
            {status}
          </Text>
        ) : null}
      </ChoiceRow>
    </ListGroupItem>
  );
});

function describeStatus(entry: ImportEntry, data: AppData): string | null {
  const { cards, match, possibleMatch } = entry;
  if (match) {
    const { person } = match;
    const alias = person.name === cards[0].name ? '' : ` as ${person.name}`;
    const effect = hasNewDetails(entry, person, data) ? 'adds details' : 'nothing new';
    return `In Keeper${alias} · ${effect}`;
  }
  if (possibleMatch) {
    const { key, person } = possibleMatch;
    if (key === 'name') return 'New · same name in Keeper';
    return `New · same ${key === 'email' ? 'email' : 'number'} as ${person.name}`;
  }
  return cards.length > 1 ? `Listed ${cards.length} times, added once` : null;
}
