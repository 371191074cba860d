import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { StatusView } from '../../components/StatusView';
import type { ContactLists } from '../../domain/today/buildContactLists';
import { describeEmptyOverdueList } from '../../domain/today/describeEmptyOverdueList';

/** Fills Today when there are people but every section is empty. */
export function NothingDueView({ lists }: { lists: ContactLists }): ReactElement {
  const navigation = useNavigation();
  return (
    <StatusView icon={Heart} tint="green" {...describeEmptyOverdueList(lists)}>
      {lists.hasContactReminders ? (
        <Button
          title="Add someone"
          variant="secondary"
          icon={Plus}
          onPress={() => navigation.navigate('PersonEditor', {})}
        />
      ) : (
        <Button
          title="Choose people"
          onPress={() => navigation.navigate('Tabs', { screen: 'People' })}
        />
      )}
    </StatusView>
  );
}
