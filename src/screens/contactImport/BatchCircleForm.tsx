import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { TextField } from '../../components/fields/TextField';
import { useSheetCloseGuard } from '../../components/overlays/sheetContext';
import { type Circle, findCircleByName, MAX_CIRCLE_NAME_LENGTH } from '../../domain/circles/circle';
import { getCircleNameError } from '../../domain/circles/getCircleNameError';

interface BatchCircleFormProps {
  circles: readonly Circle[];
  circleName: string | null;
  onSave: (circleName: string | null) => void;
}

/** The import creates a new circle, so that cancelling or undoing it leaves none behind. */
export function BatchCircleForm({
  circles,
  circleName,
  onSave,
}: BatchCircleFormProps): ReactElement {
  const savedNewName =
    circleName === null || findCircleByName(circles, circleName) ? '' : circleName;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { newName: savedNewName },
  });
  const { field, fieldState } = useController({
    control,
    name: 'newName',
    rules: { validate: (newName) => getCircleNameError(newName, []) ?? true },
  });
  useSheetCloseGuard(formState.isDirty);

  const submitForm = handleSubmit(({ newName }) =>
    onSave(findCircleByName(circles, newName)?.name ?? newName.trim()),
  );

  return (
    <>
      <ChipGroup role="radiogroup" aria-label="Circle">
        <Chip
          role="radio"
          title="No circle"
          isSelected={circleName === null}
          onPress={() => onSave(null)}
        />
        {circles.map(({ id, name, color }) => (
          <Chip
            key={id}
            role="radio"
            title={name}
            dotColor={color}
            isSelected={name === circleName}
            onPress={() => onSave(name)}
          />
        ))}
      </ChipGroup>
      <TextField
        label="New circle"
        placeholder="University"
        value={field.value}
        onChangeText={field.onChange}
        characterLimit={MAX_CIRCLE_NAME_LENGTH}
        error={fieldState.error?.message}
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button title="Use new circle" variant="tonal" onPress={() => void submitForm()} />
    </>
  );
}
