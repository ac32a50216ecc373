// Compares the server with a model that knows each visit's values and those of its series.
import { addCalendarDays, addCalendarMonths } from '@crewdocket/domain/rules/zonedTime';
import { range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createCompany, createEmployee } from '@/test/support/factories';
import {
  buildSpan,
  createSeries,
  editFollowing,
  extendEndlessSeries,
  listAppointments,
} from '@/test/support/series';
import { createClosure, deleteTimeOff } from '@/test/support/timeOff';
import { setUpTestServer } from '@/test/support/vitestServer';
import { deleteItem, editItem } from '@/test/support/workItems';

const server = await setUpTestServer();
const RUN_COUNT = Number(process.env.SERIES_RUN_COUNT ?? 12);
/** A Monday near the end of the first 13 months, which keeps an endless series short. */
const FIRST_DATE = '2028-02-07';

const PATTERNS = [
  {
    rule: { unit: 'day', interval: 5 },
    getDate: (first, index) => addCalendarDays(first, index * 5),
  },
  {
    rule: { unit: 'week', interval: 2 },
    getDate: (first, index) => addCalendarDays(first, index * 14),
  },
  { rule: { unit: 'month', interval: 1 }, getDate: addCalendarMonths },
];

class SeriesModel {
  appointments = [];
  closures = [];
  today = '2027-03-10';
  /** The visit from which the pattern counts. */
  origin = { index: 0, date: FIRST_DATE };

  constructor(manager, people, { pattern, isEndless, skipClosedDays }) {
    Object.assign(this, { manager, people, pattern, isEndless, skipClosedDays });
  }

  toFields({ date, hour, hourCount, person, notes }) {
    const span = buildSpan(date, `${hour}:00`, `${hour + hourCount}:00`);
    return { ...span, notes, assigneeIds: [this.people[person].user.id] };
  }

  getStored(appointment) {
    return this.stored.find(({ id }) => id === appointment.id);
  }

  getDate(index) {
    return this.pattern.getDate(this.origin.date, index - this.origin.index);
  }

  addAppointments(values, lastDate) {
    while (this.getDate(this.appointments.length) <= lastDate) {
      this.appointments.push({
        series: { ...values, date: this.getDate(this.appointments.length) },
        isSkipped: true,
      });
    }
  }

  applyClosures() {
    for (const appointment of this.appointments) {
      const { series, own, isSkipped } = appointment;
      const isClosed =
        this.skipClosedDays && this.closures.some((each) => each.firstDate === series.date);
      appointment.isSkipped = isClosed && (isSkipped || own?.date === series.date);
      appointment.own ??= isSkipped && !isClosed ? { ...series } : undefined;
    }
  }

  async create() {
    const values = { date: FIRST_DATE, hour: 10, hourCount: 1, person: 0, notes: '' };
    const lastDate = this.isEndless ? addCalendarMonths(this.today, 13) : '2028-05-31';
    const end = this.isEndless ? { endless: true } : { until: lastDate };
    const repeat = { ...this.pattern.rule, ...end, skipClosedDays: this.skipClosedDays };
    await createSeries(this.manager, [], { ...this.toFields(values), repeat });
    this.addAppointments(values, lastDate);
  }

  async editOne(appointment, name, value) {
    appointment.own[name] = value;
    await editItem(this.manager, this.getStored(appointment), this.toFields(appointment.own));
  }

  async editFollowing(anchor, name, value, overwrite = false) {
    const firstIndex = this.appointments.indexOf(anchor);
    const replacedPeople = [anchor.own.person, anchor.series.person];
    this.origin = name === 'date' ? { index: firstIndex, date: value } : this.origin;
    for (const index of range(firstIndex, this.appointments.length)) {
      const { series, own } = this.appointments[index];
      const followsSeries = own !== undefined && (overwrite || own[name] === series[name]);
      if (name !== 'person' || replacedPeople.includes(series.person)) {
        series[name] = name === 'date' ? this.getDate(index) : value;
      }
      if (followsSeries) {
        own[name] = series[name];
      } else if (name === 'person' && replacedPeople.includes(own?.person)) {
        own.person = value;
      }
    }
    anchor.own[name] = value;
    const edits = { ...this.toFields(anchor.own), overwrite };
    await editFollowing(this.manager, this.getStored(anchor), edits);
  }

