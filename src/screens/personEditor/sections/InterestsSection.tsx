import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { TextField } from '../../../components/fields/TextField';
import { PERSON_LIMITS } from '../../../domain/people/personLimits';
import { addInterests } from '../../../domain/personForm/addInterests';
import { listKnownInterests, suggestValues } from '../../../domain/personForm/suggestValues';
import { useStoreState } from '../../../store/storeContext';
import type { SectionProps } from './sectionProps';
import { SuggestionChips } from './SuggestionChips';

export function InterestsSection({
  form,
  errors,
  onChange,
  autoFocus,
}: SectionProps): ReactElement {
  const { interests, pendingInterest } = form;
  const knownInterests = useStoreState(({ data }) => listKnownInterests(data.people));

  function commitText(text: string): void {
    onChange({ interests: addInterests(interests, text), pendingInterest: '' });
  }

  return (
    <>
      {interests.length > 0 && (
        <ChipGroup>
          {interests.map((interest, index) => (
            <Chip
              key={index}
              title={interest}
              label={`Remove ${interest}`}
              isSelected
              trailingIcon={X}
              onPress={() =>
                onChange({ interests: interests.filter((other) => other !== interest) })
              }
            />
          ))}
        </ChipGroup>
      )}
      <TextField
        label="Add an interest"
        isLabelHidden
        placeholder="Add an interest"
        value={pendingInterest}
        onChangeText={(text) =>
          text.includes(',') ? commitText(text) : onChange({ pendingInterest: text })
        }
        onSubmitEditing={() => commitText(pendingInterest)}
        submitBehavior={pendingInterest === '' ? 'blurAndSubmit' : 'submit'}
        enterKeyHint="done"
        autoFocus={autoFocus}
        error={errors.interests}
        characterLimit={PERSON_LIMITS.interestLength}
      />
      <SuggestionChips
        suggestions={suggestValues(knownInterests, pendingInterest, interests)}
        onSelect={commitText}
      />
    </>
  );
}
