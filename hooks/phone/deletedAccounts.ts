import { useMutation, useQuery } from '@tanstack/react-query';

import { useFormatter } from '@/contexts/FormatterContext';
import { usePhoneServices } from '@/contexts/ServicesContext';
import { eraseDeletedAccounts, findDeletedAccounts } from '@/lib/phone/session/deletedAccounts';
import { showErrorToast, showToast } from '@/lib/toasts';

/** Works without a session. Without a connection, no account counts as deleted. */
export function useDeletedAccounts(signedOutUserId: string | undefined) {
  const { formatMessage } = useFormatter();
  const services = usePhoneServices();
  const { data, isPending, refetch } = useQuery({
    queryKey: ['deletedAccounts', signedOutUserId],
    queryFn: () => findDeletedAccounts(services, signedOutUserId),
    retry: false,
    gcTime: 0,
  });
  const { erasableUserIds = [], isSignedOutUserDeleted = false } = data ?? {};
  const { mutate } = useMutation({
    mutationFn: () => eraseDeletedAccounts(services, erasableUserIds),
    onSuccess: () => showToast(formatMessage('entry.erased')),
    onError: showErrorToast,
    onSettled: () => refetch(),
  });

  return {
    isChecking: isPending,
    isSignedOutUserDeleted,
    hasErasableWork: erasableUserIds.length > 0,
    eraseWork: () => mutate(),
  };
}
