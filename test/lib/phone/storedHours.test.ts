// The server derives only the days around each new fact, while a phone derives all of them at once.
import { randomUUID } from 'node:crypto';

import { hoursApi } from '@crewdocket/domain/api/hours';
import { pick, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildVisibleEntries } from '@/lib/phone/agenda/overlay';
import { queryDatabase } from '@/test/support/databaseQueries';
import { createAppointment, createAssignedAppointment } from '@/test/support/factories';
import { correctEntry, decideEntry, stopClock } from '@/test/support/hours';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

import { createPhoneScenario } from './support/scenarios';

const server = await setUpTestServer();
const PERIOD = { from: getTestInstant({ days: -20 }), to: getTestInstant({ days: 1 }) };

const eventArbitrary = fc.record({
  type: fc.constantFrom('start', 'start', 'start', 'stop', 'stop', 'add', 'edit', 'delete'),
  days: fc.constantFrom(-12, -9, -8, -5, -2),
  hours: fc.nat(6),
  index: fc.nat(),
});

async function listStoredEntries(manager) {
  const query = { ...PERIOD, includeDeleted: true, limit: 200 };
  const { items } = await manager.request(hoursApi.listEntries, { query });
  const { runningEntries } = await manager.request(hoursApi.getSummary, { query: PERIOD });
  return sortBy([...items, ...runningEntries], ['startedAt', 'stoppedAt']);
}

async function sendEvent({ manager, employee, appointments }, { type, days, hours, index }) {
  const subject = { kind: 'work', appointmentId: appointments[index % appointments.length].id };
  const at = getTestInstant({ days, hours });
  const times = { startedAt: at, stoppedAt: getTestInstant({ days, hours, minutes: 40 }) };
  if (type === 'start' || type === 'stop') {
    const body = { ...subject, changeId: randomUUID(), type, at };
    return employee.request(hoursApi.recordTap, { body });
  }

  const entries = await listStoredEntries(manager);
  const entry = entries[index % entries.length];
  if (type === 'add' || entry === undefined) {
    const body = { ...subject, ...times, userId: employee.user.id };
    return manager.request(hoursApi.createEntry, { body });
  }
  return type === 'edit' ? correctEntry(manager, entry, times) : decideEntry(manager, entry, type);
}

function listPaidFields(entries) {
  return sortBy(entries, ['id']).map((entry) =>
    pick(entry, ['id', 'kind', 'state', 'startedAt', 'stoppedAt']),
  );
}

test.each([1, 2, 3])(
  'the stored entries are those that the phone derives, seed %i',
  async (seed) => {
    const { manager, employee, appointment, phone } = await createPhoneScenario(server);
    const appointments = [appointment, await createAppointment(manager, [employee])];
    await manager.request(hoursApi.setTravelRule, { body: { maxGapMinutes: 120 } });
    const backdateRule = 'update travel_rules set starts_at = $1';
    await queryDatabase(server.config.DATABASE_URL, backdateRule, [PERIOD.from]);

    for (const event of fc.sample(eventArbitrary, { seed, numRuns: 50 })) {
      await sendEvent({ manager, employee, appointments }, event).catch((error) =>
        expect(error.message).toContain('overlap'),
      );
    }
    await phone.engine.sync();

    expect(listPaidFields(await listStoredEntries(manager))).toEqual(
      listPaidFields(buildVisibleEntries(phone.state, employee.user.id)),
    );
  },
);

/** Leaves what the upgrade from release 1.1.0 leaves of a running clock, and returns its id. */
async function insertUpgradedClock({ employee, appointment }, startedAt) {
  const [{ entry_id: id }] = await queryDatabase(
    server.config.DATABASE_URL,
    `with entry as (
       insert into time_entries (company_id, user_id, appointment_id, started_at, state)
       select company_id, id, $2, $3, 'running' from users where id = $1 returning *
     )
     insert into clock_taps (id, company_id, user_id, kind, appointment_id, type, entry_id, at)
     select gen_random_uuid(), company_id, user_id, kind, appointment_id, 'start', id, started_at
     from entry returning entry_id`,
    [employee.user.id, appointment.id, startedAt],
  );
  return id;
}

test.each([
  ['covers its start', -7, [120, 300]],
  ['splits it', -5, [60, 120, 180]],
])(
  'a clock that ran through the upgrade stops when an entry %s',
  async (_title, hours, expected) => {
    const scenario = await createAssignedAppointment(server);
    const times = {
      startedAt: getTestInstant({ hours }),
      stoppedAt: getTestInstant({ hours: hours + 2 }),
    };
    const body = { ...times, userId: scenario.employee.user.id, kind: 'other' };
    await scenario.manager.request(hoursApi.createEntry, { body });
    const id = await insertUpgradedClock(scenario, getTestInstant({ hours: -6 }));

    await stopClock(scenario.employee, scenario.appointment, getTestInstant());

    const entries = await listStoredEntries(scenario.manager);
    expect(entries.map(({ minutes }) => minutes)).toEqual(expected);
    expect(entries.map((entry) => entry.id)).toContain(id);
  },
);
