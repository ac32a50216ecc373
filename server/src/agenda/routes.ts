import { agendaApi } from '@crewdocket/domain/api/agenda';

import { readAgenda, readAgendaWithOverdue, readSchedule } from './lists';
import { getAgendaScope } from './queries';
import type { Router } from '../http/router';

export function registerAgendaRoutes(router: Router): void {
  router.handle(agendaApi.get, (context, { query }, runTransaction) => {
    const readLists = query.includeOverdue ? readAgendaWithOverdue : readAgenda;
    return readLists(context.tx, getAgendaScope(context, query), runTransaction);
  });

  router.handle(agendaApi.getSchedule, ({ tx }, { query }, runTransaction) =>
    readSchedule(tx, query, runTransaction),
  );
}
