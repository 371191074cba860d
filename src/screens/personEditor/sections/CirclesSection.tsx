import type { ReactElement } from 'react';

import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { FieldFrame } from '../../../components/FieldFrame';
import { toggleItem } from '../../../domain/data/toggleItem';
import { useStoreState } from '../../../store/storeContext';
import type { SectionProps } from './sectionProps';

export function CirclesSection({ form, errors, onChange }: SectionProps): ReactElement {
  const circles = useStoreState((state) => state.data.circles);
  return (
    <FieldFrame error={errors.circleIds}>
      <ChipGroup>
        {circles.map(({ id, name, color }) => (
          <Chip
            key={id}
            role="checkbox"
            title={name}
            dotColor={color}
            isSelected={form.circleIds.includes(id)}
            onPress={() => onChange({ circleIds: toggleItem(form.circleIds, id) })}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
