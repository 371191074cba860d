import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { ListRow, type ListRowProps } from '../../components/lists/ListRow';
import { joinWithCommas } from '../../domain/formatting/joinLabels';
import type { Person } from '../../domain/people/person';
import { spacing } from '../../theme/metrics';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { usePersonLocalTime } from '../timeZones/usePersonLocalTime';
import { IconLine } from './IconLine';
import { LocalTimeCaption } from './LocalTimeCaption';

interface PersonTaskRowProps extends Pick<
  ListRowProps,
  'subtitleColor' | 'action' | 'onLongPress'
> {
  person: Person;
  subtitle: string;
  /** Keeps the row at two lines. It needs an `action` that is as wide as the local time. */
  isTimeUnderAction?: boolean;
}

/** A row for someone to contact now. It shows their local time and opens their profile. */
export function PersonTaskRow({
  person,
  action,
  isTimeUnderAction = false,
  ...rowProps
}: PersonTaskRowProps): ReactElement {
  const navigation = useNavigation();
  const localTime = usePersonLocalTime(person);
  const isNarrow = useIsNarrowLayout();
  const label = joinWithCommas(
    person.name,
    rowProps.subtitle,
    localTime && `${localTime.timeText} in ${localTime.locationName}`,
    localTime?.isNight && 'night there',
  );
  const hasActionColumn = localTime !== null && isTimeUnderAction && !isNarrow;
  return (
    <ListRow
      {...rowProps}
      title={person.name}
      label={label}
      leading={<Avatar person={person} />}
      action={
        hasActionColumn ? (
          <View style={styles.actionColumn}>
            {action}
            <LocalTimeCaption localTime={localTime} />
          </View>
        ) : (
          action
        )
      }
      onPress={() => navigation.navigate('PersonDetail', { personId: person.id })}
    >
      {localTime && !hasActionColumn && (
        <IconLine icon={localTime.isNight ? Moon : Clock} text={`${localTime.timeText} there`} />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  actionColumn: { alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: spacing.sm },
});
