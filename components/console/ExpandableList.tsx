import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';

const EXPANSION_ITEM_COUNT = 100;

interface ExpandableListProps<Item> {
  items: readonly Item[];
  initialCount: number;
  /** Must return an element with a key. */
  renderItem: (item: Item, index: number) => ReactNode;
}

/** The first items of a list that is already loaded, and a button that reveals more. */
export function ExpandableList<Item>({
  items,
  initialCount,
  renderItem,
}: ExpandableListProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const nextCount = Math.min(items.length - visibleCount, EXPANSION_ITEM_COUNT);

  return (
    <Column>
      {items.slice(0, visibleCount).map(renderItem)}
      {nextCount > 0 && (
        <Button
          small
          label={`Show ${nextCount} more`}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + EXPANSION_ITEM_COUNT)}
        />
      )}
    </Column>
  );
}
