import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { DateField } from '../../components/calendar/DateField';
import { FormContent } from '../../components/layout/FormContent';
import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { DiscardChangesDialog } from '../../components/overlays/DiscardChangesDialog';
import { Text } from '../../components/Text';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { moveTripStart, type TripFields, tripFieldsSchema } from '../../domain/trips/tripFields';
import { addTrip, updateTrip } from '../../store/actions/trips';
import { useStore, useStoreState, useToday } from '../../store/storeContext';
import { spacing } from '../../theme/metrics';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { LocationFields } from '../locations/fields/LocationFields';
import type { ScreenProps } from '../routes';
import { TripPreview } from './TripPreview';

const FIELD_NAMES = ['city', 'country', 'startDate', 'endDate'] as const;

export function TripEditorScreen({ navigation, route }: ScreenProps<'TripEditor'>): ReactElement {
  const { params } = route;
  const store = useStore();
  const today = useToday();
  const isNarrow = useIsNarrowLayout();
  const trip = useStoreState(({ data }) => data.trips.find(({ id }) => id === params.tripId));
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: valibotResolver(tripFieldsSchema),
    defaultValues: {
      city: trip?.city ?? params.city ?? '',
      country: trip?.country ?? params.country ?? '',
      startDate: trip?.startDate ?? '',
      endDate: trip?.endDate ?? '',
    },
  });
  const { errors, isDirty, isSubmitted } = formState;
  const [city, country, startDate, endDate] = useWatch({
    control,
    name: FIELD_NAMES,
  });
  const discardGuard = useDiscardGuard(isDirty);

  function setFields(fields: Partial<Record<keyof TripFields, string>>): void {
    for (const name of FIELD_NAMES) {
      const value = fields[name];
      if (value === undefined) continue;
      setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });
    }
  }

  function saveTrip(fields: TripFields): void {
    discardGuard.allowLeaving();
    if (trip) {
      updateTrip(store, trip, fields);
      navigation.goBack();
    } else {
      navigation.replace('Trip', { tripId: addTrip(store, fields).id });
    }
  }

  return (
    <Screen>
      <TopBar
        title={params.tripId ? 'Edit trip' : 'Plan a trip'}
        backButton="cancel"
        onBack={navigation.goBack}
      >
        <Button
          title="Save"
          isCompact
          isDisabled={formState.isSubmitting || formState.isSubmitSuccessful}
          onPress={() => void handleSubmit(saveTrip)()}
        />
      </TopBar>
      <FormContent>
        <Text variant="title" role="heading" style={styles.heading}>
          Where are you going?
        </Text>
        <LocationFields
          city={city}
          country={country ?? ''}
          cityError={errors.city?.message}
          countryError={errors.country?.message}
          autoFocus={!trip && !params.city}
          onChange={setFields}
        />
        <View style={[styles.dates, !isNarrow && styles.row]}>
          <DateField
            label="First day"
            value={startDate || null}
            today={today}
            error={errors.startDate?.message}
            style={!isNarrow && styles.dateInRow}
            onChange={(date) => setFields(moveTripStart({ startDate, endDate }, date))}
          />
          <DateField
            label="Last day"
            value={endDate || null}
            today={today}
            minDate={startDate || undefined}
            error={errors.endDate?.message}
            style={!isNarrow && styles.dateInRow}
            onChange={(date) => setFields({ endDate: date })}
          />
        </View>
        <TripPreview destination={{ city, country: country ?? null }} />
      </FormContent>
      <DiscardChangesDialog {...discardGuard.dialogProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.md },
  dates: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  dateInRow: { flex: 1 },
});
