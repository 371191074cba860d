import Heart from 'lucide-react-native/icons/heart';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { LinkRow } from '../../components/lists/LinkRow';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';

const CREDITS = [
  { title: 'Cities and time zones', text: 'city-timezones by Kevin Roberts, MIT License.' },
  {
    title: 'Country names',
    text: 'i18n-iso-countries by widdix GmbH, MIT License. Unicode CLDR, © Unicode, Inc., Unicode License.',
  },
  {
    title: 'Typefaces',
    text: 'Fraunces by Undercase Type and Figtree by Erik Kennedy, SIL Open Font License 1.1.',
  },
  { title: 'Icons', text: 'Lucide, ISC License.' },
];

export function CreditsRow(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkRow icon={Heart} tint="teal" title="Credits" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title="Credits" onClose={() => setIsOpen(false)}>
        {CREDITS.map(({ title, text }) => (
          <View key={title}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="secondary">{text}</Text>
          </View>
        ))}
      </Sheet>
    </>
  );
}
