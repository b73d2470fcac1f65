import { type ReactNode, useState } from 'react';

import { ActionButton } from './ActionButton';
import { ListGroup } from './ListGroup';

interface PagedListGroupProps<Item> {
  /** Newest first. */
  items: Item[];
  pageSize?: number;
  renderRow: (item: Item) => ReactNode;
}

export function PagedListGroup<Item>({
  items,
  pageSize = 20,
  renderRow,
}: PagedListGroupProps<Item>) {
  const [rowCount, setRowCount] = useState(pageSize);
  return (
    <>
      <ListGroup>{items.slice(0, rowCount).map(renderRow)}</ListGroup>
      {items.length > rowCount && (
        <ActionButton
          variant="secondary"
          label="Show older"
          onPress={() => setRowCount(rowCount + pageSize)}
        />
      )}
    </>
  );
}
