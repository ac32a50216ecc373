import { recoveryApi } from '@crewdocket/domain/api/recovery';

import { findMissingIds } from './findMissing';
import { dismissNotice, findNotice } from './notice';
import { restoreAppointment } from './restoreAppointment';
import { restoreTemplate } from './restoreTemplate';
import type { Router } from '../http/router';

export function registerRecoveryRoutes(router: Router): void {
  router.handle(recoveryApi.findMissing, async (context, { body }) => ({
    missingIds: await findMissingIds(context, body),
  }));
  router.handle(recoveryApi.restoreAppointment, async (context, { body }) => ({
    id: await restoreAppointment(context, body),
  }));
  router.handle(recoveryApi.restoreTemplate, async (context, { body }) => {
    await restoreTemplate(context, body);
    return { id: body.id };
  });

  router.handle(recoveryApi.getNotice, async ({ tx }) => ({ notice: await findNotice(tx) }));
  router.handle(recoveryApi.dismissNotice, dismissNotice);
}
