import type { MessageOrText } from '@crewdocket/domain/i18n/message';
import { createStore } from 'zustand/vanilla';

import { explainError } from './errorMessages';

export interface Toast {
  message: MessageOrText;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

/** One toast at a time: a new one replaces the current one. */
export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, action?: Toast['action']): void {
  toastStore.setState({ toast: { message, action } });
}

export function showErrorToast(error: unknown): void {
  toastStore.setState({ toast: { message: explainError(error), isError: true } });
}

export function dismissToast(): void {
  toastStore.setState({ toast: null });
}
