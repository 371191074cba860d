import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { FieldFrame } from '../../components/FieldFrame';
import { IntervalPicker, type IntervalValue } from '../../components/IntervalPicker';
import { useSheetCloseGuard } from '../../components/overlays/sheetContext';
import { SheetFormActions } from '../../components/overlays/SheetFormActions';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { type Circle, createCircle, MAX_CIRCLE_NAME_LENGTH } from '../../domain/circles/circle';
import { getCircleNameError } from '../../domain/circles/getCircleNameError';
import { getContactIntervalError } from '../../domain/contact/getContactIntervalError';
import { addCircle, deleteCircle, updateCircle } from '../../store/actions/circles';
import { useStore, useStoreState } from '../../store/storeContext';
import { CircleColorPicker } from './CircleColorPicker';

interface CircleFormValues {
  name: string;
  color: string;
  interval: IntervalValue;
}

interface CircleFormProps {
  /** `null` creates a circle. */
  circle: Circle | null;
  onDone: () => void;
}

export function CircleForm({ circle, onDone }: CircleFormProps): ReactElement {
  const store = useStore();
  const circles = useStoreState(({ data }) => data.circles);
  const otherCircles = circles.filter(({ id }) => id !== circle?.id);
  const { control, handleSubmit, formState } = useForm<CircleFormValues>({
    defaultValues: toFormValues(
      circle ?? createCircle(circles, { id: '', name: '', updatedAt: '' }),
    ),
  });
  const { field: color } = useController({ control, name: 'color' });
  const { field: name } = useController({
    control,
    name: 'name',
    rules: { validate: (value) => getCircleNameError(value, otherCircles) ?? true },
  });
  const { field: interval } = useController({
    control,
    name: 'interval',
    rules: { validate: (value) => getContactIntervalError(value.contactIntervalDays) ?? true },
  });
  useSheetCloseGuard(formState.isDirty);

  const submitForm = handleSubmit((values) => {
    const fields = { name: values.name, color: values.color, ...values.interval };
    if (circle) updateCircle(store, circle, fields);
    else addCircle(store, fields);
    onDone();
  });

  function saveCircle(): void {
    if (!formState.isSubmitting) void submitForm();
  }

  function removeCircle(customCircle: Circle): void {
    deleteCircle(store, customCircle);
    onDone();
  }

  return (
    <>
      <TextField
        label="Name"
        placeholder="Book club"
        autoFocus={!circle}
        value={name.value}
        onChangeText={name.onChange}
        onSubmitEditing={saveCircle}
        characterLimit={MAX_CIRCLE_NAME_LENGTH}
        enterKeyHint="done"
        error={formState.errors.name?.message}
      />
      <FieldFrame label="Colour">
        <CircleColorPicker color={color.value} onChange={color.onChange} />
      </FieldFrame>
      <FieldFrame label="Keep in touch">
        <IntervalPicker
          value={interval.value}
          onChange={interval.onChange}
          inheritTitle="Default"
          error={formState.errors.interval?.message}
        />
      </FieldFrame>
      <Text variant="secondary">
        A person’s own interval comes first, then the shortest among their circles.
      </Text>
      <SheetFormActions
        deleteLabel="Delete circle"
        onSave={saveCircle}
        onDelete={circle && !circle.builtIn ? () => removeCircle(circle) : undefined}
      />
      {circle?.builtIn && (
        <Text variant="secondary" isCentered>
          Built-in circles can’t be deleted.
        </Text>
      )}
    </>
  );
}

function toFormValues(circle: Circle): CircleFormValues {
  const { name, color, contactIntervalDays, isContactReminderDisabled } = circle;
  return { name, color, interval: { contactIntervalDays, isContactReminderDisabled } };
}
