import { type ReactElement, useMemo } from 'react';
import { useController, useForm } from 'react-hook-form';

import { FieldFrame } from '../../components/fields/FieldFrame';
import { IntervalPicker, type IntervalValue } from '../../components/fields/IntervalPicker';
import { TextField } from '../../components/fields/TextField';
import { ListGroup } from '../../components/lists/ListGroup';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { useSheetCloseGuard } from '../../components/overlays/sheetContext';
import { SheetFormActions } from '../../components/overlays/SheetFormActions';
import { Text } from '../../components/Text';
import { type Circle, createCircle, MAX_CIRCLE_NAME_LENGTH } from '../../domain/circles/circle';
import { getCircleNameError } from '../../domain/circles/getCircleNameError';
import { listReminderDisabledIds } from '../../domain/circles/listReminderDisabledIds';
import { getContactIntervalError } from '../../domain/contact/getContactIntervalError';
import { formatPersonCount } from '../../domain/formatting/formatCount';
import { setPeopleInterval } from '../../store/actions/bulkEdits';
import { addCircle, deleteCircle, updateCircle } from '../../store/actions/circles';
import { useStore, useStoreState } from '../../store/storeContext';
import { CircleColorPicker } from './CircleColorPicker';

const INHERITED_INTERVAL = { contactIntervalDays: null, isContactReminderDisabled: false };

interface CircleFormValues {
  name: string;
  color: string;
  interval: IntervalValue;
  /** Clears the members' own "No reminders", which would override the circle's interval. */
  enablesMemberReminders: boolean;
}

interface CircleFormProps {
  /** `null` creates a circle. */
  circle: Circle | null;
  onClose: () => void;
  onAdded?: (circle: Circle) => void;
}

export function CircleForm({ circle, onClose, onAdded }: CircleFormProps): ReactElement {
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
  const { field: enablesMemberReminders } = useController({
    control,
    name: 'enablesMemberReminders',
  });
  const people = useStoreState(({ data }) => data.people);
  const hasInterval = interval.value.contactIntervalDays !== null;
  const reminderDisabledIds = useMemo(
    () => (circle && hasInterval ? listReminderDisabledIds(people, circle.id) : []),
    [circle, hasInterval, people],
  );
  useSheetCloseGuard(formState.isDirty);

  const submitForm = handleSubmit((values) => {
    const fields = { name: values.name, color: values.color, ...values.interval };
    if (circle) {
      updateCircle(store, circle, fields);
    } else {
      const addedCircle = addCircle(store, fields);
      onAdded?.(addedCircle);
    }
    if (values.enablesMemberReminders && reminderDisabledIds.length > 0) {
      setPeopleInterval(store, reminderDisabledIds, INHERITED_INTERVAL);
    }
    onClose();
  });

  function saveCircle(): void {
    if (!formState.isSubmitting) void submitForm();
  }

  function removeCircle(customCircle: Circle): void {
    deleteCircle(store, customCircle);
    onClose();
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
      {reminderDisabledIds.length > 0 && (
        <ListGroup>
          <SwitchRow
            title="Turn on their reminders"
            subtitle={`${formatPersonCount(reminderDisabledIds.length)} in this circle ${reminderDisabledIds.length === 1 ? 'is' : 'are'} set to “No reminders”`}
            isOn={enablesMemberReminders.value}
            onChange={enablesMemberReminders.onChange}
          />
        </ListGroup>
      )}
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
  return {
    name,
    color,
    interval: { contactIntervalDays, isContactReminderDisabled },
    enablesMemberReminders: false,
  };
}
