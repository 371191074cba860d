import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Earth from 'lucide-react-native/icons/earth';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { ChoiceRow, type ChoiceRowProps } from '../../components/lists/ChoiceRow';
import { ListRow } from '../../components/lists/ListRow';
import { SheetList } from '../../components/overlays/SheetList';
import { SelectionMark } from '../../components/SelectionMark';
import { Text } from '../../components/Text';
import { formatPersonCount } from '../../domain/formatting/formatCount';
import { type CountryGroup, isNamedGroup } from '../../domain/locations/groupPeopleByLocation';
import type { LocationFilter } from '../../domain/locations/locationFilter';
import { spacing } from '../../theme/metrics';
import { CountryBadge } from '../locations/CountryBadge';
import { NO_LOCATIONS_MESSAGE } from '../locations/locationLabels';
import { useLocationGroups } from '../locations/useLocationGroups';

interface LocationFilterPickerProps {
  filter: LocationFilter | null;
  onChange: (filter: LocationFilter | null) => void;
  onClose: () => void;
}

/** Choosing a country applies it at once, so closing the sheet skips the optional city. */
export function LocationFilterPicker({
  filter,
  onChange,
  onClose,
}: LocationFilterPickerProps): ReactElement {
  const groups = useLocationGroups();
  const [openedGroup, setOpenedGroup] = useState<CountryGroup | null>(null);

  function getOptionProps(
    option: LocationFilter | null,
  ): Pick<ChoiceRowProps, 'isSelected' | 'onPress'> {
    return {
      isSelected: option?.countryKey === filter?.countryKey && option?.cityKey === filter?.cityKey,
      onPress() {
        onChange(option);
        onClose();
      },
    };
  }

  function renderCountry({ item: group }: { item: CountryGroup }): ReactElement {
    const rowProps = {
      title: group.name,
      subtitle: formatPersonCount(group.personCount),
      leading: <CountryBadge group={group} />,
    };
    if (!group.cities.some(isNamedGroup)) {
      return <ChoiceRow {...rowProps} {...getOptionProps(createCountryFilter(group))} />;
    }
    const isSelected = filter?.countryKey === group.key;
    return (
      <ListRow
        {...rowProps}
        trailing={isSelected && <SelectionMark isSelected />}
        hasChevron
        onPress={() => {
          if (!isSelected) onChange(createCountryFilter(group));
          setOpenedGroup(group);
        }}
      />
    );
  }

  if (!openedGroup) {
    return (
      <SheetList
        data={groups}
        keyExtractor={({ key }) => key}
        renderItem={renderCountry}
        ListHeaderComponent={
          <ChoiceRow
            title="Anywhere"
            leading={<IconBadge icon={Earth} tint="teal" size={44} />}
            {...getOptionProps(null)}
          />
        }
        ListEmptyComponent={
          <Text variant="secondary" isCentered style={styles.message}>
            {NO_LOCATIONS_MESSAGE}
          </Text>
        }
      />
    );
  }

  return (
    <>
      <Button
        title="Countries"
        label="Back to countries"
        icon={ChevronLeft}
        variant="plain"
        isCompact
        style={styles.backButton}
        onPress={() => setOpenedGroup(null)}
      />
      <SheetList
        data={openedGroup.cities}
        keyExtractor={({ key }) => key}
        ListHeaderComponent={
          <ChoiceRow
            title={isNamedGroup(openedGroup) ? `All of ${openedGroup.name}` : 'All cities'}
            subtitle={formatPersonCount(openedGroup.personCount)}
            {...getOptionProps(createCountryFilter(openedGroup))}
          />
        }
        renderItem={({ item: city }) => (
          <ChoiceRow
            title={city.name}
            subtitle={formatPersonCount(city.people.length)}
            {...getOptionProps({
              countryKey: openedGroup.key,
              cityKey: city.key,
              label: isNamedGroup(city) ? city.name : `${openedGroup.name}, no city`,
            })}
          />
        )}
      />
    </>
  );
}

function createCountryFilter({ key, name }: CountryGroup): LocationFilter {
  return { countryKey: key, cityKey: null, label: name };
}

const styles = StyleSheet.create({
  backButton: { alignSelf: 'flex-start', marginLeft: -spacing.md },
  message: { padding: spacing.xl },
});
