import { SearchField } from '@/components/ui/SearchField';
import { useUrlParams } from '@/hooks/console/useUrlParams';

/** A toolbar's search box. Its text is the URL's `search` parameter. */
export function SearchFilter({ label, minWidth = 160 }: { label: string; minWidth?: number }) {
  const { params, replaceParams } = useUrlParams<'search'>();
  return (
    <SearchField
      label={label}
      value={params.search ?? ''}
      containerStyle={{ flexGrow: 3, flexBasis: minWidth }}
      onChange={(search) => replaceParams({ search })}
    />
  );
}
