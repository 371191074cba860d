import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { getMoments } from '../../../domain/data/appData';
import type { Moment } from '../../../domain/moments/moment';
import type { FollowUp, Person } from '../../../domain/people/person';
import { findLastConversation } from '../../../domain/timeline/findLastConversation';
import { sortFollowUps } from '../../../domain/timeline/sortFollowUps';
import { completeFollowUp } from '../../../store/actions/followUps';
import { useStore, useStoreState } from '../../../store/storeContext';
import { spacing } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/theme';
import { EditableListCard } from './EditableListCard';
import { FollowUpRow } from './FollowUpRow';
import { LastConversationRow } from './LastConversationRow';

interface ConversationCardProps {
  person: Person;
  onAddFollowUp: () => void;
  onEditFollowUp: (followUp: FollowUp) => void;
  onEditMoment: (moment: Moment) => void;
}

/** What to bring up next time, together with what was said last time. */
export function ConversationCard({
  person,
  onAddFollowUp,
  onEditFollowUp,
  onEditMoment,
}: ConversationCardProps): ReactElement | null {
  const styles = useStyles();
  const store = useStore();
  const moment = useStoreState(({ data, today }) =>
    findLastConversation(getMoments(data, person.id), today),
  );
  const conversation = moment && (
    <LastConversationRow moment={moment} onPress={() => onEditMoment(moment)} />
  );

  if (person.followUps.length === 0) {
    if (!conversation) return null;
    return (
      <Card>
        {conversation}
        {!person.isDeceased && (
          <Button
            title="Add follow-up"
            icon={Plus}
            variant="plain"
            isCompact
            onPress={onAddFollowUp}
            style={styles.addButton}
          />
        )}
      </Card>
    );
  }

  return (
    <EditableListCard
      section="followUps"
      items={sortFollowUps(person.followUps)}
      addLabel="Add follow-up"
      onAdd={onAddFollowUp}
      renderItem={(followUp) => (
        <FollowUpRow
          key={followUp.id}
          followUp={followUp}
          onComplete={() => completeFollowUp(store, person.id, followUp.id)}
          onEdit={() => onEditFollowUp(followUp)}
        />
      )}
    >
      {conversation && <View style={styles.conversation}>{conversation}</View>}
    </EditableListCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  addButton: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  conversation: {
    marginTop: spacing.xs,
    paddingTop: 14,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
