import { devicesApi } from '@crewdocket/domain/api/devices';

import type { Dependencies } from '../context';
import { approveAsReplacement, approveDevices, changeDeviceStatus } from './approval';
import { listDevices } from './queries';
import { registerDevice, touchCurrentDevice } from './registration';
import { respondToCreation } from '../http/responses';
import type { Router } from '../http/router';
import { getLicencePrice } from '../licences/pay';
import { getDatabaseEpoch } from '../recovery/databaseEpoch';

export function registerDeviceRoutes(router: Router, { config, storageMeter }: Dependencies): void {
  router.handle(devicesApi.register, async (context, { body, reply }) => ({
    ...respondToCreation(reply, await registerDevice(context, body)),
    databaseEpoch: await getDatabaseEpoch(context.tx),
    serverTime: context.now.toISOString(),
  }));

  router.handle(
    devicesApi.getCurrent,
    async (context) => ({
      ...(await touchCurrentDevice(context)),
      isStorageFull: storageMeter.isFull(context),
      databaseEpoch: await getDatabaseEpoch(context.tx),
      serverTime: context.now.toISOString(),
    }),
    'read write',
  );

  router.handle(devicesApi.list, ({ tx }, { query }) => listDevices(tx, query));

  router.handle(devicesApi.update, (context, { params, body }) =>
    changeDeviceStatus(context, params.id, body),
  );

  router.handle(devicesApi.approve, (context, { body }) =>
    approveDevices(context, body, getLicencePrice(config)),
  );

  router.handle(devicesApi.approveAsReplacement, (context, { params, body }) =>
    approveAsReplacement(context, params.id, body.replacedDeviceId),
  );
}
