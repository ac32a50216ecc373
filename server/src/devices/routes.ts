import { devicesApi } from '@crewdocket/domain/api/devices';

import { approveAsReplacement, changeDeviceStatus } from './approval';
import { listDevices } from './queries';
import { registerDevice, touchCurrentDevice } from './registration';
import { respondToCreation } from '../http/responses';
import type { Router } from '../http/router';

export function registerDeviceRoutes(router: Router): void {
  router.handle(devicesApi.register, async (context, { body, reply }) =>
    respondToCreation(reply, await registerDevice(context, body)),
  );

  router.handle(devicesApi.getCurrent, touchCurrentDevice, 'read write');

  router.handle(devicesApi.list, ({ tx }, { query }) => listDevices(tx, query));

  router.handle(devicesApi.update, (context, { params, body }) =>
    changeDeviceStatus(context, params.id, body),
  );

  router.handle(devicesApi.approveAsReplacement, (context, { params, body }) =>
    approveAsReplacement(context, params.id, body.replacedDeviceId),
  );
}
