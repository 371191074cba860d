import Sparkles from 'lucide-react-native/icons/sparkles';
import UserSearch from 'lucide-react-native/icons/user-search';
import { type ReactElement, useCallback } from 'react';

import { LargeTitle } from '../../components/LargeTitle';
import { ProgressView } from '../../components/ProgressView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { createListSection, SectionedList } from '../../components/SectionedList';
import { StatusView } from '../../components/StatusView';
import { TopBar } from '../../components/TopBar';
import type { DuplicatePair } from '../../domain/duplicates/findDuplicates';
import { formatCount } from '../../domain/formatting/formatCount';
import type { ScreenProps } from '../routes';
import { DuplicatePairCard } from './DuplicatePairCard';
import { useDuplicatePairs } from './useDuplicatePairs';

const TITLE = 'Duplicates';

export function DuplicatesScreen({ navigation }: ScreenProps<'Duplicates'>): ReactElement {
  const { pairs, fraction } = useDuplicatePairs();
  const goBack = (): void => navigation.goBack();
  const openPair = useCallback(
    ({ first, second }: DuplicatePair) =>
      navigation.navigate('MergePeople', { personIds: [first.id, second.id] }),
    [navigation],
  );

  return (
    <Screen>
      <TopBar onBack={goBack} />
      {pairs?.length ? (
        <SectionedList
          header={
            <LargeTitle
              title={TITLE}
              subtitle={`${formatCount(pairs.length, 'pair')} to compare and merge`}
            />
          }
          sections={[
            createListSection(
              pairs,
              (pair) => <DuplicatePairCard pair={pair} onPress={openPair} />,
              { layout: 'cards' },
            ),
          ]}
        />
      ) : (
        <ScrollContent>
          <LargeTitle title={TITLE} />
          {pairs ? (
            <StatusView
              icon={Sparkles}
              tint="green"
              title="No duplicates"
              message="To merge two profiles yourself, select them both in People."
            />
          ) : (
            <ProgressView
              icon={UserSearch}
              title="Looking for duplicates"
              fraction={fraction}
              onCancel={goBack}
            />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
