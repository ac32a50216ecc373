import { companyApi } from '@crewdocket/domain/api/company';

import { getCompany, regenerateJoinCode, updateCompany } from './queries';
import type { Router } from '../http/router';

export function registerCompanyRoutes(router: Router): void {
  router.handle(companyApi.get, ({ tx }) => getCompany(tx));

  router.handle(companyApi.update, (context, { body }) => updateCompany(context, body));

  router.handle(companyApi.regenerateJoinCode, regenerateJoinCode);
}
