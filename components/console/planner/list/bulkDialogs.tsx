import { replaceAssignee } from '@crewdocket/domain/rules/assignees';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { z } from 'zod';

import { FormSelectField } from '@/components/console/form/FormSelectField';
import { FormDialog } from '@/components/shared/form/FormDialog';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { useAccount } from '@/contexts/AccountContext';
import { useUsers } from '@/hooks/console/users';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { moveByDays, type ItemEdit } from '@/lib/console/planner/bulkChanges';
import { listPersonOptions } from '@/lib/console/planner/workForm';
import { formatItemCount, type WorkItem } from '@/lib/console/planner/workItem';

const MAX_DAY_COUNT = 366;
const DIRECTION_OPTIONS = [
  { value: 'later', label: 'Later' },
  { value: 'earlier', label: 'Earlier' },
];

const reassignmentSchema = z.object({
  oldId: z.string(),
  newId: z.string().min(1, 'Choose a person'),
});
const moveSchema = z.object({
  dayCount: z.coerce
    .number<string>(`Enter a whole number from 1 to ${MAX_DAY_COUNT}`)
    .int()
    .min(1)
    .max(MAX_DAY_COUNT),
  direction: z.string(),
});

interface BulkDialogProps {
  items: WorkItem[];
  onApply: (edits: ItemEdit[], verb: string) => Promise<void>;
  onClose: () => void;
}

export function ReassignDialog({ items, onApply, onClose }: BulkDialogProps) {
  const { data: users } = useUsers();
  const assigneeOptions = uniqBy(
    items.flatMap(({ assignees }) =>
      assignees.map(({ userId, displayName }) => ({ value: userId, label: displayName })),
    ),
    ({ value }) => value,
  );
  const commonAssignee = assigneeOptions.find(({ value }) =>
    items.every(({ assigneeIds }) => assigneeIds.includes(value)),
  );
  const form = useValidatedForm({
    schema: reassignmentSchema,
    defaultValues: { oldId: commonAssignee?.value ?? '', newId: '' },
    onSubmit({ oldId, newId }) {
      const edits = items.map((item) => ({
        item,
        assigneeIds: oldId === '' ? [newId] : replaceAssignee(item.assigneeIds, oldId, newId),
      }));
      return onApply(edits, 'reassigned');
    },
  });

  return (
    <FormDialog
      title={`Reassign ${formatItemCount(items)}`}
      submitLabel="Reassign"
      form={form}
      onClose={onClose}
    >
      <FormSelectField
        control={form.control}
        name="oldId"
        label="From"
        emptyLabel="Everyone on them"
        options={assigneeOptions}
      />
      <FormSelectField
        control={form.control}
        name="newId"
        label="To"
        emptyLabel="Choose a person"
        options={listPersonOptions(users)}
      />
    </FormDialog>
  );
}

export function MoveDialog({ items, onApply, onClose }: BulkDialogProps) {
  const { timeZone } = useAccount().company;
  const form = useValidatedForm({
    schema: moveSchema,
    defaultValues: { dayCount: '1', direction: 'later' },
    onSubmit({ dayCount, direction }) {
      const signedCount = direction === 'later' ? dayCount : -dayCount;
      return onApply(
        items.map((item) => moveByDays(item, signedCount, timeZone)),
        'moved',
      );
    },
  });

  return (
    <FormDialog
      title={`Move ${formatItemCount(items)}`}
      description="Each keeps its time of day and its people."
      submitLabel="Move"
      form={form}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        selectTextOnFocus
        control={form.control}
        name="dayCount"
        label="Days"
        inputMode="numeric"
        maxLength={3}
      />
      <FormSelectField
        control={form.control}
        name="direction"
        label="Direction"
        options={DIRECTION_OPTIONS}
      />
    </FormDialog>
  );
}
