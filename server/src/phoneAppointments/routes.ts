import { phoneAppointmentsApi } from '@crewdocket/domain/api/phoneAppointments';

import { createPhoneAppointment } from './create';
import { editPhoneAppointment, withdrawPhoneAppointment } from './edit';
import { reportNoAccess, requestReturnVisit } from './outcomes';
import { reviewPhoneAppointment } from './review';
import { suggestClients } from '../clients/queries';
import { respondToCreation } from '../http/responses';
import type { Router } from '../http/router';

export function registerPhoneAppointmentRoutes(router: Router): void {
  router.handle(phoneAppointmentsApi.create, async (context, { body, reply }) => {
    const isNew = await createPhoneAppointment(context, body);
    return respondToCreation(reply, { record: { id: body.id }, isNew });
  });

  router.handle(phoneAppointmentsApi.edit, async (context, { params, body }) => {
    await editPhoneAppointment(context, params.id, body);
    return params;
  });

  router.handle(phoneAppointmentsApi.withdraw, async (context, { params, body }) => {
    await withdrawPhoneAppointment(context, params.id, body);
    return params;
  });

  router.handle(phoneAppointmentsApi.requestReturnVisit, async (context, { params, body }) => {
    await requestReturnVisit(context, params.id, body);
    return params;
  });

  router.handle(phoneAppointmentsApi.reportNoAccess, async (context, { params, body }) => {
    await reportNoAccess(context, params.id, body);
    return params;
  });

  router.handle(phoneAppointmentsApi.searchClients, async ({ tx }, { query }) => ({
    items: await suggestClients(tx, query.search),
  }));

  router.handle(phoneAppointmentsApi.review, (context, { params, body }) =>
    reviewPhoneAppointment(context, params.id, body),
  );
}
