import { useState, type ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { type IconName } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { RadioIcon } from '@/components/ui/radio-icon';
import { Sheet } from '@/components/ui/sheet';
import type { SortOrder } from '@/lib/collection-list';

const SORT_ORDERS: SortOrder[] = ['value', 'dateAdded', 'name'];

const SORT_OPTIONS: Record<SortOrder, { title: string; subtitle: string; icon: IconName }> = {
  value: { title: 'Value', subtitle: 'Highest first', icon: 'pricetag-outline' },
  dateAdded: { title: 'Date added', subtitle: 'Newest first', icon: 'calendar-outline' },
  name: { title: 'Name', subtitle: 'A to Z', icon: 'text-outline' },
};

interface SortChipProps {
  value: SortOrder;
  onChange: (sortOrder: SortOrder) => void;
}

/** Shows the sort order and opens a sheet to change it. */
export function SortChip({ value, onChange }: SortChipProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { title } = SORT_OPTIONS[value];

  function selectSortOrder(sortOrder: SortOrder): void {
    onChange(sortOrder);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Chip
        icon="swap-vertical"
        label={title}
        accessibilityLabel={`Sort by: ${title}`}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title="Sort by" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <ListGroup>
          {SORT_ORDERS.map((sortOrder) => (
            <ListRow
              key={sortOrder}
              {...SORT_OPTIONS[sortOrder]}
              accessibilityRole="radio"
              aria-checked={sortOrder === value}
              trailing={<RadioIcon isSelected={sortOrder === value} />}
              onPress={() => selectSortOrder(sortOrder)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
