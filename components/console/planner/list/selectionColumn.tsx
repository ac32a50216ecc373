import { isClosedStatus } from '@crewdocket/domain/rules/workStatus';

import type { TableColumn } from '@/components/console/RecordTable';
import { buildSelectionColumn } from '@/components/console/selectionColumn';
import type { WorkSelection } from '@/hooks/console/planner/useWorkSelection';
import type { WorkItem } from '@/lib/console/planner/workItem';
import { showErrorToast } from '@/lib/toasts';

export function buildWorkSelectionColumn(
  selection: WorkSelection,
  subject: string,
): TableColumn<WorkItem> {
  const { items, selectableItems, selectAll, clearSelection, toggleItem } = selection;
  return buildSelectionColumn(
    {
      label: `Select all ${subject}`,
      disabled: selectableItems.length === 0,
      value: items.length > 0 && items.length === selectableItems.length,
      onChange: (isChecked) =>
        isChecked ? void selectAll().catch(showErrorToast) : clearSelection(),
    },
    (item) =>
      !isClosedStatus(item.status) && {
        label: `Select ${item.title}`,
        disabled: !selectableItems.includes(item),
        value: items.includes(item),
        onChange: () => toggleItem(item),
      },
  );
}
