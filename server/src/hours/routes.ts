import { hoursApi } from '@crewdocket/domain/api/hours';

import { listHoursChecks } from './checks/listChecks';
import { recordOwnTap } from './clock';
import { correctTimeEntry, createTimeEntry, decideTimeEntry } from './correct';
import { getTimeEntry, listStoppedEntries } from './entries';
import { prepareHoursCsv } from './exportCsv';
import { prepareHoursXlsx } from './exportXlsx';
import { getHoursSummary } from './summary';
import { getTimesheet } from './timesheet';
import { getTravelRule, setTravelRule } from './travelRule';
import { setAttachmentName } from '../exports/attachment';
import { streamSnapshot } from '../exports/snapshot';
import { respondToCreation } from '../http/responses';
import type { Router } from '../http/router';

export function registerHoursRoutes(router: Router): void {
  router.handle(hoursApi.getSummary, ({ tx }, { query }) => getHoursSummary(tx, query));

  router.handle(hoursApi.getTimesheet, ({ tx }, { query }) => getTimesheet(tx, query));

  router.handle(hoursApi.listChecks, (context, { query }) => listHoursChecks(context, query));

  router.handle(hoursApi.listEntries, ({ tx }, { query }) => listStoppedEntries(tx, query, 'desc'));

  router.handle(hoursApi.createEntry, async (context, { body, reply }) =>
    respondToCreation(reply, await createTimeEntry(context, body)),
  );

  router.handle(hoursApi.getEntry, ({ tx }, { params }) => getTimeEntry(tx, params.id));

  router.handle(hoursApi.correctEntry, (context, { params, body }) =>
    correctTimeEntry(context, params.id, body),
  );

  router.handle(hoursApi.decideEntry, (context, { params, body }) =>
    decideTimeEntry(context, params.id, body),
  );

  router.handle(hoursApi.recordTap, async (context, { body }) => {
    await recordOwnTap(context, body);
    return { id: body.changeId };
  });

  router.handle(hoursApi.getTravelRule, ({ tx }) => getTravelRule(tx));

  router.handle(hoursApi.setTravelRule, async (context, { body }) => {
    await setTravelRule(context, body.maxGapMinutes);
    return body;
  });

  router.handleInSteps(hoursApi.exportCsv, (runTransaction, { query, reply }) => {
    setAttachmentName(reply, 'hours.csv');
    return streamSnapshot(runTransaction, ({ tx }) => prepareHoursCsv(tx, query));
  });

  router.handleInSteps(hoursApi.exportXlsx, (runTransaction, { query, reply }) => {
    setAttachmentName(reply, 'hours.xlsx');
    return streamSnapshot(runTransaction, (context) => prepareHoursXlsx(context, query));
  });
}
