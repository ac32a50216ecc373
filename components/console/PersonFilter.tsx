import type { FieldProps } from '@/components/ui/Field';
import { SelectField } from '@/components/ui/SelectField';
import { useUsers } from '@/hooks/console/users';

interface PersonFilterProps extends Pick<FieldProps, 'containerStyle'> {
  /** A user id, or undefined for everyone. */
  value: string | undefined;
  onChange: (userId: string | undefined) => void;
}

export function PersonFilter({ value = '', containerStyle, onChange }: PersonFilterProps) {
  const { data: users = [] } = useUsers();
  return (
    <SelectField
      hideLabel
      label="Person"
      emptyLabel="Everyone"
      options={users.map(({ id, displayName }) => ({ value: id, label: displayName }))}
      value={value}
      containerStyle={containerStyle}
      onChange={(userId) => onChange(userId || undefined)}
    />
  );
}
