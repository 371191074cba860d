import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { TextField } from './TextField';

const PRESETS = [
  { days: 7, title: 'Weekly' },
  { days: 30, title: 'Monthly' },
  { days: 90, title: 'Quarterly' },
  { days: 365, title: 'Yearly' },
];

/** The interval fields that people and circles share. */
export interface IntervalValue {
  /** `NaN` while the custom field holds no whole number. Validate with `contactIntervalSchema`. */
  contactIntervalDays: number | null;
  isContactReminderDisabled: boolean;
}

interface IntervalPickerProps {
  value: IntervalValue;
  onChange: (value: IntervalValue) => void;
  /** The title of the choice that inherits the interval. Omit it to leave that choice out. */
  inheritTitle?: string;
  canDisable?: boolean;
  error?: string;
}

export function IntervalPicker({
  value,
  onChange,
  inheritTitle,
  canDisable = true,
  error,
}: IntervalPickerProps): ReactElement {
  const { contactIntervalDays: days, isContactReminderDisabled: isDisabled } = value;
  const isCustomValue =
    !isDisabled && days !== null && !PRESETS.some((preset) => preset.days === days);
  // `null` while a choice other than Custom is selected.
  const [customText, setCustomText] = useState(isCustomValue ? String(days || '') : null);

  function changeCustomText(text: string): void {
    setCustomText(text);
    const contactIntervalDays = /^\d+$/.test(text.trim()) ? Number(text) : NaN;
    onChange({ contactIntervalDays, isContactReminderDisabled: false });
  }

  function renderChoice(title: string, choiceDays: number | null, disables = false): ReactElement {
    return (
      <Chip
        key={title}
        role="radio"
        title={title}
        isSelected={
          customText === null && (isDisabled ? disables : !disables && days === choiceDays)
        }
        onPress={() => {
          setCustomText(null);
          onChange({ contactIntervalDays: choiceDays, isContactReminderDisabled: disables });
        }}
      />
    );
  }

  return (
    <View style={styles.container}>
      <ChipGroup role="radiogroup" aria-label="Contact interval">
        {inheritTitle ? renderChoice(inheritTitle, null) : null}
        {PRESETS.map((preset) => renderChoice(preset.title, preset.days))}
        <Chip
          role="radio"
          title="Custom"
          isSelected={customText !== null}
          onPress={() => changeCustomText(String(days || ''))}
        />
        {canDisable && renderChoice('No reminders', null, true)}
      </ChipGroup>
      {customText !== null && (
        <TextField
          label="Contact interval in days"
          placeholder="1–365"
          value={customText}
          onChangeText={changeCustomText}
          inputMode="numeric"
          enterKeyHint="done"
          error={error}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.md } });
