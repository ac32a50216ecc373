import { expect, test } from 'vitest';

import { getStorageUsage } from '@/test/support/operator';

import { signInAsManager, startUpgradedServer } from './support/release110';

test('no company that exists at the upgrade gets a storage quota', async () => {
  const server = await startUpgradedServer();
  const managers = [await signInAsManager(server, 'marta'), await signInAsManager(server, 'nora')];

  expect(await Promise.all(managers.map(getStorageUsage))).toEqual([null, null]);
});
