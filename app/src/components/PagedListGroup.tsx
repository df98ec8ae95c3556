import { type ReactElement, type ReactNode, useState } from 'react';

import { formatCount } from '@towboard/domain';

import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

const FIRST_PAGE_SIZE = 10;
const NEXT_PAGE_SIZE = 100;

interface Props<Item> {
  header: string;
  footer?: string;
  /** A control for the whole group. */
  firstRow?: ReactNode;
  items: readonly Item[];
  /** Returns a row with a `key`. */
  renderItem: (item: Item) => ReactElement;
}

/** A group for a list that can have thousands of items. Without items it renders nothing. */
export function PagedListGroup<Item>({
  header,
  footer,
  firstRow,
  items,
  renderItem,
}: Props<Item>): ReactElement | null {
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  if (items.length === 0) return null;
  return (
    <ListGroup header={header} footer={footer}>
      {firstRow}
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <ListRow
          label="Show more"
          labelVariant="strong"
          labelColor="primary"
          value={`${formatCount(items.length - visibleCount)} left`}
          onPress={() => setVisibleCount(visibleCount + NEXT_PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}
