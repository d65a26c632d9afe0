import { type ReactNode, startTransition, useState } from 'react';

import { Row } from './Row';
import { SortableRows, type SortableRowsProps } from './SortableRows';

const PAGE_SIZE = 50;
const LAST_ROW_COUNT = 3;
const MIN_HIDDEN_COUNT = 5;

/**
 * `SortableRows` for a list of any length. Sortable rows cannot be recycled, so a long list mounts a
 * page at a time. Its last rows are always drawn, so that an appended item is visible.
 */
export function PagedSortableRows<Item extends { id: string }>(
  props: SortableRowsProps<Item>,
): ReactNode {
  const { items, renderItem, onMove } = props;
  const [firstRowCount, setFirstRowCount] = useState(PAGE_SIZE);
  const lastRowsIndex = items.length - LAST_ROW_COUNT;
  const hiddenCount = lastRowsIndex - firstRowCount;
  const hasHiddenRows = hiddenCount >= MIN_HIDDEN_COUNT;

  return (
    <>
      <SortableRows {...props} items={hasHiddenRows ? items.slice(0, firstRowCount) : items} />
      {hasHiddenRows && (
        <>
          <Row
            icon="ellipsis-horizontal"
            label="Show more"
            value={`${hiddenCount} hidden`}
            indicator={null}
            onPress={() => startTransition(() => setFirstRowCount(firstRowCount + PAGE_SIZE))}
          />
          <SortableRows
            {...props}
            items={items.slice(lastRowsIndex)}
            renderItem={(item, index) => renderItem(item, lastRowsIndex + index)}
            onMove={(item, toIndex) => onMove(item, lastRowsIndex + toIndex)}
          />
        </>
      )}
    </>
  );
}
