import { useNavigation } from '@react-navigation/native';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flower from 'lucide-react-native/icons/flower-2';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { IconButton } from '../../../components/IconButton';
import { ActionSheet, type SheetAction } from '../../../components/overlays/ActionSheet';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { getContactStatus } from '../../../domain/contact/contactStatus';
import { getShortName } from '../../../domain/people/names';
import type { Person } from '../../../domain/people/person';
import { deletePeople, setPeopleArchived, setPersonDeceased } from '../../../store/actions/people';
import { endSnooze } from '../../../store/actions/snooze';
import { useStore, useStoreState } from '../../../store/storeContext';

export function ProfileMenu({ person }: { person: Person }): ReactElement {
  const store = useStore();
  const navigation = useNavigation();
  const [overlay, setOverlay] = useState<'menu' | 'deceased' | 'delete' | null>(null);
  const isSnoozed = useStoreState(
    ({ data, today }) => getContactStatus(person, data, today).isSnoozed,
  );
  const { id, name, isArchived, isDeceased } = person;
  const shortName = getShortName(person);
  const closeOverlay = (): void => setOverlay(null);

  const endSnoozeAction: SheetAction = {
    title: 'End snooze',
    icon: AlarmClockOff,
    onPress: () => endSnooze(store, id),
  };
  const actions: SheetAction[] = [
    ...(isSnoozed && !isDeceased ? [endSnoozeAction] : []),
    {
      title: isArchived ? 'Unarchive' : 'Archive',
      subtitle: isArchived
        ? 'Back in your lists and reminders'
        : 'Out of your lists and reminders, still in search',
      icon: isArchived ? ArchiveRestore : Archive,
      onPress: () => setPeopleArchived(store, [id], !isArchived),
    },
    {
      title: isDeceased ? 'Remove “In memory”' : 'Keep in memory',
      subtitle: isDeceased ? 'If this was set by mistake' : 'For someone who has died',
      icon: Flower,
      onPress: () =>
        isDeceased ? setPersonDeceased(store, person, false) : setOverlay('deceased'),
    },
    { title: 'Delete', icon: Trash, isDestructive: true, onPress: () => setOverlay('delete') },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label="More actions" onPress={() => setOverlay('menu')} />
      <ActionSheet
        isOpen={overlay === 'menu'}
        title={name}
        actions={actions}
        onClose={closeOverlay}
      />
      <ConfirmDialog
        isOpen={overlay === 'deceased'}
        title={`Keep ${shortName} in memory?`}
        message="We’re sorry for your loss. Their profile and your moments together stay, and Keeper won’t ask you to get in touch. You can change this at any time."
        confirmTitle="Keep in memory"
        onClose={closeOverlay}
        onConfirm={() => setPersonDeceased(store, person, true)}
      />
      <ConfirmDialog
        isOpen={overlay === 'delete'}
        title={`Delete ${name}?`}
        message="Their details, photo and moments will be deleted too."
        confirmTitle="Delete"
        isDestructive
        onClose={closeOverlay}
        onConfirm={() => {
          navigation.goBack();
          deletePeople(store, [id]);
        }}
      />
    </>
  );
}
