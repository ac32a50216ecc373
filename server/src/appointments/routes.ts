import { appointmentsApi } from '@crewdocket/domain/api/appointments';

import { markAppointmentSeen } from './assigneeActions';
import { createAppointment } from './create';
import { deleteAppointment, updateAppointment } from './edit';
import { getAppointment, listAppointments } from './queries';
import { changeAppointmentStatus } from './status';
import { buildWorkTap, recordOwnTap } from '../hours/clock';
import { createReceipt, respondToCreation } from '../http/responses';
import type { Router } from '../http/router';

export function registerAppointmentRoutes(router: Router): void {
  router.handle(appointmentsApi.list, (context, { query }) => listAppointments(context, query));

  router.handle(appointmentsApi.create, async (context, { body, reply }) =>
    respondToCreation(reply, await createAppointment(context, body)),
  );

  router.handle(appointmentsApi.get, ({ tx }, { params }) => getAppointment(tx, params.id));

  router.handle(appointmentsApi.update, (context, { params, body }) =>
    updateAppointment(context, params.id, body),
  );

  router.handle(appointmentsApi.delete, (context, { params }) =>
    deleteAppointment(context, params.id),
  );

  router.handle(
    appointmentsApi.changeStatus,
    async (context, { params, body }) =>
      (await changeAppointmentStatus(context, params.id, body)) ?? createReceipt(params),
  );

  router.handle(appointmentsApi.startClock, async (context, { params, body }) => {
    await recordOwnTap(context, buildWorkTap('start', params.id, body, context.now));
    return params;
  });

  router.handle(appointmentsApi.stopClock, async (context, { params, body }) => {
    await recordOwnTap(context, buildWorkTap('stop', params.id, body, context.now));
    return params;
  });

  router.handle(appointmentsApi.markSeen, async (context, { params, body }) => {
    await markAppointmentSeen(context, params.id, body.editedAt);
    return params;
  });
}
