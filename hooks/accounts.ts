// Mutations of the signed-in user's own account, for the console and the phone app.
import { accountsApi } from '@crewdocket/domain/api/accounts';

import { useApiMutation } from './useApiMutation';

export function useChangePassword() {
  return useApiMutation(accountsApi.changePassword, { changes: [] });
}

export function useDeleteAccount() {
  return useApiMutation(accountsApi.deleteAccount, { changes: [] });
}

export function useDeleteCompany() {
  return useApiMutation(accountsApi.deleteCompany, { changes: [] });
}

export function useChangeEmail() {
  return useApiMutation(accountsApi.changeEmail, { changes: ['user'] });
}

export function useCancelEmailChange() {
  return useApiMutation(accountsApi.cancelEmailChange, { changes: ['user'] });
}

export function useSendEmailCode() {
  return useApiMutation(accountsApi.sendEmailCode, { changes: [] });
}

export function useConfirmEmail() {
  return useApiMutation(accountsApi.confirmEmail, { changes: ['user'] });
}
