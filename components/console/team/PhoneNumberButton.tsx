import { LIMITS } from '@crewdocket/domain/limits';
import { userUpdateSchema, type User } from '@crewdocket/domain/schemas/user';
import { useState } from 'react';

import { FormDialog } from '@/components/shared/form/FormDialog';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { Button } from '@/components/ui/Button';
import { useUpdateUser } from '@/hooks/console/team';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/lib/toasts';

function PhoneNumberDialog({ user: { id, phone }, onClose }: { user: User; onClose: () => void }) {
  const updateUser = useUpdateUser();
  const form = useValidatedForm({
    schema: userUpdateSchema,
    defaultValues: { phone },
    async onSubmit(body) {
      await updateUser.mutateAsync({ params: { id }, body });
      showToast('Phone number saved');
      onClose();
    },
  });

  return (
    <FormDialog
      title="Phone number"
      description="Shown beside work that this person has not seen."
      submitLabel="Save number"
      form={form}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="phone"
        label="Number"
        inputMode="tel"
        maxLength={LIMITS.nameLength}
      />
    </FormDialog>
  );
}

export function PhoneNumberButton({ user }: { user: User }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        small
        label="Phone number"
        icon="phone"
        variant="secondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PhoneNumberDialog user={user} onClose={() => setIsOpen(false)} />}
    </>
  );
}
