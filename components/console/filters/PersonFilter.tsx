import { useLeavers } from '@/hooks/console/leavers';
import { useUsers } from '@/hooks/console/users';

import { SelectFilter, type FilterProps } from './SelectFilter';

export function PersonFilter(filterProps: FilterProps) {
  const { data: users } = useUsers();
  // The list of users lacks deleted accounts, whose unfinished work must still be found.
  const deletedUsers = useLeavers().filter(({ isDeleted }) => isDeleted);
  const people = users && [...users, ...deletedUsers];
  const options = people?.map(({ id, displayName }) => ({
    value: id,
    label: displayName,
  }));
  return <SelectFilter {...filterProps} label="Person" emptyLabel="Everyone" options={options} />;
}
