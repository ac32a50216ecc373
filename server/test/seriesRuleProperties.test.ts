// Compares a series on several weekdays with a model that finds the rule's dates day by day.
import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  getWeekday,
  getWeekStartDate,
} from '@crewdocket/domain/rules/zonedTime';
import { difference, isEqual, range, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { queryDatabase } from '@/test/support/databaseQueries';
import { createCompany } from '@/test/support/factories';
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
const RUN_COUNT = Number(process.env.SERIES_RUN_COUNT ?? 8);
const TODAY = '2027-03-10';
const HORIZON_DATE = addCalendarMonths(TODAY, 13);
/** A Monday six weeks before `HORIZON_DATE`, which keeps an endless series short. */
const FIRST_DATE = '2028-02-28';
/** Without Sunday, to which single appointments are moved. */
const WEEKDAYS = [1, 2, 3, 4, 5, 6];

function buildAfternoon(date) {
  return buildSpan(date, '15:00', '16:00');
}

function getLatestDate(...dates) {
  return dates.sort().at(-1);
}

function listSlots({ date: firstDate, pattern }, lastDate) {
  const monday = getWeekStartDate(firstDate, 1);
  const getWeekIndex = (date) => Math.floor(countDaysBetween(monday, date) / 7);
  return range(Math.max(countDaysBetween(firstDate, lastDate) + 1, 0))
    .map((dayCount) => addCalendarDays(firstDate, dayCount))
    .filter((date) => pattern.weekdays.includes(getWeekday(date)))
    .filter((date) => getWeekIndex(date) % pattern.interval === 0)
    .map((date) => ({ date, pattern }));
}

class RuleModel {
  closures = [];
  today = TODAY;
  end = { endless: true };
  /** By occurrence id: the fields that were edited in its appointment alone. */
  ownFields = new Map();
  deletedIds = [];

  async createSeries(pattern) {
    this.manager = await createCompany(server);
    this.slots = listSlots({ date: FIRST_DATE, pattern }, HORIZON_DATE);
    const repeat = { ...pattern, ...this.end, skipClosedDays: true };
    await createSeries(this.manager, [this.manager], { ...buildAfternoon(FIRST_DATE), repeat });
  }

  /** Returns false, and changes nothing, when `pattern` has no date before the end. */
  replaceSlots(date, pattern) {
    const slots = listSlots({ date, pattern }, this.end.until ?? addCalendarMonths(date, 1));
    if (slots.length > 0) {
      this.slots = [...this.slots.filter((slot) => slot.date < date), slots[0]];
    }
    return slots.length > 0;
  }

  continueSlots(lastDate) {
    this.slots.push(...listSlots(this.slots.at(-1), lastDate).slice(1));
  }

  async editOne({ id, appointment }, fields) {
    this.ownFields.set(id, { ...this.ownFields.get(id), ...fields });
    await editItem(this.manager, appointment, fields);
  }

  editNotes(occurrence) {
    return this.editOne(occurrence, { notes: occurrence.date });
  }

  moveOne(occurrence) {
    const sunday = addCalendarDays(getWeekStartDate(occurrence.date, 1), 6);
    return this.editOne(occurrence, buildAfternoon(sunday));
  }

  async deleteOne({ id, appointment }) {
    this.ownFields.delete(id);
    this.deletedIds.push(id);
    await deleteItem(this.manager, appointment);
  }

  async changePattern({ date, pattern: oldPattern, appointment, id }, { pattern }) {
    // The edited appointment is deleted if the pattern has no date for it, whatever its own fields.
    const isApplicable = !isEqual(pattern, oldPattern) && !this.ownFields.has(id);
    if (isApplicable && this.replaceSlots(date, pattern)) {
      await editFollowing(this.manager, appointment, { repeat: { ...pattern, ...this.end } });
    }
  }

  async moveWeekday({ date, pattern, appointment }) {
    const newDate = addCalendarDays(date, 1);
    const [oldDay, newDay] = [getWeekday(date), getWeekday(newDate)];
    const following = this.slots.filter((slot) => slot.date >= date);
    const isFree = difference(WEEKDAYS, pattern.weekdays).includes(newDay);
    const hasOnePattern = isEqual(following, listSlots({ date, pattern }, following.at(-1).date));
    const isDateTaken = this.occurrences.some((each) => each.date === newDate);
    if (pattern.weekdays.length === 1 || !isFree || !hasOnePattern || isDateTaken) {
      return;
    }
    const last = following.findLast((slot) => getWeekday(slot.date) === oldDay);
    this.end.until &&= getLatestDate(this.end.until, addCalendarDays(last.date, 1));
    const weekdays = pattern.weekdays.map((day) => (day === oldDay ? newDay : day));
    this.replaceSlots(date, { ...pattern, weekdays });
    await editFollowing(this.manager, appointment, buildAfternoon(newDate));
  }

  /** From the first appointment, so that the end often passes those that were edited. */
  async changeEnd(_occurrence, { dayCount }) {
    const [{ date, pattern, appointment }] = this.listEditable();
    const until = dayCount && addCalendarDays(date, dayCount);
    this.end = until ? { until } : { endless: true };
    this.slots = this.slots.filter((slot) => !until || slot.date <= until);
    await editFollowing(this.manager, appointment, { repeat: { ...pattern, ...this.end } });
  }

  async closeDay({ date }) {
    this.closures.push(await createClosure(this.manager, date));
  }

  async reopenDay() {
    await Promise.all(this.closures.splice(0, 1).map((each) => deleteTimeOff(this.manager, each)));
  }

  async extendSeries() {
    this.today = addCalendarDays(this.today, 5);
    await extendEndlessSeries(server, this.manager, this.today);
    this.continueSlots(this.end.until ?? addCalendarMonths(this.today, 13));
  }

  /** Undefined when the occurrence must have no appointment. */
  getExpectedAppointment({ id, date, appointment }) {
    const ownFields = this.ownFields.get(id);
    const isClosed = this.closures.some(({ firstDate }) => firstDate === date);
    if (this.deletedIds.includes(id) || (isClosed && !appointment && !ownFields)) {
      return undefined;
    }
    const status = isClosed && !ownFields?.startsAt ? 'cancelled' : 'planned';
    return { ...buildAfternoon(date), notes: '', status, ...ownFields };
  }

  async expectServerToMatch() {
    const appointments = await listAppointments(this.manager);
    const rows = await queryDatabase(
      server.config.DATABASE_URL,
      `select id, date::text, pattern, is_in_pattern as "isInPattern", appointment_id
       from occurrences where company_id = $1 order by position`,
      [this.manager.company.id],
    );
    this.occurrences = rows.map((row) => ({
      ...row,
      appointment: appointments.find(({ id }) => id === row.appointment_id),
    }));
    const regular = rows.filter(({ isInPattern }) => isInPattern);
    this.continueSlots(this.end.until ?? getLatestDate(HORIZON_DATE, regular.at(-1).date));

    const dates = rows.map(({ date }) => date);
    const keptIds = [...this.ownFields.keys(), ...this.deletedIds];
    expect(regular).toMatchObject(this.slots);
    expect(dates).toEqual(uniq(dates));
    expect(rows.map(({ id }) => id)).toEqual(expect.arrayContaining(keptIds));
    expect(rows.filter((row) => row.appointment_id)).toHaveLength(appointments.length);
    expect(this.occurrences.map(({ appointment }) => appointment)).toMatchObject(
      this.occurrences.map((occurrence) => this.getExpectedAppointment(occurrence)),
    );
  }

  /** The planned appointments that are on their date in the rule. */
  listEditable() {
    return this.occurrences.filter(
      ({ id, isInPattern, appointment }) =>
        isInPattern && appointment?.status === 'planned' && !this.ownFields.get(id)?.startsAt,
    );
  }
}

const patternArbitrary = fc
  .tuple(fc.constantFrom(1, 1, 2), fc.subarray(WEEKDAYS, { minLength: 1, maxLength: 4 }))
  .map(([interval, weekdays]) => ({ unit: 'week', interval, weekdays }));

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...['changePattern', 'changePattern', 'changeEnd', 'changeEnd', 'moveWeekday', 'moveWeekday'],
    ...['editNotes', 'moveOne', 'deleteOne', 'closeDay', 'reopenDay', 'extendSeries'],
  ),
  index: fc.nat(1000),
  pattern: patternArbitrary,
  dayCount: fc.constantFrom(undefined, 10, 20, 45),
});

test('no change of pattern or end doubles a visit, loses one or brings one back', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 20 });
  const property = fc.asyncProperty(patternArbitrary, stepsArbitrary, async (pattern, steps) => {
    const model = new RuleModel();
    await model.createSeries(pattern);
    await model.expectServerToMatch();
    for (const step of steps) {
      const editable = model.listEditable();
      if (editable.length > 0) {
        await model[step.action](editable[step.index % editable.length], step);
        await model.expectServerToMatch();
      }
    }
  });

  await fc.assert(property, { seed: 2027, numRuns: RUN_COUNT, endOnFailure: true });
});
