import { timeOffApi } from '@crewdocket/domain/api/timeOff';
import { toCalendarDate } from '@crewdocket/domain/rules/zonedTime';

import { addClosures, createTimeOff, deleteTimeOff, updateTimeOff } from './edit';
import { getHolidayCalendar } from './holidays';
import { fetchTimeOffPage, getTimeOff } from './queries';
import { getCompany } from '../companies/queries';
import type { Dependencies } from '../context';
import { respondToCreation } from '../http/responses';
import type { Router } from '../http/router';

export function registerTimeOffRoutes(router: Router, { getCurrentTime }: Dependencies): void {
  router.handle(timeOffApi.list, ({ tx }, { query }) => fetchTimeOffPage(tx, query));

  router.handle(timeOffApi.create, async (context, { body, reply }) =>
    respondToCreation(reply, await createTimeOff(context, body)),
  );

  router.handle(timeOffApi.get, ({ tx }, { params }) => getTimeOff(tx, params.id));

  router.handle(timeOffApi.update, (context, { params, body }) =>
    updateTimeOff(context, params.id, body),
  );

  router.handle(timeOffApi.delete, (context, { params }) => deleteTimeOff(context, params.id));

  router.handle(timeOffApi.addClosures, async (context, { body }) => ({
    items: await addClosures(context, body),
  }));

  router.handleInSteps(timeOffApi.getHolidays, async (runTransaction, { query }) => {
    const { country, documentLanguage, timeZone } = await runTransaction(({ tx }) =>
      getCompany(tx),
    );
    const today = toCalendarDate(getCurrentTime(), timeZone);
    return getHolidayCalendar({ ...query, country, language: documentLanguage }, today);
  });
}
