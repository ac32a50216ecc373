import { LIMITS } from '@crewdocket/domain/limits';
import { userUpdateSchema, type User } from '@crewdocket/domain/schemas/user';
import { useState } from 'react';

import { FormDialog } from '@/components/shared/form/FormDialog';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { Button } from '@/components/ui/Button';
import { useUpdateUser } from '@/hooks/console/team';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { pickEditedFields } from '@/lib/console/editedFields';
import { showToast } from '@/lib/toasts';

function EditPersonDialog({ user, onClose }: { user: User; onClose: () => void }) {
  const updateUser = useUpdateUser();
  const [defaultValues] = useState({ displayName: user.displayName, phone: user.phone });
  const form = useValidatedForm({
    schema: userUpdateSchema,
    defaultValues,
    async onSubmit(values) {
      // A colleague may have changed the other field meanwhile.
      const body = pickEditedFields(defaultValues, values);
      await updateUser.mutateAsync({ params: { id: user.id }, body });
      showToast('Details saved');
      onClose();
    },
  });

  return (
    <FormDialog title="Edit details" submitLabel="Save details" form={form} onClose={onClose}>
      <FormTextField
        autoFocus
        control={form.control}
        name="displayName"
        label="Name"
        hint="The username and reports already submitted do not change."
        maxLength={LIMITS.nameLength}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label="Phone"
        icon="phone"
        inputMode="tel"
        hint="Shown beside work that has not been seen or started."
        maxLength={LIMITS.nameLength}
      />
    </FormDialog>
  );
}

export function EditPersonButton({ user, small }: { user: User; small?: boolean }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        small={small}
        label="Edit details"
        icon="edit-2"
        variant="secondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <EditPersonDialog user={user} onClose={() => setIsOpen(false)} />}
    </>
  );
}
