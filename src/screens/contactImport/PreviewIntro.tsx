import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { ImportEntry } from '../../domain/contactMatching/importEntry';
import { formatCount, formatPersonCount } from '../../domain/formatting/formatCount';
import type { ImportSource } from './importStep';

interface PreviewIntroProps {
  source: ImportSource;
  entries: readonly ImportEntry[];
  onShareMore: () => void;
}

export function PreviewIntro({ source, entries, onShareMore }: PreviewIntroProps): ReactElement {
  const matchCount = useMemo(() => entries.filter(({ match }) => match).length, [entries]);
  const title = `${formatPersonCount(entries.length)} found`;
  const matchText = ` · ${formatCount(matchCount, 'is', 'are')} already in Keeper`;
  useAnnouncement(title);
  return (
    <>
      <View>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text variant="secondary">{`From ${source.title}${matchCount > 0 ? matchText : ''}`}</Text>
      </View>
      {source.isAccessLimited && (
        <Notice
          icon={Lock}
          message="Keeper sees only the contacts that you shared with it."
          action={{ title: 'Share more contacts', onPress: onShareMore }}
        />
      )}
    </>
  );
}
