import { historyApi } from '@crewdocket/domain/api/history';

import { listHistory } from './queries';
import type { Router } from '../http/router';

export function registerHistoryRoutes(router: Router): void {
  router.handle(historyApi.list, ({ tx }, { query }) => listHistory(tx, query));
}
