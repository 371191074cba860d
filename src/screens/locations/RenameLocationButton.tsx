import { type ReactElement, useState } from 'react';
import * as v from 'valibot';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlays/Sheet';
import { useSheetCloseGuard } from '../../components/overlays/sheetContext';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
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
  const [text, setText] = useState(name);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const result = v.safeParse(createRequiredTextSchema(fieldLabel, MAX_LOCATION_NAME_LENGTH), text);
  useSheetCloseGuard(text !== name);

  function submitForm(): void {
    setHasSubmitted(true);
    if (result.success) onRename(result.output);
  }

  return (
    <>
      <Text variant="secondary">
        This changes the name for everyone who lives there, and for your trips.
      </Text>
      <TextField
        label={fieldLabel}
        value={text}
        error={hasSubmitted ? result.issues?.[0].message : undefined}
        characterLimit={MAX_LOCATION_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={submitForm}
      />
      <Button title="Rename for everyone" onPress={submitForm} />
    </>
  );
}
