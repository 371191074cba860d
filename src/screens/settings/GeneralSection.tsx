import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';

import { BADGE_DIVIDER_INSET } from '../../components/IconBadge';
import { ListGroup } from '../../components/ListGroup';
import { Section } from '../../components/Section';
import { updateSettings } from '../../store/actions/settings';
import { useStore, useStoreState } from '../../store/storeContext';
import { HomeCityRow } from '../locations/HomeCityRow';
import { CreditsRow } from './CreditsRow';
import { SettingsChoiceRow } from './SettingsChoiceRow';

const APPEARANCE_OPTIONS = [
  { value: 'system', title: 'System' },
  { value: 'light', title: 'Light' },
  { value: 'dark', title: 'Dark' },
] as const;

export function GeneralSection(): ReactElement {
  const store = useStore();
  const savedScheme = useStoreState(({ data }) => data.settings.colorScheme);

  return (
    <Section title="General">
      <ListGroup dividerInset={BADGE_DIVIDER_INSET}>
        <SettingsChoiceRow
          icon={SunMoon}
          tint="teal"
          title="Appearance"
          options={APPEARANCE_OPTIONS}
          value={savedScheme}
          onChange={(colorScheme) => updateSettings(store, { colorScheme })}
        />
        <HomeCityRow />
        <CreditsRow />
      </ListGroup>
    </Section>
  );
}
