import { hoursApi } from '@crewdocket/domain/api/hours';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { chunk, compact, range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';

import { approveAndPay } from '@/dev/demo/apiClient';
import { countUnsentWork } from '@/lib/phone/outbox/unsentWork';
import { createAppointment, createCompany, createEmployee } from '@/test/support/factories';
import { correctEntry } from '@/test/support/hours';
import { getOutcome } from '@/test/support/outcomes';
import { setUpTestServer } from '@/test/support/vitestServer';

import { ExpectedHours, toInstant } from './support/expectedHours';
import { FaultInjector } from './support/faultInjector';
import { createPhotos, findVisibleAppointment, listServerReports } from './support/scenarios';
import { SimulatedSchedule } from './support/simulatedSchedule';
import { createSignedInPhone } from './support/testPhone';

const SCHEDULE_COUNT = Number(process.env.SIMULATION_SCHEDULES ?? 40);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 0);
/** Consecutive schedules share a phone, because signing in is the slowest step. */
const SCHEDULES_PER_PHONE = 20;
const SECOND_PHONE_PROBABILITY = 0.25;
const CORRECTION_PROBABILITY = 0.25;

const server = await setUpTestServer();
const photos = await createPhotos(SCHEDULES_PER_PHONE * 4);
const faultCounts = {};
const totals = {
  reportCount: 0,
  photoCount: 0,
  minuteCount: 0,
  correctionCount: 0,
  secondPhoneCount: 0,
};

/** One or two jobs, each with up to two photos taken out of `unusedPhotos`. */
async function planJobs(manager, employee, injector, unusedPhotos) {
  const jobs = [];
  const jobCount = injector.drawNumber('jobCount') < 0.75 ? 1 : 2;
  while (jobs.length < jobCount) {
    const appointment = await createAppointment(manager, [employee]);
    const photoCount = Math.floor(injector.drawNumber('photoCount') * 3);
    jobs.push({
      appointment,
      text: `Work on ${appointment.id}`,
      photos: unusedPhotos.splice(0, photoCount),
    });
  }
  return jobs;
}

async function expectDeliveredOnce(manager, phone, job, label) {
  const summaries = await listServerReports(manager, { appointmentId: job.appointment.id });
  expect(summaries, label).toHaveLength(1);
  const report = await manager.request(reportsApi.get, { params: { id: summaries[0].id } });
  const expectedValues = { work_done: job.text, photos: job.photos.map(({ hash }) => hash) };
  expect(report, label).toMatchObject({ values: expectedValues, missingPhotos: [] });
  expect(report.photoUrls, label).toHaveLength(job.photos.length);
  expect(findVisibleAppointment(phone, job.appointment), label).toMatchObject({
    status: 'done',
    assignees: [{ clockStartedAt: null }],
  });
  totals.reportCount += 1;
  totals.photoCount += job.photos.length;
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

async function runSchedule(company, { seed, injector, jobs }) {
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

  for (const job of jobs) {
    await schedule.changeStatus(job.appointment, 'start');
    await schedule.submitReport(job);
    await secondSchedule?.performOtherWork(job.text);
    if (injector.drawNumber('correction') < CORRECTION_PROBABILITY) {
      await correctHours(company, job.appointment, expectedHours);
    }
    await schedule.changeStatus(job.appointment, 'stop');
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
  for (const job of jobs) {
    await expectDeliveredOnce(manager, phone, job, label);
  }
  await expectRightHours(company, expectedHours, label);
  totals.secondPhoneCount += secondSchedule ? 1 : 0;
}

const seedBatches = chunk(range(FIRST_SEED, FIRST_SEED + SCHEDULE_COUNT), SCHEDULES_PER_PHONE);

test.for(seedBatches)('faults lose or duplicate nothing, from seed %i', async (seeds) => {
  const manager = await createCompany(server);
  const employee = await createEmployee(manager);
  const unusedPhotos = [...photos];
  const plans = [];
  for (const seed of seeds) {
    const injector = new FaultInjector(server, seed, faultCounts);
    plans.push({ seed, injector, jobs: await planJobs(manager, employee, injector, unusedPhotos) });
  }
  const phone = await createSignedInPhone(server, employee);
  const secondPhone = await createSignedInPhone(server, { credentials: employee.credentials });
  await approveAndPay(manager, secondPhone.state.device.id);

  for (const plan of plans) {
    await runSchedule({ manager, employee, phone, secondPhone }, plan);
  }
});

afterAll(() => {
  if (process.env.SIMULATION_SCHEDULES !== undefined) {
    console.info({ ...totals, ...faultCounts });
  }
});
