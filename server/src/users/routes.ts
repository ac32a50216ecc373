import { usersApi } from '@crewdocket/domain/api/users';

import { deactivateUser, reactivateUser } from './deactivation';
import { listLeavers } from './leavers';
import { editUser, listUsers } from './queries';
import type { Router } from '../http/router';

export function registerUserRoutes(router: Router): void {
  router.handle(usersApi.list, ({ tx }, { query }) => listUsers(tx, query));

  router.handle(usersApi.listLeavers, async (context) => ({ leavers: await listLeavers(context) }));

  router.handle(usersApi.update, (context, { params, body }) => editUser(context, params.id, body));

  router.handle(usersApi.deactivate, (context, { params }) => deactivateUser(context, params.id));

  router.handle(usersApi.reactivate, (context, { params }) => reactivateUser(context, params.id));
}
