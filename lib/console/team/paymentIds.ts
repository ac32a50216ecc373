// A selection of devices keeps one payment id until its payment is known to be recorded. A retry,
// also after a reload, therefore cannot pay twice, and no other selection uses that id.
import { generateId } from '@/lib/console/generateId';

const STORAGE_PREFIX = 'crewdocket.paymentId.';

export function getOrCreatePaymentId(selectionKey: string): string {
  const paymentId = sessionStorage.getItem(STORAGE_PREFIX + selectionKey) ?? generateId();
  sessionStorage.setItem(STORAGE_PREFIX + selectionKey, paymentId);
  return paymentId;
}

export function clearPaymentId(selectionKey: string): void {
  sessionStorage.removeItem(STORAGE_PREFIX + selectionKey);
}
