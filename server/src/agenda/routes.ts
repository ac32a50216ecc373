import { agendaApi } from '@crewdocket/domain/api/agenda';

import { getAgenda, getSchedule } from './queries';
import type { Router } from '../http/router';

export function registerAgendaRoutes(router: Router): void {
  router.handle(agendaApi.get, (context, { query }) => getAgenda(context, query));

  router.handle(agendaApi.getSchedule, ({ tx }, { query }) => getSchedule(tx, query));
}
