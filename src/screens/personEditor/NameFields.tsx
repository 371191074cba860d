import { type ReactElement, useRef } from 'react';
import type { TextInputInstance } from 'react-native';

import { TextField } from '../../components/fields/TextField';
import { PERSON_LIMITS } from '../../domain/people/personLimits';
import type { SectionProps } from './sections/sectionProps';

export function NameFields({ form, errors, onChange, autoFocus }: SectionProps): ReactElement {
  const nicknameInputRef = useRef<TextInputInstance>(null);
  return (
    <>
      <TextField
        label="Name"
        placeholder="Their name"
        value={form.name}
        onChangeText={(name) => onChange({ name })}
        error={errors.name}
        characterLimit={PERSON_LIMITS.nameLength}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => nicknameInputRef.current?.focus()}
      />
      <TextField
        ref={nicknameInputRef}
        label="Nickname"
        placeholder="Optional"
        value={form.nickname}
        onChangeText={(nickname) => onChange({ nickname })}
        error={errors.nickname}
        characterLimit={PERSON_LIMITS.nicknameLength}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </>
  );
}
