import { useNavigation } from '@react-navigation/native';
import Cake from 'lucide-react-native/icons/cake';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../../components/ChipGroup';
import { Notice } from '../../../components/Notice';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { getNextBirthday } from '../../../domain/events/occurrences';
import type { Moment } from '../../../domain/moments/moment';
import type { Person } from '../../../domain/people/person';
import { useToday } from '../../../store/storeContext';
import { spacing } from '../../../theme/metrics';
import { useEarlyBirthdayNotice } from '../../timeZones/useEarlyBirthdayNotice';
import { AddDetailsRow } from './AddDetailsRow';
import { CardPair } from './CardPair';
import { ContactStatusCard } from './ContactStatusCard';
import { ConversationCard } from './ConversationCard';
import { DetailCard } from './DetailCard';
import type { DetailSection } from './detailSections';
import { GiftIdeasCard } from './GiftIdeasCard';
import { ImportantDatesCard } from './ImportantDatesCard';
import { NextBirthdayCard } from './NextBirthdayCard';
import { useItemEditors } from './useItemEditors';
import { ValueListCard } from './ValueListCard';

interface DetailsTabProps {
  person: Person;
  onEditMoment: (moment: Moment) => void;
}

/** A card for each part of the profile that is filled in. */
export const DetailsTab = memo(function DetailsTab({
  person,
  onEditMoment,
}: DetailsTabProps): ReactElement {
  const navigation = useNavigation();
  const editors = useItemEditors(person);
  const birthday = getNextBirthday(person, useToday());
  const birthdayNotice = useEarlyBirthdayNotice(person);
  const { id: personId, howMet, interests, sizes, giftIdeas, notes } = person;
  const contactDetails = [
    ...person.phones.map(({ label, value }) => ({ label: label || 'Phone', value })),
    ...person.emails.map(({ label, value }) => ({ label: label || 'Email', value })),
  ];

  function addSection(section: DetailSection): void {
    if (section === 'followUps') editors.addFollowUp();
    else if (section === 'giftIdeas') editors.addGiftIdea();
    else navigation.navigate('PersonEditor', { personId, section });
  }

  return (
    <View style={styles.cards}>
      {birthdayNotice !== null && <Notice icon={Cake} tint="orange" message={birthdayNotice} />}
      <CardPair>
        {birthday && <NextBirthdayCard person={person} birthday={birthday} />}
        {!person.isDeceased && <ContactStatusCard person={person} />}
      </CardPair>
      <ConversationCard
        person={person}
        onAddFollowUp={editors.addFollowUp}
        onEditFollowUp={editors.editFollowUp}
        onEditMoment={onEditMoment}
      />
      {howMet !== null && (
        <DetailCard personId={personId} section="howMet" summary={[howMet]}>
          <Text>{howMet}</Text>
        </DetailCard>
      )}
      {interests.length > 0 && (
        <DetailCard personId={personId} section="interests" summary={interests}>
          <ChipGroup>
            {interests.map((interest, index) => (
              <Tag key={index} title={interest} />
            ))}
          </ChipGroup>
        </DetailCard>
      )}
      <CardPair>
        {sizes.length > 0 && <ValueListCard personId={personId} section="sizes" entries={sizes} />}
        {giftIdeas.length > 0 && (
          <GiftIdeasCard
            giftIdeas={giftIdeas}
            onAdd={editors.addGiftIdea}
            onEdit={editors.editGiftIdea}
          />
        )}
      </CardPair>
      {person.importantDates.length > 0 && <ImportantDatesCard person={person} />}
      {notes !== null && (
        <DetailCard personId={personId} section="notes" summary={[notes]}>
          <Text>{notes}</Text>
        </DetailCard>
      )}
      {contactDetails.length > 0 && (
        <ValueListCard personId={personId} section="contactDetails" entries={contactDetails} />
      )}
      <AddDetailsRow person={person} onAdd={addSection} />
      {editors.sheets}
    </View>
  );
});

const styles = StyleSheet.create({
  cards: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
});
