import { accountsApi } from '@crewdocket/domain/api/accounts';

import type { Dependencies } from '../context';
import { assertCallerPassword } from './caller';
import { deleteAccount } from './deleteAccount';
import { closeCompany } from './deleteCompany';
import { findDeletedUserIds } from './deletedAccounts';
import { cancelEmailChange, changeEmail, confirmEmail, sendEmailCode } from './email';
import { replacePassword } from './password';
import { resetPassword, sendEmployeeResetCode, sendManagerResetCodes } from './passwordReset';
import { hashPassword } from '../auth/secrets';
import type { Router } from '../http/router';
import { throttleSuccesses } from '../throttling/counters';
import { buildResetCodeThrottles } from '../throttling/mailRules';

function registerEmailRoutes(router: Router, dependencies: Dependencies): void {
  router.handleInSteps(accountsApi.changeEmail, async (runTransaction, { body, request }) => {
    const caller = { runTransaction, ipAddress: request.ip };
    await assertCallerPassword(dependencies, caller, body.password);
    await runTransaction((context) => changeEmail(context, body.email));
  });

  router.handle(accountsApi.cancelEmailChange, cancelEmailChange);

  router.handleInSteps(accountsApi.sendEmailCode, (runTransaction, { request }) =>
    sendEmailCode(dependencies, { runTransaction, ipAddress: request.ip }),
  );

  router.handleInSteps(accountsApi.confirmEmail, (runTransaction, { body, request }) =>
    confirmEmail(dependencies, { runTransaction, ipAddress: request.ip }, body.code),
  );
}

function registerPasswordRoutes(router: Router, dependencies: Dependencies): void {
  router.handleInSteps(accountsApi.changePassword, async (runTransaction, { body, request }) => {
    const caller = { runTransaction, ipAddress: request.ip };
    await assertCallerPassword(dependencies, caller, body.password);
    const passwordHash = await hashPassword(body.newPassword);
    await runTransaction((context) =>
      replacePassword(context, { passwordHash, keptSessionId: context.actor.sessionId }),
    );
  });

  router.handlePublic(accountsApi.requestResetCode, async ({ body, request }) => {
    // Checked for every username, so that an outage can be reported without revealing an account.
    await throttleSuccesses(dependencies, buildResetCodeThrottles(body.username, request.ip), () =>
      dependencies.mailer.verifyConnection(),
    );
    // Not awaited, so that neither the response nor its timing depends on the account.
    dependencies.backgroundTasks.startTask(() =>
      sendManagerResetCodes(dependencies, body.username),
    );
  });

  router.handleInSteps(accountsApi.sendEmployeeResetCode, (runTransaction, { params }) =>
    sendEmployeeResetCode(dependencies, runTransaction, params.id),
  );

  router.handlePublic(accountsApi.resetPassword, ({ body, request }) =>
    resetPassword(dependencies, body, request.ip),
  );
}

function registerDeletionRoutes(router: Router, dependencies: Dependencies): void {
  router.handleInSteps(accountsApi.deleteAccount, async (runTransaction, { body, request }) => {
    const caller = { runTransaction, ipAddress: request.ip };
    await assertCallerPassword(dependencies, caller, body.password);
    await runTransaction(deleteAccount);
  });

  router.handleInSteps(accountsApi.deleteCompany, async (runTransaction, { body, request }) => {
    const caller = { runTransaction, ipAddress: request.ip };
    await assertCallerPassword(dependencies, caller, body.password);
    await runTransaction(async (context) => {
      const { tx, companyId } = context;
      await closeCompany(context);
      await dependencies.jobQueue.enqueueJob(tx, 'purgeCompany', {
        companyId,
        recordId: companyId,
      });
    });
  });

  router.handlePublic(accountsApi.findDeletedAccounts, async ({ body }) => ({
    userIds: await findDeletedUserIds(dependencies.database, body.userIds),
  }));
}

export function registerAccountRoutes(router: Router, dependencies: Dependencies): void {
  registerEmailRoutes(router, dependencies);
  registerPasswordRoutes(router, dependencies);
  registerDeletionRoutes(router, dependencies);
}
