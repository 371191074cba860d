import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { useSheetCloseGuard } from '../../components/overlays/sheetContext';
import { TextField } from '../../components/TextField';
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
  const [newName, setNewName] = useState(savedNewName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const error = getCircleNameError(newName, []);
  useSheetCloseGuard(newName !== savedNewName);

  function saveNewName(): void {
    if (error) setIsSubmitted(true);
    else onSave(findCircleByName(circles, newName)?.name ?? newName.trim());
  }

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
        value={newName}
        onChangeText={setNewName}
        characterLimit={MAX_CIRCLE_NAME_LENGTH}
        error={isSubmitted && error ? error : undefined}
        enterKeyHint="done"
        onSubmitEditing={saveNewName}
      />
      <Button title="Use new circle" variant="tonal" onPress={saveNewName} />
    </>
  );
}
