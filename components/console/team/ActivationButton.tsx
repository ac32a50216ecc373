import { DELIVERY_PERIOD_DAYS } from '@crewdocket/domain/rules/deviceAccess';
import type { User } from '@crewdocket/domain/schemas/user';

import { Button } from '@/components/ui/Button';
import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { useDeactivateUser, useReactivateUser } from '@/hooks/console/team';
import { showErrorToast, showToast } from '@/lib/toasts';

export function ActivationButton({ user }: { user: User }) {
  const deactivateUser = useDeactivateUser();
  const reactivateUser = useReactivateUser();
  const { confirm, confirmDialog } = useConfirmDialog();
  const params = { id: user.id };

  function handleReactivate(): void {
    reactivateUser
      .mutateAsync({ params })
      .then(() => showToast(`${user.displayName} can sign in again`), showErrorToast);
  }

  async function confirmDeactivation(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Deactivate ${user.displayName}?`,
      message: `They lose access at once. For ${DELIVERY_PERIOD_DAYS} days their phone can still send the reports and hours that it holds, unless you remove it. You can then hand over their unfinished work.`,
      confirmLabel: 'Deactivate',
      destructive: true,
    });
    if (isConfirmed) {
      await deactivateUser.mutateAsync({ params });
      showToast(`${user.displayName} was deactivated`, {
        label: 'Undo',
        onPress: handleReactivate,
      });
    }
  }

  if (user.deactivatedAt !== null) {
    return (
      <Button
        small
        label="Reactivate"
        icon="user-check"
        variant="secondary"
        loading={reactivateUser.isPending}
        onPress={handleReactivate}
      />
    );
  }
  return (
    <>
      <Button
        small
        label="Deactivate"
        icon="user-x"
        variant="danger"
        loading={deactivateUser.isPending}
        onPress={() => void confirmDeactivation().catch(showErrorToast)}
      />
      {confirmDialog}
    </>
  );
}
