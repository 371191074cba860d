import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';

import { BADGE_DIVIDER_INSET } from '../../components/IconBadge';
import { Section } from '../../components/layout/Section';
import { ListGroup } from '../../components/lists/ListGroup';
import { updateSettings } from '../../store/actions/settings';
import { useStore, useStoreState } from '../../store/storeContext';
import { CreditsRow } from './CreditsRow';
import { HomeCityRow } from './HomeCityRow';
import { SegmentedRow } from './SegmentedRow';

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
        <SegmentedRow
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
