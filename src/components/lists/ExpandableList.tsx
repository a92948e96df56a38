import { useState, type ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';

import { Button } from '../Button';
import { Card } from '../Card';

const INITIAL_COUNT = 6;
const STEP_COUNT = 60;

interface ExpandableListProps<Item> {
  items: readonly Item[];
  /** Returns an element with a key. */
  renderItem: (item: Item) => ReactNode;
  /** A fixed first row. */
  header?: ReactNode;
  initialCount?: number;
}

/** A card of rows inside a scrolling screen. It renders a few, and more on request. */
export function ExpandableList<Item>({
  items,
  renderItem,
  header,
  initialCount = INITIAL_COUNT,
}: ExpandableListProps<Item>): ReactNode {
  const { t } = useLocalization();
  const [requestedCount, setRequestedCount] = useState(initialCount);
  // A button that hides one row would take as much room as that row.
  const visibleCount = items.length === requestedCount + 1 ? items.length : requestedCount;
  const nextCount = Math.min(STEP_COUNT, items.length - visibleCount);
  return (
    <Card isDivided>
      {header}
      {items.slice(0, visibleCount).map((item) => renderItem(item))}
      {nextCount > 0 && (
        <Button
          label={t('common.showMore', { count: nextCount })}
          variant="plain"
          onPress={() => setRequestedCount(visibleCount + STEP_COUNT)}
        />
      )}
    </Card>
  );
}
