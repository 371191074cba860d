import type { ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { MOMENT_KINDS, type MomentKind } from '../../domain/moments/moment';
import { MOMENT_KIND_STYLES } from './momentKindStyles';

interface KindChipsProps {
  value: MomentKind;
  onChange: (kind: MomentKind) => void;
  /** Only "Talked today" creates `Contact`, so it is offered only to a moment that has it. */
  hasContactKind: boolean;
}

export function KindChips({ value, onChange, hasContactKind }: KindChipsProps): ReactElement {
  return (
    <ChipGroup role="radiogroup" aria-label="Kind">
      {MOMENT_KINDS.filter((kind) => hasContactKind || kind !== 'Contact').map((kind) => (
        <Chip
          key={kind}
          role="radio"
          title={kind}
          icon={MOMENT_KIND_STYLES[kind].icon}
          isSelected={kind === value}
          onPress={() => onChange(kind)}
        />
      ))}
    </ChipGroup>
  );
}
