import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { FieldFrame } from '../../../components/fields/FieldFrame';
import { Sheet } from '../../../components/overlays/Sheet';
import { toggleItem } from '../../../domain/data/toggleItem';
import { useStoreState } from '../../../store/storeContext';
import { CircleForm } from '../../circles/CircleForm';
import type { SectionProps } from './sectionProps';

export function CirclesSection({ form, errors, onChange }: SectionProps): ReactElement {
  const circles = useStoreState(({ data }) => data.circles);
  const [isCreating, setIsCreating] = useState(false);

  const closeSheet = (): void => setIsCreating(false);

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
        <Chip title="New circle" icon={Plus} onPress={() => setIsCreating(true)} />
      </ChipGroup>
      <Sheet isOpen={isCreating} title="New circle" onClose={closeSheet}>
        <CircleForm
          circle={null}
          onClose={closeSheet}
          onAdded={({ id }) => onChange({ circleIds: [...form.circleIds, id] })}
        />
      </Sheet>
    </FieldFrame>
  );
}
