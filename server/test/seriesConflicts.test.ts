import { seriesApi } from '@crewdocket/domain/api/series';
import { beforeEach, describe, expect, test } from 'vitest';

import { createCompany, createEmployee } from '@/test/support/factories';
import {
  buildSpan,
  createSeries,
  editFollowing,
  extendEndlessSeries,
  listAppointments,
} from '@/test/support/series';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';
import { editItem } from '@/test/support/workItems';

const server = await setUpTestServer();
const MONTHLY = { unit: 'month', interval: 1 };
let manager, first, second, third;

beforeEach(async () => {
  manager = await createCompany(server);
  await createSeries(manager, [manager], { repeat: { ...MONTHLY, endless: true } });
  [first, second, third] = await listAppointments(manager);
});

describe('an edit that names the rule it started from', () => {
  let expectedRuleHash;

  beforeEach(async () => {
    const summary = await manager.request(seriesApi.getSummary, { params: { id: second.id } });
    expectedRuleHash = summary.ruleHash;
  });

  function editRule() {
    return editFollowing(manager, second, { expectedRuleHash, repeat: { ...MONTHLY, count: 9 } });
  }

  test.each([
    ['the end', { ...MONTHLY, count: 3 }],
    ['the pattern', { ...MONTHLY, interval: 2, endless: true }],
    ['the choice for closed days', { ...MONTHLY, endless: true, skipClosedDays: true }],
  ])('is stale once %s was changed from a later appointment', async (_name, repeat) => {
    await editFollowing(manager, third, { repeat });

    await expect(editRule()).rejects.toMatchObject({ code: 'stale_revision' });
  });

  test('is stale once the following appointments were cancelled', async () => {
    await manager.request(seriesApi.cancelFollowing, { params: { id: third.id } });

    await expect(editRule()).rejects.toMatchObject({ code: 'stale_revision' });
  });

  test('is saved after the series was extended', async () => {
    await extendEndlessSeries(server, manager, getTestInstant({ days: 31 }));

    await expect(editRule()).resolves.toBeDefined();
  });

  test('is saved after another appointment was moved alone', async () => {
    await editItem(manager, third, buildSpan('2027-05-25', '09:00', '10:00'));

    await expect(editRule()).resolves.toBeDefined();
  });
});

describe('a preview', () => {
  const AFTER_SECOND = buildSpan('2027-04-22', '16:00', '17:00');

  async function previewLongerAppointments() {
    const edits = buildSpan('2027-03-22', '15:00', '16:30');
    return (await editFollowing(manager, first, edits, seriesApi.previewFollowing))
      .overlappingStarts;
  }

  test('finds appointments that are longer than their interval', async () => {
    const body = {
      startsAt: '2027-03-11T08:00:00Z',
      endsAt: '2027-03-12T10:00:00Z',
      assigneeIds: [manager.user.id],
      repeat: { unit: 'day', interval: 1, count: 3 },
    };

    expect((await manager.request(seriesApi.preview, { body })).overlappingStarts).toHaveLength(3);
  });

  test('finds an overlap with a moved appointment of the series', async () => {
    await editItem(manager, third, AFTER_SECOND);

    expect(await previewLongerAppointments()).toEqual([second.startsAt, AFTER_SECOND.startsAt]);
  });

  test('accepts an overlap with an appointment that a colleague covers', async () => {
    const { user } = await createEmployee(manager);
    await editItem(manager, third, { ...AFTER_SECOND, assigneeIds: [user.id] });

    expect(await previewLongerAppointments()).toEqual([]);
  });
});
