import { LIMITS } from '@crewdocket/domain/limits';
import { userUpdateSchema, type User } from '@crewdocket/domain/schemas/user';
import { useState } from 'react';

import { FormDialog } from '@/components/shared/form/FormDialog';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { Button } from '@/components/ui/Button';
import { useUpdateUser } from '@/hooks/console/team';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/lib/toasts';

function RenameDialog({ user, onClose }: { user: User; onClose: () => void }) {
  const renameUser = useUpdateUser();
  const form = useValidatedForm({
    schema: userUpdateSchema,
    defaultValues: { displayName: user.displayName },
    async onSubmit(body) {
      await renameUser.mutateAsync({ params: { id: user.id }, body });
      showToast('Name saved');
      onClose();
    },
  });

  return (
    <FormDialog title="Rename" submitLabel="Save name" form={form} onClose={onClose}>
      <FormTextField
        autoFocus
        control={form.control}
        name="displayName"
        label="Name"
        hint="The username and reports already submitted do not change"
        maxLength={LIMITS.nameLength}
      />
    </FormDialog>
  );
}

export function RenameButton({ user, small }: { user: User; small?: boolean }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        small={small}
        label="Rename"
        icon="edit-2"
        variant="secondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RenameDialog user={user} onClose={() => setIsOpen(false)} />}
    </>
  );
}
