import { randomUUID } from 'node:crypto';

import { hoursApi } from '@crewdocket/domain/api/hours';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { hasErrorCode } from '@crewdocket/domain/errors';
import { chunk, compact, range, retry } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';

import { approveAndPay } from '@/dev/demo/apiClient';
import { countUnsentWork } from '@/lib/phone/outbox/unsentWork';
import { setUpCompanyBackups } from '@/test/support/backups';
import { createAppointment, createCompany, createEmployee } from '@/test/support/factories';
import { correctEntry } from '@/test/support/hours';
import { getOutcome } from '@/test/support/outcomes';
import { buildPhoneFields } from '@/test/support/phoneAppointments';
import { setUpTestServer } from '@/test/support/vitestServer';
import { listOpenRequests } from '@/test/support/workRequests';

import { ExpectedHours, toInstant } from './support/expectedHours';
import { FaultInjector } from './support/faultInjector';
import { createPhotos, findVisibleAppointment, listServerReports } from './support/scenarios';
import { SimulatedRestore } from './support/simulatedRestore';
import { SimulatedSchedule } from './support/simulatedSchedule';
import { createSignedInPhone } from './support/testPhone';

const SCHEDULE_COUNT = Number(process.env.SIMULATION_SCHEDULES ?? 40);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 0);
/** Consecutive schedules share a phone, because signing in is the slowest step. */
const SCHEDULES_PER_PHONE = 20;
const SECOND_PHONE_PROBABILITY = 0.25;
const CORRECTION_PROBABILITY = 0.25;
const CALL_OUT_PROBABILITY = 0.3;
const APPOINTMENT_ENDS = [
  'finished',
  'finished',
  'finished',
  'finished',
  'return_visit',
  'no_access',
];

const server = await setUpTestServer();
const backups = await setUpCompanyBackups(server);
const photos = await createPhotos(SCHEDULES_PER_PHONE * 6);
const faultCounts = {};
const totals = {
  reportCount: 0,
  photoCount: 0,
  minuteCount: 0,
  correctionCount: 0,
  secondPhoneCount: 0,
  restoreCount: 0,
  recoveredReportCount: 0,
  callOutCount: 0,
  requestCount: 0,
};

/** A fault in an overlapping sync can expire the manager's token just after it was refreshed. */
async function createRetryingManager() {
  const manager = await createCompany(server);
  const options = { retries: 3, shouldRetry: (error) => hasErrorCode(error, 'unauthenticated') };
  const request = (endpoint, input) => retry(() => manager.request(endpoint, input), options);
  return { ...manager, request };
}

function buildCallOut() {
  const fields = buildPhoneFields({ notes: 'Added by an edit' });
  return { ...fields, id: randomUUID(), client: fields.clientName, projectName: '' };
}

/** Each appointment has up to two photos, taken out of `unusedPhotos`. */
async function planAppointments({ manager, employee, unusedPhotos }, injector, appointmentCount) {
  const plans = [];
  while (plans.length < appointmentCount) {
    const isCallOut = injector.drawNumber('callOut') < CALL_OUT_PROBABILITY;
    const appointment = isCallOut ? buildCallOut() : await createAppointment(manager, [employee]);
    const photoCount = Math.floor(injector.drawNumber('photoCount') * 3);
    plans.push({
      appointment,
      isCallOut,
      end: injector.drawItem('end', APPOINTMENT_ENDS),
      text: `Work on ${appointment.id}`,
      photos: unusedPhotos.splice(0, photoCount),
    });
  }
  return plans;
}

function expectAppointmentEnded(
  { phone, correctionsById },
  { appointment, end, isCallOut },
  label,
) {
  expect(findVisibleAppointment(phone, appointment), label).toMatchObject({
    status: end === 'no_access' ? 'cancelled' : 'done',
    outcome: end === 'finished' ? null : end,
    notes: appointment.notes,
    ...correctionsById.get(appointment.id),
    // A predicted record has no display name, so this one came from the server.
    assignees: [{ displayName: 'Luca Bell', clockStartedAt: null }],
  });
  totals.callOutCount += isCallOut ? 1 : 0;
}

/** Each appointment that was not finished has one request, with its note. */
async function expectRequestsOpenedOnce(manager, plans) {
  const unfinishedPlans = plans.filter(({ end }) => end !== 'finished');
  const expected = unfinishedPlans.map(({ appointment, end, text }) => [
    appointment.id,
    end,
    [text],
  ]);
  const actual = (await listOpenRequests(manager)).map((request) => [
    request.sourceAppointment.id,
    request.reason,
    request.followUpNotes.map(({ text }) => text),
  ]);
  expect(actual.sort()).toEqual(expected.sort());
  totals.requestCount += expected.length;
}

async function expectDeliveredOnce(manager, plan, label) {
  const summaries = await listServerReports(manager, { appointmentId: plan.appointment.id });
  expect(summaries, label).toHaveLength(1);
  const report = await manager.request(reportsApi.get, { params: { id: summaries[0].id } });
  const expectedValues = { work_done: plan.text, photos: plan.photos.map(({ hash }) => hash) };
  expect(report, label).toMatchObject({ values: expectedValues, missingPhotos: [] });
  expect(report.photoUrls, label).toHaveLength(plan.photos.length);
  totals.reportCount += 1;
  totals.recoveredReportCount += report.recoveredAt ? 1 : 0;
  totals.photoCount += plan.photos.length;
}

