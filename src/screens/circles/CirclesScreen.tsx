import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';

import { Button } from '../../components/Button';
import { BottomBar } from '../../components/layout/BottomBar';
import { LargeTitle } from '../../components/layout/LargeTitle';
import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { createListSection, SectionedList } from '../../components/lists/SectionedList';
import { Sheet } from '../../components/overlays/Sheet';
import type { Circle } from '../../domain/circles/circle';
import { groupPeopleByCircleId } from '../../domain/circles/groupPeopleByCircleId';
import { useStoreState } from '../../store/storeContext';
import type { ScreenProps } from '../routes';
import { CircleForm } from './CircleForm';
import { CircleRow } from './CircleRow';

export function CirclesScreen({ navigation }: ScreenProps<'Circles'>): ReactElement {
  const circles = useStoreState(({ data }) => data.circles);
  const people = useStoreState(({ data }) => data.people);
  const membersByCircleId = useMemo(() => groupPeopleByCircleId(people), [people]);
  const [editedCircle, setEditedCircle] = useState<Circle | 'new' | null>(null);
  const closeEditor = (): void => setEditedCircle(null);
  const renderCircle = (circle: Circle): ReactElement => (
    <CircleRow
      circle={circle}
      members={membersByCircleId.get(circle.id)}
      onPress={setEditedCircle}
    />
  );

  return (
    <Screen>
      <TopBar onBack={navigation.goBack} />
      <SectionedList
        header={
          <LargeTitle title="Circles" subtitle="Each circle can have its own contact interval." />
        }
        sections={[createListSection(circles, renderCircle)]}
      />
      <BottomBar>
        <Button title="Add circle" icon={Plus} onPress={() => setEditedCircle('new')} />
      </BottomBar>
      <Sheet
        isOpen={editedCircle !== null}
        title={editedCircle === 'new' ? 'New circle' : 'Edit circle'}
        onClose={closeEditor}
      >
        <CircleForm circle={editedCircle === 'new' ? null : editedCircle} onClose={closeEditor} />
      </Sheet>
    </Screen>
  );
}
