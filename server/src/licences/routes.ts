import { licencesApi } from '@crewdocket/domain/api/licences';

import type { Dependencies } from '../context';
import { getLicencePrice, payLicences } from './pay';
import { listPayments } from './queries';
import { respondToCreation } from '../http/responses';
import type { Router } from '../http/router';

export function registerLicenceRoutes(router: Router, { config }: Dependencies): void {
  const price = getLicencePrice(config);

  router.handle(licencesApi.getPrice, () => Promise.resolve(price));

  router.handle(licencesApi.pay, async (context, { body, reply }) =>
    respondToCreation(reply, await payLicences(context, body, price)),
  );

  router.handle(licencesApi.listPayments, ({ tx }, { query }) => listPayments(tx, query));
}
