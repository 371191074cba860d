import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardLabel } from '../../../components/CardLabel';
import { useLocale } from '../../../components/localeContext';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Moment } from '../../../domain/moments/moment';
import { useToday } from '../../../store/storeContext';
import { spacing } from '../../../theme/metrics';
import { MOMENT_KIND_STYLES } from '../../momentEditor/momentKindStyles';

interface LastConversationRowProps {
  moment: Moment;
  onPress: () => void;
}

export function LastConversationRow({ moment, onPress }: LastConversationRowProps): ReactElement {
  const { formatShortDate } = useLocale();
  const caption = `Last conversation · ${formatShortDate(moment.date, useToday())}`;
  return (
    <Touchable
      label={[caption, moment.title, moment.note].filter(Boolean).join(', ')}
      accessibilityHint="Edits the moment"
      onPress={onPress}
    >
      <CardLabel icon={MOMENT_KIND_STYLES[moment.kind].icon} title={caption} />
      <Text style={styles.title}>{moment.title}</Text>
      {moment.note !== null && (
        <Text variant="secondary" numberOfLines={3}>
          {moment.note}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ title: { marginTop: spacing.sm } });
