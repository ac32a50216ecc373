import { isClosedStatus } from '@crewdocket/domain/rules/workStatus';

import type { TableColumn } from '@/components/console/RecordTable';
import { Checkbox } from '@/components/ui/Checkbox';
import type { WorkSelection } from '@/hooks/console/planner/useWorkSelection';
import type { WorkItem } from '@/lib/console/planner/workItem';
import { showErrorToast } from '@/lib/toasts';

export function buildSelectionColumn(
  selection: WorkSelection,
  subject: string,
): TableColumn<WorkItem> {
  const { items, selectableItems, selectAll, clearSelection, toggleItem } = selection;
  return {
    title: 'Select',
    width: 34,
    interactive: true,
    header: (
      <Checkbox
        hideLabel
        label={`Select all ${subject}`}
        disabled={selectableItems.length === 0}
        value={items.length > 0 && items.length === selectableItems.length}
        onChange={(isChecked) =>
          isChecked ? void selectAll().catch(showErrorToast) : clearSelection()
        }
      />
    ),
    renderCell: (item) =>
      !isClosedStatus(item.status) && (
        <Checkbox
          hideLabel
          label={`Select ${item.title}`}
          disabled={!selectableItems.includes(item)}
          value={items.includes(item)}
          onChange={() => toggleItem(item)}
        />
      ),
  };
}
