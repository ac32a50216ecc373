import { devicesApi } from '@crewdocket/domain/api/devices';
import { licencesApi } from '@crewdocket/domain/api/licences';
import { createApiError } from '@crewdocket/domain/errors';
import { formatCount } from '@crewdocket/domain/format';
import type { PaymentRequest } from '@crewdocket/domain/schemas/licence';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';

import { useApi } from '@/contexts/ApiContext';
import { clearPaymentId, getOrCreatePaymentId } from '@/lib/console/team/paymentIds';
import { invalidateRecords, isTransientError } from '@/lib/queryClient';
import type { Api } from '@/lib/sessionApi';
import { showErrorToast, showToast } from '@/lib/toasts';

import { useLicencePayments } from './licences';

const UNKNOWN_OUTCOME = {
  message:
    'No answer came, so the payment may or may not be recorded. Trying again cannot pay twice.',
};

async function sendPayment(api: Api, payment: PaymentRequest, approvedIds: string[]) {
  const request =
    approvedIds.length === 0
      ? api.request(licencesApi.pay, { body: payment })
      : api.request(devicesApi.approve, { body: { deviceIds: approvedIds, payment } });
  await request.catch((error: Error) => {
    throw isTransientError(error) ? createApiError('unavailable', UNKNOWN_OUTCOME) : error;
  });
}

function describeSuccess(approvedCount: number): string {
  return approvedCount === 0
    ? 'Payment recorded'
    : `Payment recorded and ${formatCount(approvedCount, 'device')} approved`;
}

/**
 * The payment for `deviceIds`, which also approves `approvedIds`. However often it is sent, it is
 * recorded once. Its outcome is shown even if the calling component has unmounted.
 */
export function useLicencePayment(deviceIds: string[], approvedIds: string[]) {
  const api = useApi();
  const queryClient = useQueryClient();
  const selectionKey = [deviceIds, approvedIds].map((ids) => [...ids].sort().join()).join(' ');
  const paymentId = useMemo(() => getOrCreatePaymentId(selectionKey), [selectionKey]);
  const { data: payments } = useLicencePayments();

  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: () => sendPayment(api, { paymentId, deviceIds }, approvedIds),
    onSuccess() {
      clearPaymentId(selectionKey);
      showToast(describeSuccess(approvedIds.length));
    },
    onError(failure) {
      if (!isMountedRef.current) {
        showErrorToast(failure);
      }
    },
    onSettled: () => void invalidateRecords(queryClient, ['device']),
  });

  return {
    isPending,
    error,
    /** Undefined until it is known whether an earlier attempt, whose response was lost, succeeded. */
    isAlreadyRecorded:
      isPending || isSuccess ? false : payments?.some(({ id }) => id === paymentId),
    confirmPayment: (onRecorded: () => void) => mutate(undefined, { onSuccess: onRecorded }),
    /** Makes the next payment for the same devices a new one. */
    acknowledgePayment: () => clearPaymentId(selectionKey),
  };
}
