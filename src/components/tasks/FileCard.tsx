import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactElement } from 'react';

import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { IconBadge } from '../IconBadge';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';
import { Text } from '../Text';

interface FileCardProps {
  fileName: string;
  /** What the file holds: "128 people, 96 photos". */
  summary: string;
  detail?: string;
}

export function FileCard({ fileName, summary, detail }: FileCardProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <ListGroup>
      <ListRow
        title={fileName}
        subtitle={summary}
        leading={!isNarrow && <IconBadge icon={FileCheck} tint="teal" size={44} />}
      >
        {detail ? <Text variant="secondary">{detail}</Text> : null}
      </ListRow>
    </ListGroup>
  );
}
