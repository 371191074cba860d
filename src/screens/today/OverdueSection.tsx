import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import Animated from 'react-native-reanimated';

import { Button } from '../../components/Button';
import { Section } from '../../components/layout/Section';
import { Notice } from '../../components/Notice';
import { formatPersonCount } from '../../domain/formatting/formatCount';
import type { ContactLists } from '../../domain/today/buildContactLists';
import { describeEmptyOverdueList } from '../../domain/today/describeEmptyOverdueList';
import { AnimatedRowGroup } from './AnimatedRowGroup';
import { LAYOUT_TRANSITION } from './layoutTransition';
import { OverdueRow } from './OverdueRow';
import { SnoozeSheet } from './SnoozeSheet';
import { useSnoozeControls } from './useSnoozeControls';

export function OverdueSection({ lists }: { lists: ContactLists }): ReactElement {
  const navigation = useNavigation();
  const { count, firstItems } = lists.overduePeople;
  const { isSnoozeMode, toggleAction, selectedPerson, selectPerson } = useSnoozeControls(count);
  return (
    <Animated.View layout={LAYOUT_TRANSITION}>
      <Section title="Reach out" action={count > 0 ? toggleAction : undefined}>
        {count > 0 ? (
          <AnimatedRowGroup>
            {firstItems.map(({ person, daysUntilDue }) => (
              <OverdueRow
                key={person.id}
                person={person}
                daysUntilDue={daysUntilDue}
                isSnoozeMode={isSnoozeMode}
                onSnooze={selectPerson}
              />
            ))}
          </AnimatedRowGroup>
        ) : (
          <Notice icon={Heart} tint="green" {...describeEmptyOverdueList(lists)} />
        )}
        {count > firstItems.length && (
          <Button
            title={`See all ${formatPersonCount(count)}`}
            variant="secondary"
            onPress={() => navigation.navigate('OverduePeople')}
          />
        )}
      </Section>
      <SnoozeSheet person={selectedPerson} onClose={() => selectPerson(null)} />
    </Animated.View>
  );
}