/** Ends the appointment's entry after a minute, or enters the time if the server has none yet. */
async function correctHours({ manager, employee }, appointment, expectedHours) {
  const { start } = expectedHours.getRun(appointment.id);
  const query = { from: toInstant(start), to: toInstant(expectedHours.advanceClock()) };
  const { runningEntries } = await manager.request(hoursApi.getSummary, { query });
  const { items } = await manager.request(hoursApi.listEntries, { query });
  const entry = [...runningEntries, ...items].find(
    ({ appointmentId }) => appointmentId === appointment.id,
  );

  const times = { startedAt: toInstant(start - 1), stoppedAt: toInstant(start + 1) };
  const body = { ...times, userId: employee.user.id, kind: 'work', appointmentId: appointment.id };
  const outcome = await getOutcome(
    entry ? correctEntry(manager, entry, times) : manager.request(hoursApi.createEntry, { body }),
  );
  // The server refuses it while an earlier clock seems to run, or when a tap arrives first.
  expect(outcome).toBeOneOf(['ok', 'conflict', 'stale_revision']);
  if (outcome === 'ok') {
    expectedHours.noteCorrection(entry ? appointment.id : times.startedAt, start - 1, start + 1);
    totals.correctionCount += 1;
  }
}

async function expectRightHours({ manager, employee }, expectedHours, label) {
  const query = {
    from: toInstant(expectedHours.firstMinute),
    to: toInstant(expectedHours.advanceClock()),
  };
  const minutes = expectedHours.countMinutes();

  expect(await manager.request(hoursApi.getSummary, { query }), label).toMatchObject({
    byPerson: [{ id: employee.user.id, minutes }],
    runningEntries: [],
  });
  totals.minuteCount += minutes;
}

function createSchedule(phone, injector, expectedHours) {
  injector.changeClock(phone);
  return new SimulatedSchedule(phone, injector, expectedHours);
}

async function runSchedule(company, { seed, injector, plans }) {
  const { manager, phone, secondPhone } = company;
  const expectedHours = new ExpectedHours(server.clock);
  const schedule = createSchedule(phone, injector, expectedHours);
  const secondSchedule =
    injector.drawNumber('secondPhone') < SECOND_PHONE_PROBABILITY
      ? createSchedule(
          secondPhone,
          new FaultInjector(server, `${seed} second`, faultCounts),
          expectedHours,
        )
      : undefined;

  const restore = new SimulatedRestore(company, schedule, injector);
  if (restore.isPlanned) {
    await restore.backUp();
    // The backup lacks this one.
    plans.unshift(...(await planAppointments(company, injector, 1)));
  }

  for (const plan of plans) {
    if (plan.isCallOut) {
      await schedule.addAppointment(plan.appointment);
    }
    await schedule.startAppointment(plan.appointment);
    await restore.restoreAtRandom();
    if (plan.end !== 'no_access') {
      await schedule.submitReport(plan);
    }
    await secondSchedule?.performOtherWork(plan.text);
    await restore.restoreAtRandom();
    // The office may not have a call-out yet, and a restore would lose its correction.
    const canCorrect = !plan.isCallOut && !restore.isPlanned;
    if (canCorrect && injector.drawNumber('correction') < CORRECTION_PROBABILITY) {
      await correctHours(company, plan.appointment, expectedHours);
    }
    await schedule.endAppointment(plan);
  }

  if (restore.isPlanned) {
    await restore.restoreIfPending();
    // A sync that learns of a loss from a refusal leaves the recovery to the next one.
    await schedule.drainOutbox();
    totals.restoreCount += 1;
  }

  const label = `seed ${seed}`;
  for (const usedSchedule of compact([schedule, secondSchedule])) {
    await usedSchedule.drainOutbox();
    const { state } = usedSchedule.phone;
    expect(countUnsentWork(state), label).toEqual({
      reportCount: 0,
      changeCount: 0,
      draftCount: 0,
    });
    expect(state.notices, label).toEqual([]);
  }
  for (const plan of plans) {
    expectAppointmentEnded(schedule, plan, label);
    if (plan.end !== 'no_access') {
      await expectDeliveredOnce(manager, plan, label);
    }
  }
  await expectRightHours(company, expectedHours, label);
  totals.secondPhoneCount += secondSchedule ? 1 : 0;
}

const seedBatches = chunk(range(FIRST_SEED, FIRST_SEED + SCHEDULE_COUNT), SCHEDULES_PER_PHONE);

test.for(seedBatches)('faults lose or duplicate nothing, from seed %i', async (seeds) => {
  const manager = await createRetryingManager();
  const employee = await createEmployee(manager);
  const company = { manager, employee, backups, unusedPhotos: [...photos] };
  const schedules = [];
  for (const seed of seeds) {
    const injector = new FaultInjector(server, seed, faultCounts);
    const appointmentCount = injector.drawNumber('appointmentCount') < 0.75 ? 1 : 2;
    schedules.push({
      seed,
      injector,
      plans: await planAppointments(company, injector, appointmentCount),
    });
  }
  const phone = await createSignedInPhone(server, employee);
  const secondPhone = await createSignedInPhone(server, { credentials: employee.credentials });
  await approveAndPay(manager, secondPhone.state.device.id);

  for (const schedule of schedules) {
    await runSchedule({ ...company, phone, secondPhone }, schedule);
  }

  const plans = schedules.flatMap((schedule) => schedule.plans);
  expect(phone.state.replica.records.appointments).toHaveLength(plans.length);
  await expectRequestsOpenedOnce(manager, plans);
});

afterAll(() => {
  if (process.env.SIMULATION_SCHEDULES !== undefined) {
    console.info({ ...totals, ...faultCounts });
  }
});
