import { usersApi } from '@crewdocket/domain/api/users';

import { listUsers, renameUser } from './queries';
import type { Router } from '../http/router';

export function registerUserRoutes(router: Router): void {
  router.handle(usersApi.list, ({ tx }, { query }) => listUsers(tx, query));

  router.handle(usersApi.update, (context, { params, body }) =>
    renameUser(context, params.id, body.displayName),
  );
}
