import { licencesApi } from '@crewdocket/domain/api/licences';
import { useMemo } from 'react';

import { clearPaymentId, getOrCreatePaymentId } from '@/lib/console/team/paymentIds';

import { usePagedList } from '../useApiList';
import { useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';

export function useLicencePrice() {
  return useApiQuery(licencesApi.getPrice, {}, { dependsOn: [] });
}

export function useLicencePayments() {
  return usePagedList(licencesApi.listPayments, {}, { dependsOn: ['device'] });
}

/** The payment for one selection of devices. However often it is sent, it is recorded once. */
export function useLicencePayment(deviceIds: string[]) {
  const selectionKey = [...deviceIds].sort().join();
  const paymentId = useMemo(() => getOrCreatePaymentId(selectionKey), [selectionKey]);
  const { data: payments = [] } = useLicencePayments();
  const { mutate, isPending, isSuccess, error } = useApiMutation(licencesApi.pay, {
    changes: ['device'],
  });

  function sendPayment(onRecorded: () => void): void {
    function onSuccess(): void {
      clearPaymentId(selectionKey);
      onRecorded();
    }
    mutate({ body: { paymentId, deviceIds } }, { onSuccess });
  }

  // True when an earlier attempt reached the server but its response was lost.
  const isAlreadyRecorded = !isPending && !isSuccess && payments.some(({ id }) => id === paymentId);
  return { sendPayment, isPending, error, isAlreadyRecorded };
}
