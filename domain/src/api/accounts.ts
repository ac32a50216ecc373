import type { Endpoint } from './endpoint';
import {
  emailChangeSchema,
  emailConfirmationSchema,
  passwordChangeSchema,
  passwordConfirmationSchema,
  passwordResetSchema,
  resetCodeRequestSchema,
  userIdsSchema,
} from '../schemas/account';
import { idParamsSchema } from '../schemas/primitives';

export const accountsApi = {
  changeEmail: {
    method: 'PUT',
    path: '/me/email',
    access: 'console',
    summary:
      "Change the caller's e-mail address; a confirmed one stays until the new one is confirmed",
    body: emailChangeSchema,
  },
  cancelEmailChange: {
    method: 'DELETE',
    path: '/me/email/pending',
    access: 'console',
    summary: "Discard the caller's new address, and keep the confirmed one",
  },
  sendEmailCode: {
    method: 'POST',
    path: '/me/email/code',
    waitsForMail: true,
    access: 'console',
    summary: "Mail a confirmation code to the caller's address",
  },
  confirmEmail: {
    method: 'POST',
    path: '/me/email/confirm',
    access: 'console',
    summary: "Confirm the caller's address with the mailed code",
    body: emailConfirmationSchema,
  },
  changePassword: {
    method: 'PUT',
    path: '/me/password',
    access: 'session',
    summary: "Change the caller's password and end their other sessions",
    body: passwordChangeSchema,
  },
  requestResetCode: {
    method: 'POST',
    path: '/auth/reset-code',
    waitsForMail: true,
    access: 'public',
    summary:
      'Mail a reset code to the manager with this username or confirmed address; always responds alike',
    body: resetCodeRequestSchema,
  },
  sendEmployeeResetCode: {
    method: 'POST',
    path: '/users/:id/reset-code',
    waitsForMail: true,
    access: 'console',
    summary: "Mail an employee's reset code to the caller's confirmed address",
    params: idParamsSchema,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset-password',
    access: 'public',
    summary: 'Set a new password with a reset code, and end every session of the account',
    body: passwordResetSchema,
  },
  deleteAccount: {
    method: 'POST',
    path: '/me/delete',
    access: 'session',
    summary: "Erase the caller's account; their reports stay with the company",
    body: passwordConfirmationSchema,
  },
  findDeletedAccounts: {
    method: 'POST',
    path: '/auth/deleted-accounts',
    access: 'public',
    summary: 'Find which of these accounts were deleted, alone or with their company',
    body: userIdsSchema,
    response: userIdsSchema,
  },
  deleteCompany: {
    method: 'POST',
    path: '/company/delete',
    access: 'console',
    summary: 'Delete the company and all its data',
    body: passwordConfirmationSchema,
  },
} as const satisfies Record<string, Endpoint>;
