import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../../components/fields/FieldError';
import { TextField } from '../../../components/fields/TextField';
import { useLocale } from '../../../components/localeContext';
import { spacing } from '../../../theme/metrics';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';
import { MonthField } from './MonthField';
import type { SectionProps } from './sectionProps';

export function BirthdaySection({ form, errors, onChange }: SectionProps): ReactElement {
  const { isMonthBeforeDay } = useLocale();
  const isStacked = useIsNarrowLayout();

  const dayField = (
    <TextField
      key="day"
      label="Day"
      value={form.birthDay}
      onChangeText={(birthDay) => onChange({ birthDay })}
      inputMode="numeric"
      enterKeyHint="done"
      error={errors.birthDay}
      isErrorHidden
      style={!isStacked && styles.day}
    />
  );
  const monthField = (
    <MonthField
      key="month"
      month={form.birthMonth}
      onChange={(birthMonth) => onChange({ birthMonth })}
      error={errors.birthMonth}
      style={!isStacked && styles.month}
    />
  );

  return (
    <View style={styles.fields}>
      <View style={[styles.fields, !isStacked && styles.sideBySide]}>
        {isMonthBeforeDay() ? [monthField, dayField] : [dayField, monthField]}
        <TextField
          label="Year"
          placeholder="Optional"
          value={form.birthYear}
          onChangeText={(birthYear) => onChange({ birthYear })}
          inputMode="numeric"
          enterKeyHint="done"
          error={errors.birthYear}
          isErrorHidden
          style={!isStacked && styles.year}
        />
      </View>
      <FieldError message={errors.birthDay} />
      <FieldError message={errors.birthMonth} />
      <FieldError message={errors.birthYear} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row' },
  day: { flex: 4 },
  month: { flex: 7 },
  year: { flex: 5 },
});
