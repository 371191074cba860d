import Sparkles from 'lucide-react-native/icons/sparkles';
import UserSearch from 'lucide-react-native/icons/user-search';
import { type ReactElement, useCallback } from 'react';

import { LargeTitle } from '../../components/layout/LargeTitle';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TopBar } from '../../components/layout/TopBar';
import { createListSection, SectionedList } from '../../components/lists/SectionedList';
import { StatusView } from '../../components/StatusView';
import { ProgressStep } from '../../components/tasks/ProgressStep';
import type { DuplicatePair } from '../../domain/duplicates/findDuplicates';
import { formatCount } from '../../domain/formatting/formatCount';
import type { ScreenProps } from '../routes';
import { DuplicatePairCard } from './DuplicatePairCard';
import { useDuplicatePairs } from './useDuplicatePairs';

const TITLE = 'Duplicates';

export function DuplicatesScreen({ navigation }: ScreenProps<'Duplicates'>): ReactElement {
  const { pairs, fraction } = useDuplicatePairs();
  const openPair = useCallback(
    ({ first, second }: DuplicatePair) =>
      navigation.navigate('MergePeople', { personIds: [first.id, second.id] }),
    [navigation],
  );

  function renderBody(): ReactElement {
    if (pairs === null) {
      return (
        <ProgressStep
          header={<LargeTitle title={TITLE} />}
          icon={UserSearch}
          title="Looking for duplicates"
          fraction={fraction}
          onCancel={navigation.goBack}
        />
      );
    }
    if (pairs.length === 0) {
      return (
        <ScrollContent>
          <LargeTitle title={TITLE} />
          <StatusView
            icon={Sparkles}
            tint="green"
            title="No duplicates"
            message="To merge two profiles yourself, select them both in People."
          />
        </ScrollContent>
      );
    }
    const subtitle = `${formatCount(pairs.length, 'pair')} to compare and merge`;
    const renderPair = (pair: DuplicatePair): ReactElement => (
      <DuplicatePairCard pair={pair} onPress={openPair} />
    );
    return (
      <SectionedList
        header={<LargeTitle title={TITLE} subtitle={subtitle} />}
        sections={[createListSection(pairs, renderPair, { layout: 'cards' })]}
      />
    );
  }

  return (
    <Screen>
      <TopBar onBack={navigation.goBack} />
      {renderBody()}
    </Screen>
  );
}
