import { completePattern } from '@crewdocket/domain/rules/repeat';
import { shiftInstant } from '@crewdocket/domain/rules/timeSpan';
import { addCalendarDays, toCalendarDate, toInstant } from '@crewdocket/domain/rules/zonedTime';
import { REPEAT_UNITS } from '@crewdocket/domain/schemas/series';
import { assertDateCount, expandPattern } from '@crewdocket/server/series/dates';
import { toAppointmentFields, toSeriesValues } from '@crewdocket/server/series/values';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const PARIS = 'Europe/Paris';

function buildSpan(date, time, { timeZone = PARIS, minuteCount = 60 } = {}) {
  const startsAt = toInstant({ date, time }, timeZone);
  return { startsAt, endsAt: shiftInstant(startsAt, minuteCount * 60_000) };
}

/** "2027-03-22 15:00", by Intl rather than by the code under test. */
function formatLocalStart({ startsAt }, timeZone = PARIS) {
  return new Date(startsAt).toLocaleString('sv-SE', { timeZone }).slice(0, 16);
}

function listAppointmentDates(firstDate, rule) {
  const dates = expandPattern(completePattern(rule, firstDate), firstDate, rule);
  assertDateCount(dates.length, rule, 2);
  return dates;
}

function listAppointmentSpans(first, rule, timeZone) {
  return listAppointmentDates(toCalendarDate(first.startsAt, timeZone), rule).map((date) =>
    toAppointmentFields(toSeriesValues(first, timeZone), date, timeZone),
  );
}

describe('visit dates', () => {
  test('weekly at 15:00 in Paris stays at 15:00 after the clocks change', () => {
    const rule = { unit: 'week', interval: 1, count: 2 };

    expect(listAppointmentSpans(buildSpan('2027-03-22', '15:00'), rule, PARIS)).toEqual([
      { startsAt: '2027-03-22T14:00:00.000Z', endsAt: '2027-03-22T15:00:00.000Z' },
      { startsAt: '2027-03-29T13:00:00.000Z', endsAt: '2027-03-29T14:00:00.000Z' },
    ]);
  });

  test('a visit in a skipped hour keeps its length, and the next one its time', () => {
    const first = buildSpan('2027-03-27', '02:30', { minuteCount: 30 });

    expect(
      listAppointmentSpans(first, { unit: 'day', interval: 1, count: 3 }, PARIS).slice(1),
    ).toEqual([
      buildSpan('2027-03-28', '03:30', { minuteCount: 30 }),
      buildSpan('2027-03-29', '02:30', { minuteCount: 30 }),
    ]);
  });

  test("the 31st falls on a short month's last day and then returns", () => {
    const dates = listAppointmentDates('2027-01-31', { unit: 'month', interval: 1, count: 4 });

    expect(dates).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
  });

  test('29 February returns in a leap year', () => {
    const dates = listAppointmentDates('2028-02-29', { unit: 'year', interval: 2, count: 3 });

    expect(dates).toEqual(['2028-02-29', '2030-02-28', '2032-02-29']);
  });

  test.each([
    [{ unit: 'week', interval: 2, weekdays: [1, 3, 5] }, ['03-03', '03-05', '03-15']],
    [{ unit: 'month', interval: 1, weekdays: [2], weekOfMonth: 2 }, ['03-09', '04-13', '05-11']],
    [{ unit: 'month', interval: 1, weekdays: [5], weekOfMonth: -1 }, ['03-26', '04-30', '05-28']],
  ])('from 2 March, %j falls on %j', (pattern, expectedDays) => {
    const dates = listAppointmentDates('2027-03-02', { ...pattern, count: 3 });

    expect(dates.map((date) => date.slice(5))).toEqual(expectedDays);
  });

  test('a last date may give exactly 500 visits', () => {
    const until = addCalendarDays('2027-01-01', 499);

    expect(listAppointmentDates('2027-01-01', { unit: 'day', interval: 1, until })).toHaveLength(
      500,
    );
  });

  test.each([
    [{ unit: 'day', interval: 1, until: addCalendarDays('2027-01-01', 500) }, 'at most 500'],
    [{ unit: 'week', interval: 1, until: '2027-01-07' }, 'second visit'],
    [{ unit: 'year', interval: 1, count: 500 }, '2199'],
  ])('%j is refused', (rule, message) => {
    expect(() => listAppointmentDates('2027-01-01', rule)).toThrow(message);
  });
});

describe('for any rule', () => {
  const PARAMETERS = { seed: 2027, numRuns: 100 };
  const TIME_ZONES = [PARIS, 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu'];

  function createSeriesArbitrary(times) {
    return fc.record({
      timeZone: fc.constantFrom(...TIME_ZONES),
      date: fc.nat(1460).map((dayCount) => addCalendarDays('2027-01-01', dayCount)),
      time: fc.constantFrom(...times),
      minuteCount: fc.integer({ min: 1, max: 3000 }),
      rule: fc.record({
        unit: fc.constantFrom(...REPEAT_UNITS),
        interval: fc.integer({ min: 1, max: 6 }),
        count: fc.integer({ min: 2, max: 20 }),
      }),
    });
  }

  function expandSeries({ date, time, rule, timeZone, minuteCount }) {
    return listAppointmentSpans(buildSpan(date, time, { timeZone, minuteCount }), rule, timeZone);
  }

  const daytimeSeries = createSeriesArbitrary(['06:00', '15:00', '22:45']);
  const nightSeries = createSeriesArbitrary(['00:00', '00:30', '02:00', '02:15', '23:30']);

  test('every visit starts at the same local time', () => {
    const property = fc.property(daytimeSeries, (series) => {
      const starts = expandSeries(series).map((span) => formatLocalStart(span, series.timeZone));
      const dates = listAppointmentDates(series.date, series.rule);

      expect(starts).toEqual(dates.map((date) => `${date} ${series.time}`));
    });
    fc.assert(property, PARAMETERS);
  });

  test('every visit ends after it starts, even at night', () => {
    const property = fc.property(nightSeries, (series) => {
      expect(expandSeries(series).filter(({ startsAt, endsAt }) => endsAt <= startsAt)).toEqual([]);
    });
    fc.assert(property, PARAMETERS);
  });

  test('there are `count` distinct visits, in time order', () => {
    const property = fc.property(nightSeries, (series) => {
      const starts = expandSeries(series).map(({ startsAt }) => startsAt);

      expect(starts).toHaveLength(series.rule.count);
      expect(starts).toEqual([...new Set(starts)].sort());
    });
    fc.assert(property, PARAMETERS);
  });

  test('repeating until the last date gives the same visits as the count', () => {
    const property = fc.property(daytimeSeries, ({ date, rule }) => {
      const dates = listAppointmentDates(date, rule);
      const untilRule = { unit: rule.unit, interval: rule.interval, until: dates.at(-1) };

      expect(listAppointmentDates(date, untilRule)).toEqual(dates);
    });
    fc.assert(property, PARAMETERS);
  });
});
