import type { Formatter } from '@crewdocket/domain/format';
import { matchesSearch, normalizeSearchText } from '@crewdocket/domain/rules/searchText';
import type { Conflict } from '@crewdocket/domain/schemas/availability';
import type { User } from '@crewdocket/domain/schemas/user';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { Combobox } from '@/components/console/Combobox';
import type { Suggestion } from '@/components/console/SuggestionList';
import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { useUsers } from '@/hooks/console/users';
import { AVAILABILITY_DISPLAY, describeOtherWork } from '@/lib/console/planner/conflictText';
import { getPersonName } from '@/lib/console/planner/timeOffText';

interface AssigneesFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string[]>;
  /** Holds the typed text, so that the form can object to a name that was not added. */
  searchName: FieldPathByValue<Values, string>;
  /** Everyone's conflicts at the time of the work. Undefined while they are unknown. */
  conflicts: Conflict[] | undefined;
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

function toSuggestion(
  user: User,
  conflicts: Conflict[] | undefined,
  formatter: Formatter,
): Suggestion {
  const findConflict = (kind: Conflict['kind']) =>
    conflicts?.find((each) => each.userId === user.id && each.kind === kind);
  const otherWork = findConflict('busy');
  const availability = (['away', 'busy'] as const).find(findConflict) ?? 'free';
  return {
    value: user.id,
    label: user.displayName,
    description: otherWork ? describeOtherWork(otherWork, formatter) : user.username,
    chip: conflicts && AVAILABILITY_DISPLAY[availability],
  };
}

export function AssigneesField<Values extends FieldValues, Output>(
  props: AssigneesFieldProps<Values, Output>,
) {
  const { control, name, searchName, conflicts } = props;
  const formatter = useFormatter();
  const { data: users = [] } = useUsers();
  const assignees = useController({ control, name });
  const search = useController({ control, name: searchName });
  const assigneeIds: string[] = assignees.field.value;
  const text: string = search.field.value;
  const matches = users
    .filter(({ id, deactivatedAt }) => deactivatedAt === null && !assigneeIds.includes(id))
    .filter(({ displayName, username }) => matchesSearch(text, displayName, username));

  function addAssignee(userId: string): void {
    assignees.field.onChange([...assigneeIds, userId]);
    search.field.onChange('');
  }

  function addTypedPerson(): void {
    const [person, namesake] = matches.filter(
      ({ displayName }) => normalizeSearchText(displayName) === normalizeSearchText(text),
    );
    if (person !== undefined && namesake === undefined) {
      addAssignee(person.id);
    }
  }

  function renderChip(assigneeId: string) {
    const isInactive = users.some(
      ({ id, deactivatedAt }) => id === assigneeId && deactivatedAt !== null,
    );
    const personName = getPersonName(assigneeId, users);
    return (
      <AssigneeChip
        key={assigneeId}
        name={isInactive ? `${personName} (inactive)` : personName}
        onRemove={() => assignees.field.onChange(assigneeIds.filter((id) => id !== assigneeId))}
      />
    );
  }

  return (
    <Combobox
      ref={(input) => [assignees, search].forEach(({ field }) => field.ref(input))}
      highlightFirst
      label="Assignees"
      placeholder="Add a person"
      value={text}
      error={(search.fieldState.error ?? assignees.fieldState.error)?.message}
      suggestions={matches.map((user) => toSuggestion(user, conflicts, formatter))}
      leading={users.length > 0 && assigneeIds.map(renderChip)}
      onChangeText={search.field.onChange}
      onSelect={({ value }) => addAssignee(value)}
      onBackspaceWhenEmpty={() => assignees.field.onChange(assigneeIds.slice(0, -1))}
      onBlur={addTypedPerson}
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
