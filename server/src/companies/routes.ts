import { companyApi } from '@crewdocket/domain/api/company';

import { getLogo, removeLogo, storeLogo } from './logo';
import { getCompany, regenerateJoinCode, updateCompany } from './queries';
import type { Router } from '../http/router';
import { readUploadedFile } from '../http/upload';
import { convertLogo } from '../images/logo';

export function registerCompanyRoutes(router: Router): void {
  router.handle(companyApi.get, ({ tx }) => getCompany(tx));

  router.handle(companyApi.update, (context, { body }) => updateCompany(context, body));

  router.handle(companyApi.regenerateJoinCode, regenerateJoinCode);

  router.handle(companyApi.getLogo, ({ tx }) => getLogo(tx));

  router.handleInSteps(companyApi.setLogo, async (runTransaction, { request }) => {
    const upload = await readUploadedFile(request, companyApi.setLogo.upload);
    const jpeg = await convertLogo(runTransaction.companyId, upload);
    await runTransaction((context) => storeLogo(context, jpeg));
  });

  router.handle(companyApi.removeLogo, removeLogo);
}
