import { type ReactNode, useState } from 'react';

import { ActionButton } from '../../components/ui/ActionButton';
import { ListGroup } from '../../components/ui/ListGroup';

const PAGE_SIZE = 20;

interface PagedListGroupProps<Item> {
  items: Item[];
  renderRow: (item: Item) => ReactNode;
}

export function PagedListGroup<Item>({ items, renderRow }: PagedListGroupProps<Item>) {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <>
      <ListGroup>{items.slice(0, rowCount).map(renderRow)}</ListGroup>
      {items.length > rowCount && (
        <ActionButton
          variant="secondary"
          label="Show older"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
