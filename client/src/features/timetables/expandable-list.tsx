import { type ReactNode, useState } from 'react';

import { Button } from '../../ui/button';
import { RowPanel } from '../../ui/panel';

const INCREMENT_COUNT = 100;

interface ExpandableListProps<Item> {
  items: readonly Item[];
  initialCount: number;
  /** Returns a row with a key. */
  renderItem: (item: Item, index: number) => ReactNode;
}

/** A panel with the first rows of a long list, and a button for more. */
export function ExpandableList<Item>({
  items,
  initialCount,
  renderItem,
}: ExpandableListProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const hiddenCount = items.length - visibleCount;
  return (
    <RowPanel>
      {items.slice(0, visibleCount).map(renderItem)}
      {hiddenCount > 0 && (
        <Button
          mode="text"
          label={`Show ${Math.min(hiddenCount, INCREMENT_COUNT)} more`}
          onPress={() => setVisibleCount(visibleCount + INCREMENT_COUNT)}
        />
      )}
    </RowPanel>
  );
}
