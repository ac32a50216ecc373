import { agendaApi } from '@crewdocket/domain/api/agenda';

import { getAgenda } from './queries';
import { selectSchedule } from './schedule';
import type { Router } from '../http/router';

export function registerAgendaRoutes(router: Router): void {
  router.handle(agendaApi.get, (context, { query }) => getAgenda(context, query));

  router.handle(agendaApi.getSchedule, ({ tx }, { query }) => selectSchedule(tx, query));
}
