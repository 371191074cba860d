import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { CardLabel } from '../../../components/CardLabel';
import type { PersonEditorSection } from '../../routes';
import { DETAIL_SECTIONS } from './detailSections';

interface DetailCardProps {
  personId: string;
  section: PersonEditorSection;
  /** The content as text, for screen readers. */
  summary: readonly string[];
  children: ReactNode;
}

/** A card that opens Person Editor at its section. */
export function DetailCard({
  personId,
  section,
  summary,
  children,
}: DetailCardProps): ReactElement {
  const navigation = useNavigation();
  const { title, icon } = DETAIL_SECTIONS[section];
  const action = {
    label: [title, ...summary].join(', '),
    hint: 'Edits this part of the profile',
    onPress: () => navigation.navigate('PersonEditor', { personId, section }),
  };
  return (
    <Card action={action} style={styles.card}>
      <CardLabel icon={icon} title={title} />
      {children}
    </Card>
  );
}

// Fills the height of a `CardPair`.
const styles = StyleSheet.create({ card: { flexGrow: 1 } });
