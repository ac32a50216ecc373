import type { ComponentProps } from 'react';

import { Checkbox } from '@/components/ui/Checkbox';

import type { TableColumn } from './RecordTable';

type CheckboxProps = ComponentProps<typeof Checkbox>;

/** A row for which `getRowProps` returns false has no checkbox. */
export function buildSelectionColumn<Item>(
  headerProps: CheckboxProps,
  getRowProps: (item: Item) => CheckboxProps | false,
): TableColumn<Item> {
  return {
    title: 'Select',
    width: 34,
    interactive: true,
    header: <Checkbox hideLabel {...headerProps} />,
    renderCell(item) {
      const rowProps = getRowProps(item);
      return rowProps && <Checkbox hideLabel {...rowProps} />;
    },
  };
}
