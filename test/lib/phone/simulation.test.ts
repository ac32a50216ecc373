import { reportsApi } from '@crewdocket/domain/api/reports';
import { chunk, range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';

import { countUnsentWork } from '@/lib/phone/outbox/unsentWork';
import { createAppointment, createCompany, createEmployee } from '@/test/support/factories';
import { setUpTestServer } from '@/test/support/vitestServer';

import { FaultInjector } from './support/faultInjector';
import { createPhotos, findVisibleAppointment, listServerReports } from './support/scenarios';
import { SimulatedSchedule } from './support/simulatedSchedule';
import { createSignedInPhone } from './support/testPhone';

const SCHEDULE_COUNT = Number(process.env.SIMULATION_SCHEDULES ?? 40);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 0);
/** Consecutive schedules share a phone, because signing in is the slowest step. */
const SCHEDULES_PER_PHONE = 10;

const server = await setUpTestServer();
const photos = await createPhotos(SCHEDULES_PER_PHONE * 4);
const faultCounts = {};
const totals = { reportCount: 0, photoCount: 0 };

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

async function runSchedule(manager, phone, { seed, injector, jobs }) {
  const schedule = new SimulatedSchedule(phone, injector);
  for (const job of jobs) {
    await schedule.performJob(job);
  }
  await schedule.drainOutbox();

  const label = `seed ${seed}`;
  expect(countUnsentWork(phone.state), label).toEqual({
    reportCount: 0,
    changeCount: 0,
    draftCount: 0,
  });
  expect(phone.state.notices, label).toEqual([]);
  for (const job of jobs) {
    await expectDeliveredOnce(manager, phone, job, label);
  }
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

  for (const plan of plans) {
    await runSchedule(manager, phone, plan);
  }
});

afterAll(() => {
  if (process.env.SIMULATION_SCHEDULES !== undefined) {
    console.info({ ...totals, ...faultCounts });
  }
});
