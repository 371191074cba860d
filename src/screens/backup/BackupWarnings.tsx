import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';

import { Notice } from '../../components/Notice';
import type { BackupWarning } from '../../domain/backup/backupWarning';
import { formatCount, formatPersonCount } from '../../domain/formatting/formatCount';

const COLLAPSED_NAME_COUNT = 3;

const WARNING_TEXTS: { kind: BackupWarning['kind']; getTitle(count: number): string }[] = [
  {
    kind: 'missingPhoto',
    getTitle: (count) => `${formatCount(count, 'photo is', 'photos are')} missing`,
  },
  {
    kind: 'undecodablePhoto',
    getTitle: (count) => `${formatCount(count, 'photo')} can’t be read`,
  },
  {
    kind: 'unknownCircle',
    getTitle: (count) => `A circle is missing for ${formatPersonCount(count)}`,
  },
];

/** One notice for each kind of warning, with the names of the people concerned. */
export function BackupWarnings({ warnings }: { warnings: readonly BackupWarning[] }): ReactElement {
  return (
    <>
      {WARNING_TEXTS.map(({ kind, getTitle }) => {
        const names = warnings.filter((item) => item.kind === kind).map((item) => item.personName);
        return (
          names.length > 0 && (
            <WarningNotice key={kind} title={getTitle(names.length)} names={names} />
          )
        );
      })}
    </>
  );
}

function WarningNotice({ title, names }: { title: string; names: string[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownNames = isExpanded ? names : names.slice(0, COLLAPSED_NAME_COUNT);
  const hiddenCount = names.length - shownNames.length;
  const suffix = hiddenCount > 0 ? ` and ${formatCount(hiddenCount, 'other')}` : '';
  return (
    <Notice
      icon={TriangleAlert}
      title={title}
      message={`Everything else is included for ${shownNames.join(', ')}${suffix}.`}
      action={
        hiddenCount > 0 ? { title: 'Show all', onPress: () => setIsExpanded(true) } : undefined
      }
    />
  );
}
