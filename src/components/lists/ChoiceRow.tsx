import type { ReactElement } from 'react';

import { SelectionMark } from '../SelectionMark';
import { ListRow, type ListRowProps } from './ListRow';

export interface ChoiceRowProps extends Omit<ListRowProps, 'role' | 'aria-checked' | 'trailing'> {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
}

/** A row that shows and announces whether it is selected. */
export function ChoiceRow({
  role = 'radio',
  isSelected,
  ...rowProps
}: ChoiceRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      trailing={<SelectionMark isSelected={isSelected} />}
    />
  );
}
