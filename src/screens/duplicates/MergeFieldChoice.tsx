import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { ChoiceRow } from '../../components/lists/ChoiceRow';
import { ListGroup } from '../../components/lists/ListGroup';
import { type Locale, useLocale } from '../../components/localeContext';
import { Text } from '../../components/Text';
import {
  isTextField,
  type MergeChoice,
  type MergeField,
} from '../../domain/duplicates/mergeFields';
import { formatOwnInterval } from '../../domain/formatting/formatOwnInterval';
import { joinWithCommas } from '../../domain/formatting/joinLabels';
import type { Person } from '../../domain/people/person';
import { spacing } from '../../theme/metrics';
import { formatShortBirthday } from './formatIdentityDetails';

const FIELD_LABELS: Record<MergeField, string> = {
  name: 'Name',
  nickname: 'Nickname',
  photo: 'Photo',
  birthday: 'Birthday',
  location: 'Lives in',
  timeZone: 'Time zone',
  interval: 'Keep in touch',
  status: 'Status',
  howMet: 'How we met',
  notes: 'Notes',
};

interface MergeFieldChoiceProps {
  field: MergeField;
  people: { first: Person; second: Person };
  choice: MergeChoice;
  onChange: (choice: MergeChoice) => void;
}

export function MergeFieldChoice({
  field,
  people,
  choice,
  onChange,
}: MergeFieldChoiceProps): ReactElement {
  const locale = useLocale();
  const label = FIELD_LABELS[field];
  const hasSameName = people.first.name === people.second.name;

  function renderOption(option: MergeChoice): ReactElement {
    const person = option === 'both' ? null : people[option];
    const profileTitle =
      person && !hasSameName ? `From ${person.name}` : `From the ${option} profile`;
    const title = person ? (formatValue(field, person, locale) ?? profileTitle) : 'Keep both';
    const text = person && isTextField(field) ? person[field] : null;
    return (
      <ChoiceRow
        isSelected={option === choice}
        title={title}
        subtitle={text}
        label={`${label}: ${text ?? title}`}
        leading={person && field === 'photo' && <Avatar person={person} size={56} />}
        onPress={() => onChange(option)}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <Text variant="secondaryStrong" color="textSecondary">
        {label}
      </Text>
      <ListGroup>
        {isTextField(field) && renderOption('both')}
        {renderOption('first')}
        {renderOption('second')}
      </ListGroup>
    </View>
  );
}

/** Returns `null` for a value that does not fit in a row's title. */
function formatValue(field: MergeField, person: Person, locale: Locale): string | null {
  switch (field) {
    case 'name':
    case 'nickname':
    case 'timeZone':
      return person[field];
    case 'birthday':
      return formatShortBirthday(person, locale);
    case 'location':
      return joinWithCommas(person.city, person.country);
    case 'interval':
      return formatOwnInterval(person);
    case 'status':
      if (person.isDeceased) return person.isArchived ? 'Has died, archived' : 'Has died';
      return person.isArchived ? 'Archived' : 'Not archived';
    case 'photo':
    case 'howMet':
    case 'notes':
      return null;
  }
}

const styles = StyleSheet.create({ group: { gap: 6, marginBottom: spacing.xs } });
