import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapPin from 'lucide-react-native/icons/map-pin';
import Merge from 'lucide-react-native/icons/merge';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useMemo, useState } from 'react';

import { ActionSheet, type SheetAction } from '../../../components/overlays/ActionSheet';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { Sheet } from '../../../components/overlays/Sheet';
import { deletePeople, describePeople, setPeopleArchived } from '../../../store/actions/people';
import { useStore, useStoreState } from '../../../store/storeContext';
import { MomentEditorSheet } from '../../momentEditor/MomentEditorSheet';
import { BulkCircleChoices } from './BulkCircleChoices';
import { BulkIntervalForm } from './BulkIntervalForm';
import { BulkLocationForm } from './BulkLocationForm';
import { SelectionBar } from './SelectionBar';
import type { Selection } from './useSelection';

const BULK_EDITS = [
  { title: 'Circles', icon: Users, Form: BulkCircleChoices },
  { title: 'Interval', icon: Clock, Form: BulkIntervalForm },
  { title: 'Location', icon: MapPin, Form: BulkLocationForm },
];

/** The bar and sheets of selection mode. Applying an action ends the selection. */
export function SelectionActions({ selectedIds, endSelection }: Selection): ReactElement {
  const store = useStore();
  const navigation = useNavigation();
  const people = useStoreState(({ data }) => data.people);
  const [openOverlay, setOpenOverlay] = useState<string | null>(null);
  const personIds = useMemo(() => [...(selectedIds ?? [])], [selectedIds]);
  const subject = describePeople(store, personIds);
  const areAllArchived = personIds.every((id) => people.get(id)?.isArchived);
  const closeOverlay = (): void => setOpenOverlay(null);

  function finishAction(): void {
    closeOverlay();
    endSelection();
  }

  function listMoreActions(): SheetAction[] {
    const [firstId, secondId] = personIds;
    const actions: SheetAction[] = [
      { title: 'Add a moment', icon: Coffee, onPress: () => setOpenOverlay('moment') },
      {
        title: areAllArchived ? 'Unarchive' : 'Archive',
        icon: areAllArchived ? ArchiveRestore : Archive,
        onPress() {
          setPeopleArchived(store, personIds, !areAllArchived);
          finishAction();
        },
      },
      {
        title: 'Delete',
        icon: Trash,
        isDestructive: true,
        onPress: () => setOpenOverlay('delete'),
      },
    ];
    if (personIds.length !== 2 || !firstId || !secondId) return actions;
    const openMerge = (): void => {
      finishAction();
      navigation.navigate('MergePeople', { personIds: [firstId, secondId] });
    };
    return [{ title: 'Merge into one person', icon: Merge, onPress: openMerge }, ...actions];
  }

  return (
    <>
      {selectedIds && (
        <SelectionBar
          isDisabled={personIds.length === 0}
          buttons={[...BULK_EDITS, { title: 'More', icon: Ellipsis }].map(({ title, icon }) => ({
            title,
            icon,
            onPress: () => setOpenOverlay(title),
          }))}
        />
      )}
      {BULK_EDITS.map(({ title, Form }) => (
        <Sheet
          key={title}
          isOpen={openOverlay === title}
          title={`${title} for ${subject}`}
          onClose={closeOverlay}
        >
          <Form personIds={personIds} onDone={finishAction} />
        </Sheet>
      ))}
      <ActionSheet
        isOpen={openOverlay === 'More'}
        title={subject}
        actions={listMoreActions()}
        onClose={closeOverlay}
      />
      <MomentEditorSheet
        isOpen={openOverlay === 'moment'}
        personIds={personIds}
        onClose={closeOverlay}
        onSaved={endSelection}
      />
      <ConfirmDialog
        isOpen={openOverlay === 'delete'}
        title={`Delete ${subject}?`}
        message="Their moments and photos will be deleted too."
        confirmTitle="Delete"
        isDestructive
        onClose={closeOverlay}
        onConfirm={() => {
          deletePeople(store, personIds);
          finishAction();
        }}
      />
    </>
  );
}
