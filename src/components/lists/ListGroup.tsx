import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ListGroupItem } from './ListGroupItem';

interface ListGroupProps {
  children: ReactNode;
  dividerInset?: number;
}

/** A card of rows with dividers between them. */
export function ListGroup({ children, dividerInset }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          dividerInset={dividerInset}
        >
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}
