import BookHeart from 'lucide-react-native/icons/book-heart';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { StatusView } from '../../../components/StatusView';
import { getShortName } from '../../../domain/people/names';
import type { Person } from '../../../domain/people/person';
import { spacing } from '../../../theme/metrics';
import { getTintNameForId } from '../../../theme/tints';

interface EmptyTimelineProps {
  person: Person;
  onAddMoment: () => void;
}

export function EmptyTimeline({ person, onAddMoment }: EmptyTimelineProps): ReactElement {
  return (
    <View style={styles.container}>
      <StatusView
        icon={BookHeart}
        tint={getTintNameForId(person.id)}
        title="No moments yet"
        message={`A coffee, a long call, a trip. Keep the times with ${getShortName(person)} that you’d like to remember.`}
      >
        <Button title="Add the first moment" variant="secondary" onPress={onAddMoment} />
      </StatusView>
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: spacing.screen } });
