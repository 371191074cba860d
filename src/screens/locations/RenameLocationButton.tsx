import { valibotResolver } from '@hookform/resolvers/valibot';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as v from 'valibot';

import { Button } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { Sheet } from '../../components/overlays/Sheet';
import { useSheetCloseGuard } from '../../components/overlays/sheetContext';
import { Text } from '../../components/Text';
import {
  createRequiredTextSchema,
  MAX_LOCATION_NAME_LENGTH,
} from '../../domain/validation/fieldSchemas';

interface RenameLocationProps {
  fieldLabel: 'City' | 'Country';
  name: string;
  onRename: (name: string) => void;
}

/** A `TopBar` button that asks for the new name of a city or country. */
export function RenameLocationButton({
  onRename,
  ...formProps
}: RenameLocationProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button title="Rename" variant="plain" onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        title={`Rename ${formProps.fieldLabel.toLowerCase()}`}
        onClose={() => setIsOpen(false)}
      >
        <RenameForm
          {...formProps}
          onRename={(name) => {
            setIsOpen(false);
            onRename(name);
          }}
        />
      </Sheet>
    </>
  );
}

function RenameForm({ fieldLabel, name, onRename }: RenameLocationProps): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(
      v.object({ name: createRequiredTextSchema(fieldLabel, MAX_LOCATION_NAME_LENGTH) }),
    ),
    defaultValues: { name },
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  useSheetCloseGuard(formState.isDirty);

  const submitForm = handleSubmit((values) => onRename(values.name));

  return (
    <>
      <Text variant="secondary">
        This changes the name for everyone who lives there, and for your trips.
      </Text>
      <TextField
        label={fieldLabel}
        value={field.value}
        error={fieldState.error?.message}
        characterLimit={MAX_LOCATION_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={field.onChange}
        onSubmitEditing={() => void submitForm()}
      />
      <Button title="Rename for everyone" onPress={() => void submitForm()} />
    </>
  );
}
