import { useProjects } from '@/hooks/console/projects';

import { SelectFilter, type FilterProps } from './SelectFilter';

export function ProjectFilter(filterProps: FilterProps) {
  const options = useProjects().data?.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <SelectFilter {...filterProps} label="Project" emptyLabel="All projects" options={options} />
  );
}
