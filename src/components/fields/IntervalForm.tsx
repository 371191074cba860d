import type { ComponentProps, ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { getContactIntervalError } from '../../domain/contact/getContactIntervalError';
import { Button } from '../Button';
import { useSheetCloseGuard } from '../overlays/sheetContext';
import { IntervalPicker, type IntervalValue } from './IntervalPicker';

interface IntervalFormProps extends Pick<
  ComponentProps<typeof IntervalPicker>,
  'inheritTitle' | 'canDisable'
> {
  initialValue: IntervalValue;
  saveTitle?: string;
  /** Called only with a valid interval. */
  onSave: (value: IntervalValue) => void;
}

/** The content of a `Sheet` that edits only a contact interval. */
export function IntervalForm({
  initialValue,
  saveTitle = 'Save',
  onSave,
  ...pickerProps
}: IntervalFormProps): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { interval: initialValue },
  });
  const { field, fieldState } = useController({
    control,
    name: 'interval',
    rules: { validate: (value) => getContactIntervalError(value.contactIntervalDays) ?? true },
  });
  useSheetCloseGuard(formState.isDirty);

  const submitForm = handleSubmit(({ interval }) => onSave(interval));

  return (
    <>
      <IntervalPicker
        {...pickerProps}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <Button title={saveTitle} onPress={() => void submitForm()} />
    </>
  );
}
