import { useUsers } from '@/hooks/console/users';

import { SelectFilter, type FilterProps } from './SelectFilter';

export function PersonFilter(filterProps: FilterProps) {
  const options = useUsers().data?.map(({ id, displayName }) => ({
    value: id,
    label: displayName,
  }));
  return <SelectFilter {...filterProps} label="Person" emptyLabel="Everyone" options={options} />;
}
