import { hoursApi } from '@crewdocket/domain/api/hours';

import { correctTimeEntry } from './correct';
import { getTimeEntry, listStoppedEntries } from './entries';
import { exportHoursCsv } from './exportCsv';
import { getHoursSummary } from './summary';
import { setAttachmentName } from '../exports/attachment';
import type { Router } from '../http/router';

export function registerHoursRoutes(router: Router): void {
  router.handle(hoursApi.getSummary, ({ tx }, { query }) => getHoursSummary(tx, query));

  router.handle(hoursApi.listEntries, ({ tx }, { query }) => listStoppedEntries(tx, query, 'desc'));

  router.handle(hoursApi.getEntry, ({ tx }, { params }) => getTimeEntry(tx, params.id));

  router.handle(hoursApi.correctEntry, (context, { params, body }) =>
    correctTimeEntry(context, params.id, body),
  );

  router.handleInSteps(hoursApi.exportCsv, (runTransaction, { query, reply }) => {
    setAttachmentName(reply, 'hours.csv');
    return exportHoursCsv(runTransaction, query);
  });
}
