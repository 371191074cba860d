import Users from 'lucide-react-native/icons/users';
import { memo, type ReactElement } from 'react';

import { AvatarStack } from '../../components/AvatarStack';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/lists/ListRow';
import type { Circle } from '../../domain/circles/circle';
import { formatContactInterval } from '../../domain/formatting/durations';
import { formatPersonCount } from '../../domain/formatting/formatCount';
import { joinLabels } from '../../domain/formatting/joinLabels';
import type { Person } from '../../domain/people/person';
import { getTintNameForColor } from '../../theme/tints';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';

interface CircleRowProps {
  circle: Circle;
  members?: readonly Person[];
  onPress: (circle: Circle) => void;
}

export const CircleRow = memo(function CircleRow({
  circle,
  members = [],
  onPress,
}: CircleRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <ListRow
      title={circle.name}
      subtitle={describeCircle(circle, members.length)}
      leading={<IconBadge icon={Users} tint={getTintNameForColor(circle.color)} size={44} />}
      trailing={!isNarrow && <AvatarStack people={members} />}
      hasChevron
      onPress={() => onPress(circle)}
    />
  );
});

function describeCircle(circle: Circle, memberCount: number): string {
  const { contactIntervalDays: days, isContactReminderDisabled } = circle;
  const members = memberCount === 0 ? 'No one yet' : formatPersonCount(memberCount);
  if (isContactReminderDisabled) return joinLabels(members, formatContactInterval(null));
  return joinLabels(members, days !== null && formatContactInterval(days));
}
