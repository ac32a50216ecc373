import { randomUUID } from 'node:crypto';

import { companyApi } from '@crewdocket/domain/api/company';
import { recoveryApi } from '@crewdocket/domain/api/recovery';
import { listEarlierReports } from '@crewdocket/domain/rules/earlierReports';
import { beforeEach, describe, expect, test } from 'vitest';

import { createClient } from '@/test/support/clients';
import { createAppointment, createEmployee } from '@/test/support/factories';
import { createOnPhone, reviewAppointment } from '@/test/support/phoneAppointments';
import {
  copyReport,
  correctReport,
  createServiceAppointment,
  submitServiceReport,
  voidReport,
} from '@/test/support/reportFixtures';
import { setUpTestServer } from '@/test/support/vitestServer';
import { changeStatus, editItem } from '@/test/support/workItems';

import { createSignedInPhone } from './support/testPhone';

const server = await setUpTestServer();
let scenario, report, employee, appointment, phone;

// A colleague's report, and the phone of someone who is assigned to the same site.
beforeEach(async () => {
  scenario = await createServiceAppointment(server);
  report = await submitServiceReport(scenario);
  employee = await createEmployee(scenario.manager);
  appointment = await createAppointment(scenario.manager, [employee], {
    address: '4 quay road Ashford',
  });
  phone = await createSignedInPhone(server, employee);
});

function setSharing(sharesEarlierReports) {
  return scenario.manager.request(companyApi.update, { body: { sharesEarlierReports } });
}

async function readAfterSync() {
  await phone.engine.sync();
  await phone.launch();
  return phone.state.replica.records.earlierReports;
}

test('a phone holds no earlier report until a manager chooses it', async () => {
  expect(await readAfterSync()).toEqual([]);
});

describe('with the setting on', () => {
  beforeEach(async () => {
    await setSharing(true);
  });

  test('a site that an employee typed shows them only once the office has reviewed it', async () => {
    const { clientName, address } = appointment;
    const callOut = await createOnPhone(employee, { clientName, address });
    expect(listEarlierReports(await readAfterSync(), callOut.id)).toEqual([]);

    await reviewAppointment(scenario.manager, callOut);

    expect(listEarlierReports(await readAfterSync(), callOut.id)).toHaveLength(1);
  });

  test('an appointment that a phone claims to restore shows none', async () => {
    const { id: clientId } = await createClient(scenario.manager);
    await editItem(scenario.manager, scenario.appointment, { clientId });
    const body = {
      ...(await editItem(scenario.manager, appointment, { clientId })),
      id: randomUUID(),
    };

    await employee.request(recoveryApi.restoreAppointment, { body });

    const earlierReports = await readAfterSync();
    expect(listEarlierReports(earlierReports, appointment.id)).toHaveLength(1);
    expect(listEarlierReports(earlierReports, body.id)).toEqual([]);
  });

  test('it holds the last three', async () => {
    await copyReport(server, report, 3);

    expect(listEarlierReports(await readAfterSync(), appointment.id)).toMatchObject([
      { number: 4 },
      { number: 3 },
      { number: 2 },
    ]);
  });

  test('it holds the corrected answers without the signature', async () => {
    await correctReport(scenario.manager, report, { values: { co: 24 } });

    const [{ values }] = await readAfterSync();

    expect(values).toEqual({ ...report.values, co: 24, signature: undefined });
  });

  test('a correction replaces the answers that it already holds', async () => {
    await readAfterSync();

    await correctReport(scenario.manager, report, { values: { co: 24 } });

    expect(await readAfterSync()).toMatchObject([{ values: { co: 24 } }]);
  });

  test('a report that it already holds is shown for a second appointment there', async () => {
    await readAfterSync();

    const { id } = await createAppointment(scenario.manager, [employee]);

    expect(listEarlierReports(await readAfterSync(), id)).toHaveLength(1);
  });

  test.each([
    [
      'a reassignment',
      () => editItem(scenario.manager, appointment, { assigneeIds: [scenario.employee.user.id] }),
    ],
    ['a cancellation', () => changeStatus(scenario.manager, appointment, 'cancelled')],
    ['another address', () => editItem(scenario.manager, appointment, { address: '9 Dock Road' })],
    [
      'another client',
      () => editItem(scenario.manager, appointment, { clientName: 'Birch Dental' }),
    ],
    ['voiding', () => voidReport(scenario.manager, report)],
    ['the setting', () => setSharing(false)],
  ])('%s ends the access', async (_description, endAccess) => {
    expect(await readAfterSync()).toHaveLength(1);
    await endAccess();
    expect(await readAfterSync()).toEqual([]);
  });
});
