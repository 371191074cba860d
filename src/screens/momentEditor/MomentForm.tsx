import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { DateChips } from '../../components/calendar/DateChips';
import { TextField } from '../../components/fields/TextField';
import { useSheetCloseGuard } from '../../components/overlays/sheetContext';
import { SheetFormActions } from '../../components/overlays/SheetFormActions';
import { Text } from '../../components/Text';
import { addDays } from '../../domain/dates/calendarDate';
import { formatPersonCount } from '../../domain/formatting/formatCount';
import { MAX_MOMENT_TITLE_LENGTH, type Moment, momentSchema } from '../../domain/moments/moment';
import { addMoments, deleteMoment, updateMoment } from '../../store/actions/moments';
import { useStore, useToday } from '../../store/storeContext';
import { KindChips } from './KindChips';
import { MOMENT_KIND_STYLES } from './momentKindStyles';
import { NoteField } from './NoteField';
import { ParticipantsField } from './ParticipantsField';

const formSchema = v.object({
  ...v.pick(momentSchema, ['date', 'title', 'kind', 'note']).entries,
  personIds: v.pipe(v.array(v.string()), v.nonEmpty('Choose at least one person')),
});

export interface MomentFormProps {
  /** Who a new moment is for at first. The user can change the list. */
  personIds: readonly string[];
  /** The moment to edit. */
  moment?: Moment;
  onClose: () => void;
  /** Called after `onClose` when a moment was saved. */
  onSaved?: () => void;
}

export function MomentForm({ personIds, moment, onClose, onSaved }: MomentFormProps): ReactElement {
  const store = useStore();
  const today = useToday();
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: {
      personIds: [...personIds],
      kind: moment?.kind ?? 'Meeting',
      date: moment?.date ?? today,
      title: moment?.title ?? '',
      note: moment?.note ?? '',
    },
  });
  const [kind, date] = useWatch({ control, name: ['kind', 'date'] });
  useSheetCloseGuard(formState.isDirty);

  const submitForm = handleSubmit(({ personIds: participantIds, ...fields }) => {
    const audience =
      participantIds.length > 1 ? ` for ${formatPersonCount(participantIds.length)}` : '';
    if (moment) updateMoment(store, moment, fields);
    else addMoments(store, participantIds, fields, `Moment added${audience}`);
    onClose();
    onSaved?.();
  });

  return (
    <>
      {!moment && (
        <Controller
          control={control}
          name="personIds"
          render={({ field, fieldState }) => (
            <ParticipantsField
              personIds={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <KindChips
            value={field.value}
            onChange={field.onChange}
            hasContactKind={moment?.kind === 'Contact'}
          />
        )}
      />
      <Controller
        control={control}
        name="title"
        render={({ field, fieldState }) => (
          <TextField
            label="Title"
            placeholder={MOMENT_KIND_STYLES[kind].titlePlaceholder}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            characterLimit={MAX_MOMENT_TITLE_LENGTH}
            autoFocus={!moment}
            enterKeyHint="done"
            onSubmitEditing={() => void submitForm()}
          />
        )}
      />
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <DateChips
            label="Date"
            presets={[
              { title: 'Today', date: today },
              { title: 'Yesterday', date: addDays(today, -1) },
            ]}
            value={field.value}
            today={today}
            onChange={field.onChange}
          />
        )}
      />
      {date > today && <Text variant="secondary">This shows as planned until the day comes.</Text>}
      <Controller
        control={control}
        name="note"
        render={({ field, fieldState }) => (
          <NoteField
            value={field.value ?? ''}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <SheetFormActions
        onSave={() => void submitForm()}
        deleteLabel="Delete moment"
        onDelete={
          moment &&
          (() => {
            onClose();
            deleteMoment(store, moment);
          })
        }
      />
    </>
  );
}
