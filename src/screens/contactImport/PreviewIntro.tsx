import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useMemo } from 'react';

import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { ImportEntry } from '../../domain/contactMatching/importEntry';
import { formatCount } from '../../domain/formatting/formatCount';
import type { ImportSource } from './importStep';

interface PreviewIntroProps {
  source: ImportSource;
  entries: readonly ImportEntry[];
  onShareMore: () => void;
}

export function PreviewIntro({ source, entries, onShareMore }: PreviewIntroProps): ReactElement {
  const matchCount = useMemo(() => entries.filter(({ match }) => match).length, [entries]);
  const matchText = ` · ${formatCount(matchCount, 'is', 'are')} already in Keeper`;
  return (
    <>
      <Text variant="secondary">{`From ${source.title}${matchCount > 0 ? matchText : ''}`}</Text>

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
