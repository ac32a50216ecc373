import { storageApi } from '@crewdocket/domain/api/storage';
import { pick } from 'es-toolkit';

import type { Dependencies } from '../context';
import type { Router } from '../http/router';

export function registerQuotaRoutes(router: Router, { storageMeter }: Dependencies): void {
  router.handleInSteps(storageApi.getUsage, async (runTransaction) => {
    const company = await runTransaction(async (context) =>
      pick(context, ['companyId', 'storageQuotaBytes']),
    );
    return { usage: await storageMeter.getUsage(company) };
  });
}
