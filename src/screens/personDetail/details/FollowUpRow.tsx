import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../../components/localeContext';
import { SelectionMark } from '../../../components/SelectionMark';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { FollowUp } from '../../../domain/people/person';
import { useToday } from '../../../store/storeContext';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/metrics';

interface FollowUpRowProps {
  followUp: FollowUp;
  onComplete: () => void;
  onEdit: () => void;
}

export function FollowUpRow({ followUp, onComplete, onEdit }: FollowUpRowProps): ReactElement {
  const { formatShortDate } = useLocale();
  const today = useToday();
  const { text, dueDate } = followUp;
  const isDue = dueDate !== null && dueDate <= today;
  const dueText = dueDate && `Due ${dueDate === today ? 'today' : formatShortDate(dueDate, today)}`;

  return (
    <View style={styles.row}>
      <Touchable label={`Mark as done: ${text}`} onPress={onComplete} style={styles.mark}>
        <SelectionMark isSelected={false} />
      </Touchable>
      <Touchable
        label={dueText ? `${text}, ${dueText}` : text}
        accessibilityHint="Edits the follow-up"
        onPress={onEdit}
        style={styles.text}
      >
        <Text>{text}</Text>
        {dueText !== null && (
          <Text variant="secondary" color={isDue ? 'warning' : 'textSecondary'}>
            {dueText}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginLeft: -spacing.md },
  mark: {
    width: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, justifyContent: 'center', paddingVertical: spacing.xs },
});
