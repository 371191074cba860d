import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { Text } from '../../components/Text';
import { hasBirthday, type ImportEntry } from '../../domain/contactMatching/importEntry';
import type { EntrySelection } from './useEntrySelection';

const PRESETS = [
  { title: 'All', label: 'Select all', predicate: () => true },
  { title: 'With birthdays', label: 'Select those with birthdays', predicate: hasBirthday },
  { title: 'None', label: 'Select none', predicate: () => false },
];

interface SelectionChipsProps {
  /** The entries that the search shows. The others keep their state. */
  entries: readonly ImportEntry[];
  selection: EntrySelection;
}

export function SelectionChips({ entries, selection }: SelectionChipsProps): ReactElement {
  const { selectedIds, selectWhere } = selection;
  const hasAnyBirthday = useMemo(() => entries.some(hasBirthday), [entries]);
  const presets = PRESETS.filter(({ predicate }) => predicate !== hasBirthday || hasAnyBirthday);
  const currentPreset = presets.find(({ predicate }) =>
    entries.every((entry) => selectedIds.has(entry.id) === predicate(entry)),
  );
  return (
    <ChipGroup role="radiogroup" aria-label="Selection" style={styles.group}>
      <Text variant="secondaryStrong" color="textSecondary">
        Select
      </Text>
      {presets.map((preset) => (
        <Chip
          key={preset.title}
          role="radio"
          title={preset.title}
          label={preset.label}
          isSelected={preset === currentPreset}
          onPress={() => selectWhere(entries, preset.predicate)}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({ group: { alignItems: 'center' } });
