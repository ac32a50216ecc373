import { matchesSearch } from '@crewdocket/domain/rules/searchText';
import { DELETED_USER_NAME } from '@crewdocket/domain/schemas/account';
import { useState, type Ref } from 'react';

import { Combobox } from '@/components/console/Combobox';
import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/theme';
import { useUsers } from '@/hooks/console/users';

interface AssigneesFieldProps {
  value: string[];
  error: string | undefined;
  ref: Ref<HTMLInputElement>;
  onChange: (assigneeIds: string[]) => void;
}

function AssigneeChip({ name, onRemove }: { name: string; onRemove: () => void }) {
  return (
    <Touchable aria-label={`Remove ${name}`} style={useStyles().chip} onPress={onRemove}>
      <AppText variant="caption" weight="semibold" color="info" numberOfLines={1}>
        {name}
      </AppText>
      <Icon name="x" size={13} color="info" />
    </Touchable>
  );
}

export function AssigneesField({ value, error, ref, onChange }: AssigneesFieldProps) {
  const { data: users = [] } = useUsers();
  const [search, setSearch] = useState('');
  const suggestions = users
    .filter(({ id, deactivatedAt }) => deactivatedAt === null && !value.includes(id))
    .filter(({ displayName, username }) => matchesSearch(search, displayName, username))
    .map((user) => ({ value: user.id, label: user.displayName, description: user.username }));

  function getName(assigneeId: string): string {
    const user = users.find(({ id }) => id === assigneeId);
    if (user === undefined) {
      return DELETED_USER_NAME;
    }
    return user.deactivatedAt === null ? user.displayName : `${user.displayName} (inactive)`;
  }

  function renderChip(assigneeId: string) {
    const removeAssignee = () => onChange(value.filter((id) => id !== assigneeId));
    return <AssigneeChip key={assigneeId} name={getName(assigneeId)} onRemove={removeAssignee} />;
  }

  return (
    <Combobox
      ref={ref}
      highlightFirst
      label="Assignees"
      placeholder="Add a person"
      value={search}
      error={error}
      suggestions={suggestions}
      leading={users.length > 0 && value.map(renderChip)}
      onChangeText={setSearch}
      onSelect={(suggestion) => {
        onChange([...value, suggestion.value]);
        setSearch('');
      }}
      onBackspaceWhenEmpty={() => onChange(value.slice(0, -1))}
      onBlur={() => setSearch('')}
    />
  );
}

const useStyles = createStyles(({ control, tones }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    minHeight: control.height - 14,
    paddingLeft: 10,
    paddingRight: 8,
    borderRadius: RADII.chip,
    backgroundColor: tones.info.tint,
  },
}));
