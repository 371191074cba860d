import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import * as v from 'valibot';

import { DateChips } from '../../../components/calendar/DateChips';
import { FieldFrame } from '../../../components/fields/FieldFrame';
import { TextField } from '../../../components/fields/TextField';
import { useSheetCloseGuard } from '../../../components/overlays/sheetContext';
import { SheetFormActions } from '../../../components/overlays/SheetFormActions';
import { addDays } from '../../../domain/dates/calendarDate';
import { type FollowUp, followUpSchema } from '../../../domain/people/person';
import { PERSON_LIMITS } from '../../../domain/people/personLimits';
import { addFollowUp, deleteFollowUp, updateFollowUp } from '../../../store/actions/followUps';
import { useStore, useToday } from '../../../store/storeContext';

const formSchema = v.omit(followUpSchema, ['id']);

interface FollowUpFormProps {
  personId: string;
  /** Omit it to add a follow-up. */
  followUp?: FollowUp;
  onClose: () => void;
}

export function FollowUpForm({ personId, followUp, onClose }: FollowUpFormProps): ReactElement {
  const store = useStore();
  const today = useToday();
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: { text: followUp?.text ?? '', dueDate: followUp?.dueDate ?? null },
  });
  useSheetCloseGuard(formState.isDirty);

  const submitForm = handleSubmit((fields) => {
    if (followUp) updateFollowUp(store, personId, { id: followUp.id, ...fields });
    else addFollowUp(store, personId, fields);
    onClose();
  });

  return (
    <>
      <Controller
        control={control}
        name="text"
        render={({ field, fieldState }) => (
          <TextField
            label="What to bring up"
            placeholder="Ask about…"
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            characterLimit={PERSON_LIMITS.followUpLength}
            autoFocus={!followUp}
            enterKeyHint="done"
            onSubmitEditing={() => void submitForm()}
          />
        )}
      />
      <FieldFrame label="Remind me">
        <Controller
          control={control}
          name="dueDate"
          render={({ field }) => (
            <DateChips
              label="Remind me"
              presets={[
                { title: 'No date', date: null },
                { title: 'In a week', date: addDays(today, 7) },
              ]}
              value={field.value ?? null}
              today={today}
              onChange={field.onChange}
            />
          )}
        />
      </FieldFrame>
      <SheetFormActions
        onSave={() => void submitForm()}
        deleteLabel="Delete follow-up"
        onDelete={
          followUp &&
          (() => {
            onClose();
            deleteFollowUp(store, personId, followUp.id);
          })
        }
      />
    </>
  );
}
