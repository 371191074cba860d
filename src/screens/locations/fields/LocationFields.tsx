import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type TextInputInstance, View } from 'react-native';

import { TextField } from '../../../components/fields/TextField';
import { MAX_LOCATION_NAME_LENGTH } from '../../../domain/validation/fieldSchemas';
import { spacing } from '../../../theme/metrics';
import { CitySuggestions } from './CitySuggestions';
import { CountrySuggestions } from './CountrySuggestions';

interface LocationFieldsProps {
  city: string;
  country: string;
  onChange: (location: { city: string; country: string }) => void;
  cityError?: string;
  countryError?: string;
  /** Focuses the city input. */
  autoFocus?: boolean;
}

const SHARED_INPUT_PROPS = {
  autoCapitalize: 'words',
  // The system would correct place names, and offer the user's own address.
  autoCorrect: false,
  autoComplete: 'off',
  characterLimit: MAX_LOCATION_NAME_LENGTH,
} as const;

/** City and country inputs with suggestions. Both accept any text. */
export function LocationFields({
  city,
  country,
  onChange,
  cityError,
  countryError,
  autoFocus,
}: LocationFieldsProps): ReactElement {
  const countryInputRef = useRef<TextInputInstance>(null);
  // Not cleared on blur, so that the suggestions stay reachable once the keyboard is dismissed.
  const [editedField, setEditedField] = useState<'city' | 'country' | null>(null);

  function applySuggestion(location: { city: string; country: string }): void {
    setEditedField(null);
    onChange(location);
  }

  return (
    <View style={styles.fields}>
      <View style={styles.field}>
        <TextField
          {...SHARED_INPUT_PROPS}
          label="City"
          value={city}
          error={cityError}
          autoFocus={autoFocus}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => countryInputRef.current?.focus()}
          onFocus={() => setEditedField('city')}
          onChangeText={(text) => {
            setEditedField('city');
            onChange({ city: text, country });
          }}
        />
        {(editedField === 'city' || city !== '') && (
          <CitySuggestions
            city={city}
            country={country}
            isEditing={editedField === 'city'}
            onSelect={applySuggestion}
          />
        )}
      </View>
      <View style={styles.field}>
        <TextField
          {...SHARED_INPUT_PROPS}
          ref={countryInputRef}
          label="Country"
          value={country}
          error={countryError}
          enterKeyHint="done"
          onFocus={() => setEditedField('country')}
          onChangeText={(text) => {
            setEditedField('country');
            onChange({ city, country: text });
          }}
        />
        {editedField === 'country' && (
          <CountrySuggestions
            country={country}
            onSelect={(name) => applySuggestion({ city, country: name })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg }, field: { gap: spacing.sm } });
