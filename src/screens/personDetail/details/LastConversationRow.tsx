import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardLabel } from '../../../components/CardLabel';
import { useLocale } from '../../../components/localeContext';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { joinLabels, joinWithCommas } from '../../../domain/formatting/joinLabels';
import type { Moment } from '../../../domain/moments/moment';
import { useToday } from '../../../store/storeContext';
import { spacing } from '../../../theme/metrics';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { MOMENT_KIND_STYLES } from '../../momentEditor/momentKindStyles';

interface LastConversationRowProps {
  moment: Moment;
  onPress: () => void;
}

export function LastConversationRow({ moment, onPress }: LastConversationRowProps): ReactElement {
  const { formatShortDate } = useLocale();
  const isLargeText = useIsLargeText();
  const captionParts = ['Last conversation', formatShortDate(moment.date, useToday())];
  return (
    <Touchable
      label={joinWithCommas(joinLabels(...captionParts), moment.title, moment.note)}
      accessibilityHint="Edits the moment"
      onPress={onPress}
    >
      <CardLabel
        icon={MOMENT_KIND_STYLES[moment.kind].icon}
        title={isLargeText ? captionParts.join('\n') : joinLabels(...captionParts)}
      />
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
