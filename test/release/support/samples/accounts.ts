import { randomUUID } from 'node:crypto';

import { generateEmail, generatePassword } from '@/test/support/accounts';
import { generateCredentials } from '@/test/support/factories';

import { buildEmptyInput, buildPageInput, buildRecordInput } from './helpers';

const COMPANY_DETAILS = { name: 'Birch Roofing', sector: 'Roofing', timeZone: 'Asia/Tokyo' };

function buildNewUser() {
  return { ...generateCredentials(), displayName: 'Ana Moss' };
}

function buildRefreshInput({ employee }) {
  return { body: { refreshToken: employee.refreshToken } };
}

export const ACCOUNT_SAMPLES = {
  'accounts.changeEmail': ({ caller }) => ({
    body: { password: caller.credentials.password, email: generateEmail() },
  }),
  'accounts.cancelEmailChange': ({ unconfirmedManager }) => ({ caller: unconfirmedManager }),
  'accounts.sendEmailCode': ({ unconfirmedManager }) => ({ caller: unconfirmedManager }),
  'accounts.confirmEmail': ({ unconfirmedManager, emailCode }) => ({
    caller: unconfirmedManager,
    body: { code: emailCode },
  }),
  'accounts.changePassword': ({ caller }) => ({
    body: { password: caller.credentials.password, newPassword: generatePassword() },
  }),
  'accounts.requestResetCode': ({ manager }) => ({ body: { username: manager.user.username } }),
  'accounts.sendEmployeeResetCode': ({ employee }) => buildRecordInput(employee.user),
  'accounts.resetPassword': ({ employee, resetCode }) => ({
    body: { username: employee.user.username, code: resetCode, newPassword: generatePassword() },
  }),
  'accounts.deleteAccount': ({ caller }) => ({ body: { password: caller.credentials.password } }),
  'accounts.findDeletedAccounts': ({ employee }) => ({ body: { userIds: [employee.user.id] } }),
  'accounts.deleteCompany': ({ caller }) => ({ body: { password: caller.credentials.password } }),

  'auth.getSignUpStatus': buildEmptyInput,
  'auth.signUp': () => ({
    body: { ...COMPANY_DETAILS, documentLanguage: 'it', ...buildNewUser(), email: generateEmail() },
  }),
  'auth.join': ({ manager }) => ({
    body: { ...buildNewUser(), companyCode: manager.company.joinCode },
  }),
  'auth.login': ({ employee }) => ({
    body: { ...employee.credentials, client: 'phone', installationId: employee.installationId },
  }),
  'auth.refresh': buildRefreshInput,
  'auth.logout': buildRefreshInput,
  'auth.getAccount': buildEmptyInput,

  'company.get': buildEmptyInput,
  'company.update': () => ({
    body: {
      ...COMPANY_DETAILS,
      documentLanguage: 'it',
      weekStartsOn: 0,
      address: '1 Mill Lane',
      country: 'IT',
      sharesEarlierReports: true,
      phone: '06 555 0123',
      email: 'office@example.com',
    },
  }),
  'company.regenerateJoinCode': buildEmptyInput,
  'company.getLogo': buildEmptyInput,
  'company.setLogo': ({ missingPhoto }) => ({ file: missingPhoto.bytes }),
  'company.removeLogo': buildEmptyInput,

  'devices.register': ({ employee }) => ({
    body: { installationId: employee.installationId, platform: 'ios', name: 'iPhone' },
  }),
  'devices.getCurrent': buildEmptyInput,
  'devices.list': buildPageInput,
  'devices.update': ({ employee }) => buildRecordInput(employee.device, { status: 'suspended' }),
  'devices.approve': ({ pendingPhone: { device } }) => ({
    body: { deviceIds: [device.id], payment: { paymentId: randomUUID(), deviceIds: [device.id] } },
  }),
  'devices.approveAsReplacement': ({ employee, pendingPhone }) =>
    buildRecordInput(pendingPhone.device, { replacedDeviceId: employee.device.id }),

  'invitations.list': buildPageInput,
  'invitations.create': () => ({ body: { email: generateEmail() } }),
  'invitations.revoke': ({ invitation }) => buildRecordInput(invitation),
  'invitations.preview': ({ invitation }) => ({ body: { code: invitation.code } }),
  'invitations.accept': ({ invitation }) => ({
    body: { ...buildNewUser(), code: invitation.code },
  }),

  'licences.getPrice': buildEmptyInput,
  'licences.pay': ({ employee, payment }) =>
    [randomUUID(), payment.id].map((paymentId) => ({
      body: { paymentId, deviceIds: [employee.device.id] },
    })),
  'licences.listPayments': buildPageInput,

  'users.list': buildPageInput,
  'users.listLeavers': buildEmptyInput,
  'users.update': ({ employee }) =>
    buildRecordInput(employee.user, { displayName: 'Ana Moss', phone: '07700 900101' }),
  'users.deactivate': ({ employee }) => buildRecordInput(employee.user),
  'users.reactivate': ({ employee }) => buildRecordInput(employee.user),

  'documentation.getOpenApi': buildEmptyInput,
  'health.check': buildEmptyInput,
  'hub.negotiate': buildEmptyInput,
  'storage.getUsage': buildEmptyInput,
};