  overwriteFollowing(anchor, name, value) {
    return this.editFollowing(anchor, name, value, true);
  }

  async deleteOne(appointment) {
    await deleteItem(this.manager, this.getStored(appointment));
    Object.assign(appointment, { own: undefined, isSkipped: false });
  }

  async closeDay({ series }) {
    this.closures.push(await createClosure(this.manager, series.date));
  }

  async closeUnbookedDay() {
    this.closures.push(await createClosure(this.manager, this.getDate(this.appointments.length)));
  }

  async reopenDay() {
    await Promise.all(this.closures.splice(0, 1).map((each) => deleteTimeOff(this.manager, each)));
  }

  async extend() {
    this.today = addCalendarDays(this.today, 20);
    await extendEndlessSeries(server, this.manager, this.today);
    if (this.isEndless) {
      this.addAppointments(this.appointments.at(-1).series, addCalendarMonths(this.today, 13));
    }
  }

  /** Also learns the ids of new visits, which every later comparison then requires. */
  async expectServerToMatch() {
    this.applyClosures();
    this.stored = await listAppointments(this.manager);
    const booked = this.appointments.filter(({ own }) => own !== undefined);
    const newOnes = this.stored.filter(
      ({ id }) => !this.appointments.some((appointment) => appointment.id === id),
    );
    const expected = booked.map((appointment) => {
      const fields = this.toFields(appointment.own);
      appointment.id ??= newOnes.find(({ startsAt }) => startsAt === fields.startsAt)?.id;
      return {
        ...fields,
        id: appointment.id,
        title: 'Filter change',
        status: appointment.isSkipped ? 'cancelled' : 'planned',
      };
    });
    expect(sortBy(this.stored, ['id'])).toMatchObject(sortBy(expected, ['id']));
    return booked;
  }
}

function chooseOtherValue({ date, hour, hourCount, person, notes }, name, number) {
  return {
    date: addCalendarDays(date, number - 10 || 11),
    hour: 10 + ((hour - 9 + (number % 4)) % 5),
    hourCount: (hourCount % 3) + 1,
    person: (person + 1 + (number % 2)) % 3,
    notes: `${notes}${number}`,
  }[name];
}

const seriesArbitrary = fc.record({
  pattern: fc.constantFrom(...PATTERNS),
  isEndless: fc.boolean(),
  skipClosedDays: fc.constantFrom(true, true, false),
});
const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...['editOne', 'editOne', 'editFollowing', 'editFollowing', 'overwriteFollowing', 'deleteOne'],
    ...['closeDay', 'closeUnbookedDay', 'reopenDay', 'extend'],
  ),
  index: fc.nat(1000),
  name: fc.constantFrom('date', 'date', 'hour', 'hourCount', 'person', 'notes'),
  number: fc.nat(20),
});

test('no visit is ever doubled, lost or changed in a field that nobody edited', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 15, maxLength: 15 });
  const property = fc.asyncProperty(seriesArbitrary, stepsArbitrary, async (series, steps) => {
    const manager = await createCompany(server);
    const people = [manager, await createEmployee(manager), await createEmployee(manager)];
    const model = new SeriesModel(manager, people, series);
    await model.create();
    let booked = await model.expectServerToMatch();

    for (const { action, index, name, number } of steps) {
      const appointment = booked[index % booked.length];
      if (appointment !== undefined) {
        await model[action](appointment, name, chooseOtherValue(appointment.own, name, number));
        booked = await model.expectServerToMatch();
      }
    }
  });

  await fc.assert(property, { seed: 2027, numRuns: RUN_COUNT, endOnFailure: true });
});
