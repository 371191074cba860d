import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { ColorDot } from '../../components/ColorDot';
import { SelectionMark } from '../../components/SelectionMark';
import { Touchable } from '../../components/Touchable';
import type { Circle } from '../../domain/circles/circle';
import { joinWithCommas } from '../../domain/formatting/joinLabels';
import type { Person } from '../../domain/people/person';
import { findMatchExcerpt } from '../../domain/search/findMatchExcerpt';
import { spacing } from '../../theme/metrics';
import { ALPHABET_INDEX_WIDTH } from './AlphabetIndex';
import { HighlightedText } from './HighlightedText';

const MAX_DOT_COUNT = 4;
const NO_TERMS: readonly string[] = [];

interface PersonListRowProps {
  person: Person;
  circles: readonly Circle[];
  terms: readonly string[];
  /** `undefined` outside selection mode. */
  isSelected: boolean | undefined;
  onPress: (personId: string) => void;
  onLongPress: (personId: string) => void;
}

export const PersonListRow = memo(function PersonListRow({
  person,
  circles,
  terms,
  isSelected,
  onPress,
  onLongPress,
}: PersonListRowProps): ReactElement {
  const excerpt = terms.length > 0 ? findMatchExcerpt(person, terms) : null;
  const detail = excerpt?.text ?? person.city ?? person.country ?? '';
  const archivedPrefix = person.isArchived ? `Archived${detail && ' · '}` : '';
  const prefix = archivedPrefix + (excerpt?.label ? `${excerpt.label}: ` : '');
  const personCircles = circles.filter(({ id }) => person.circleIds.includes(id));
  const label = joinWithCommas(
    person.name,
    prefix + detail,
    ...personCircles.map(({ name }) => name),
  );

  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      feedback="highlight"
      onPress={() => onPress(person.id)}
      onLongPress={() => onLongPress(person.id)}
      style={styles.row}
    >
      {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
      <Avatar person={person} />
      <View style={styles.text}>
        <HighlightedText variant="bodyStrong" text={person.name} terms={terms} />
        {prefix + detail !== '' && (
          <HighlightedText
            variant="secondary"
            numberOfLines={2}
            prefix={prefix}
            text={detail}
            terms={excerpt ? terms : NO_TERMS}
          />
        )}
      </View>
      <View style={styles.dots}>
        {personCircles.slice(0, MAX_DOT_COUNT).map(({ color }, index) => (
          <ColorDot key={index} color={color} />
        ))}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.screen,
    paddingRight: ALPHABET_INDEX_WIDTH + spacing.sm,
  },
  text: { flex: 1, gap: 1 },
  dots: { flexDirection: 'row', gap: spacing.xs },
});
