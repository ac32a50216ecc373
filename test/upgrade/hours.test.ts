import { hoursApi } from '@crewdocket/domain/api/hours';
import { expect, test } from 'vitest';

import { correctEntry, decideEntry, listChecks } from '@/test/support/hours';
import { getTestInstant } from '@/test/support/testClock';

import { signInAsManager, startUpgradedServer } from './support/release110';

const query = { from: getTestInstant({ days: -10 }), to: getTestInstant() };

test('an overlong entry stays counted, and is listed until it is confirmed', async () => {
  const manager = await signInAsManager(await startUpgradedServer());
  const listOverlong = async () =>
    (await listChecks(manager, query)).filter(({ reason }) => reason === 'overlong');
  const [{ entry }] = await listOverlong();
  expect(entry).toMatchObject({ state: 'counted', minutes: 1440 });

  await decideEntry(manager, entry, 'confirm');

  expect(await listOverlong()).toEqual([]);
});

test('a clock that ran through the upgrade is corrected under its id', async () => {
  const manager = await signInAsManager(await startUpgradedServer());
  const [entry] = (await manager.request(hoursApi.getSummary, { query })).runningEntries;

  const corrected = await correctEntry(manager, entry, {
    stoppedAt: getTestInstant({ hours: -1 }),
  });

  expect(corrected).toMatchObject({ id: entry.id, minutes: 120 });
});
