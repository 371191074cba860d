import { useNavigation } from '@react-navigation/native';
import BookUser from 'lucide-react-native/icons/book-user';
import Merge from 'lucide-react-native/icons/merge';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { BADGE_DIVIDER_INSET } from '../../components/IconBadge';
import { Section } from '../../components/layout/Section';
import { LinkRow } from '../../components/lists/LinkRow';
import { ListGroup } from '../../components/lists/ListGroup';
import { formatCount } from '../../domain/formatting/formatCount';
import { useStoreState } from '../../store/storeContext';

export function PeopleSection(): ReactElement {
  const navigation = useNavigation();
  const circleCount = useStoreState(({ data }) => data.circles.length);

  return (
    <Section title="Your people">
      <ListGroup dividerInset={BADGE_DIVIDER_INSET}>
        <LinkRow
          icon={Users}
          tint="orange"
          title="Circles"
          subtitle={formatCount(circleCount, 'circle')}
          onPress={() => navigation.navigate('Circles')}
        />
        <LinkRow
          icon={BookUser}
          tint="orange"
          title="Import contacts"
          onPress={() => navigation.navigate('ContactImport')}
        />
        <LinkRow
          icon={Share}
          tint="orange"
          title="Export contacts"
          onPress={() => navigation.navigate('ContactExport')}
        />
        <LinkRow
          icon={Merge}
          tint="orange"
          title="Find duplicates"
          onPress={() => navigation.navigate('Duplicates')}
        />
      </ListGroup>
    </Section>
  );
}
