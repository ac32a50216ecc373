import { attempt, range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { getTestInstant } from '@/test/support/testClock';

import { buildAddition, buildCorrection, buildDeletion } from '../src/rules/hours/corrections';
import { deriveEntries } from '../src/rules/hours/deriveEntries';
import { buildTap } from '../src/rules/hours/taps';

const NOW = new Date(getTestInstant({ days: 9 }));
const SETTINGS = { seed: 15, numRuns: 400 };

const getInstant = (minutes) => getTestInstant({ minutes });
const buildId = (index) => `${String(index).padStart(8, '0')}-0000-4000-8000-000000000000`;

function createTap(
  index,
  { type, minute, length = 0, appointmentId = 'boiler', kind = 'work', deviceId },
) {
  const endedAt = getInstant(minute + length);
  const request = {
    type,
    kind,
    appointmentId,
    deviceId,
    changeId: buildId(index),
    at: getInstant(minute),
    endedAt,
  };
  return buildTap(request, buildId(index + 1000));
}

function listMinutes({ startedAt, stoppedAt }) {
  const toMinute = (instant) => Math.floor(Date.parse(instant) / 60_000);
  return range(toMinute(startedAt), toMinute(stoppedAt));
}

/** What a manager stores on seeing `facts`, or null when the rules refuse it. */
function decide(facts, index, { type, minute, length, entryIndex, kind, appointmentId }) {
  const entries = deriveEntries(facts);
  const entry = entries[entryIndex % entries.length];
  const times = { startedAt: getInstant(minute), stoppedAt: getInstant(minute + length) };
  const knowledge = { facts, now: NOW };
  const [error, correction] = attempt(() => {
    if (type === 'add' || entry === undefined) {
      return buildAddition(buildId(index), { ...times, kind, appointmentId }, knowledge);
    }
    return type === 'delete'
      ? buildDeletion(entry, knowledge)
      : buildCorrection(entry, times, knowledge);
  });
  expect(error?.code).toBeOneOf([undefined, 'conflict']);
  return correction;
}

/** Events arrive in the order of the list, whatever their times. */
function buildFacts([events, maxGapMinutes]) {
  let facts = [{ type: 'travel_rule', id: 'rule', startsAt: getInstant(0), maxGapMinutes }];
  for (const [index, { subject, ...fields }] of events.entries()) {
    const event = { ...subject, ...fields };
    const isDecision = ['add', 'edit', 'delete'].includes(event.type);
    const fact = isDecision ? decide(facts, index, event) : createTap(index, event);
    facts = fact ? [...facts.filter(({ id }) => id !== fact.id), fact] : facts;
  }
  return facts;
}

// The coarse grid makes ties common, and the half minutes put times inside a minute.
const minuteArbitrary = fc
  .tuple(fc.nat(40), fc.constantFrom(0, 0, 0.5))
  .map(([step, part]) => step * 25 + part);
const eventArbitrary = fc.record({
  type: fc.constantFrom(
    'start',
    'start',
    'start',
    'stop',
    'stop',
    'stop',
    'cutoff',
    'proposal',
    'add',
    'edit',
    'delete',
  ),
  minute: minuteArbitrary,
  length: fc.nat(200),
  entryIndex: fc.nat(),
  deviceId: fc.constantFrom('first', 'second', null),
  subject: fc.constantFrom(
    { kind: 'work', appointmentId: 'boiler' },
    { kind: 'work', appointmentId: 'pump' },
    { kind: 'travel', appointmentId: 'pump' },
    { kind: 'other', appointmentId: null },
  ),
});
const factsArbitrary = fc
  .tuple(fc.array(eventArbitrary, { maxLength: 20, size: 'max' }), fc.constantFrom(0, 60))
  .map(buildFacts);

function assertForAllFacts(check) {
  fc.assert(fc.property(factsArbitrary, check), SETTINGS);
}

describe('for any taps and corrections', () => {
  test('every order of arrival gives the same entries', () => {
    const ordersArbitrary = factsArbitrary.chain((facts) =>
      fc.tuple(fc.constant(facts), fc.shuffledSubarray(facts, { minLength: facts.length })),
    );
    const property = fc.property(ordersArbitrary, ([facts, shuffledFacts]) => {
      expect(deriveEntries(shuffledFacts)).toEqual(deriveEntries(facts));
    });

    fc.assert(property, SETTINGS);
  });

  test('a repeat changes nothing', () => {
    assertForAllFacts((facts) => {
      expect(deriveEntries([...facts, ...structuredClone(facts)])).toEqual(deriveEntries(facts));
    });
  });

  test('no minute counts twice', () => {
    assertForAllFacts((facts) => {
      const minutes = deriveEntries(facts)
        .filter(({ state }) => state === 'counted')
        .flatMap(listMinutes);

      expect(new Set(minutes).size).toBe(minutes.length);
    });
  });

  test('every correction stands', () => {
    assertForAllFacts((facts) => {
      const entries = deriveEntries(facts);

      for (const { id, startedAt, stoppedAt, state } of facts.filter(
        ({ type }) => type === 'correction',
      )) {
        expect(entries.filter((entry) => entry.id === id)).toMatchObject([
          { startedAt, stoppedAt, state },
        ]);
      }
    });
  });

  test('at most one clock runs', () => {
    assertForAllFacts((facts) => {
      expect(
        deriveEntries(facts).filter(({ stoppedAt }) => stoppedAt === null).length,
      ).toBeLessThan(2);
    });
  });

  test("no later tap takes away the id of a clock's entry", () => {
    assertForAllFacts((facts) => {
      const taps = facts.filter((fact) => 'entryId' in fact);
      const listIds = (someTaps) =>
        deriveEntries(someTaps)
          .filter(({ origin }) => origin === 'clock')
          .map(({ id }) => id);

      expect(listIds(taps)).toEqual(expect.arrayContaining(listIds(taps.slice(0, -1))));
    });
  });
});

test.each([
  [
    'a Stop before the cutoff',
    [
      ['start', 0],
      ['cutoff', 360],
      ['stop', 1],
    ],
    1,
  ],
  [
    'a Stop after the cutoff',
    [
      ['start', 0],
      ['cutoff', 60],
      ['stop', 90],
    ],
    90,
  ],
  [
    'a cutoff with no Stop',
    [
      ['start', 0],
      ['cutoff', 60],
      ['start', 500],
    ],
    60,
  ],
  [
    'a Stop and a Start in one instant',
    [
      ['start', 0],
      ['stop', 60],
      ['start', 60],
      ['stop', 90],
    ],
    90,
  ],
  [
    'a Stop for another appointment',
    [
      ['start', 0],
      ['stop', 30, 'pump'],
      ['stop', 60],
    ],
    60,
  ],
  [
    'exactly 12 hours',
    [
      ['start', 0],
      ['stop', 720],
    ],
    720,
  ],
  [
    'a minute over 12 hours',
    [
      ['start', 0],
      ['stop', 721],
    ],
    0,
  ],
])('%s', (_title, taps, expectedMinutes) => {
  const facts = taps.map(([type, minute, appointmentId], index) =>
    createTap(index, { type, minute, appointmentId }),
  );

  const countedEntries = deriveEntries(facts).filter(({ state }) => state === 'counted');

  expect(sumBy(countedEntries, (entry) => listMinutes(entry).length)).toBe(expectedMinutes);
});

describe('with two phones', () => {
  /** Each tap is `[deviceId, type, minute, appointmentId]`. The first phone starts at minute 0. */
  function createTaps(...laterTaps) {
    return [['first', 'start', 0], ...laterTaps].map(
      ([deviceId, type, minute, appointmentId], index) =>
        createTap(index, { deviceId, type, minute, appointmentId }),
    );
  }
  function listOffers(facts) {
    return deriveEntries(facts).filter(({ flag }) => flag === 'two_phones');
  }
  function listOfferedMinutes(...laterTaps) {
    return listOffers(createTaps(...laterTaps)).map((entry) => listMinutes(entry).length);
  }
  const secondClock = [
    ['second', 'start', 60, 'pump'],
    ['second', 'stop', 120, 'pump'],
  ];

  test.each(['stop', 'start'])(
    "the rest of an interrupted clock is offered up to its phone's %s",
    (type) => {
      expect(listOfferedMinutes(...secondClock, ['first', type, 200])).toEqual([80]);
    },
  );

  test('the time between a Stop on each phone is offered', () => {
    expect(listOfferedMinutes(['second', 'stop', 60], ['first', 'stop', 90])).toEqual([30]);
  });

  test('a clock that only the other phone stopped leaves nothing', () => {
    expect(listOfferedMinutes(['second', 'stop', 60], ['first', 'start', 90, 'pump'])).toEqual([]);
  });

  test('a clock that the other outlasts leaves nothing', () => {
    expect(listOfferedMinutes(...secondClock, ['first', 'stop', 90])).toEqual([]);
  });

  test('a clock that ran on until the next day leaves nothing', () => {
    expect(listOfferedMinutes(...secondClock, ['first', 'start', 1440])).toEqual([]);
  });

  describe('and a manager', () => {
    const taps = [...secondClock, ['first', 'stop', 240]];
    const facts = createTaps(...taps);
    const context = { facts, now: NOW };
    const [offer] = listOffers(facts);

    test('time that the manager has added is not offered', () => {
      const fields = { kind: 'other', startedAt: getInstant(120), stoppedAt: getInstant(210) };
      const addition = buildAddition(buildId(99), fields, context);

      expect(listOffers([...facts, addition])).toMatchObject([{ startedAt: getInstant(210) }]);
    });

    test('the rest of a shortened offer is not offered again', () => {
      const correction = buildCorrection(offer, { stoppedAt: getInstant(180) }, context);

      expect(listOffers([...facts, correction])).toEqual([]);
    });

    test('a declined offer stays declined when late taps split it', () => {
      const lateFacts = createTaps(
        ...taps,
        ['second', 'start', 150, 'pump'],
        ['second', 'stop', 180, 'pump'],
      );

      expect(listOffers([...lateFacts, buildDeletion(offer, context)])).toEqual([]);
    });
  });
});

test('correcting one part of a clock that an added entry splits leaves the other part', () => {
  const fields = { kind: 'other', startedAt: getInstant(120), stoppedAt: getInstant(180) };
  const facts = [
    buildAddition(buildId(0), fields, { facts: [], now: NOW }),
    createTap(1, { type: 'start', minute: 0 }),
    createTap(2, { type: 'stop', minute: 240 }),
  ];

  const correction = buildCorrection(
    deriveEntries(facts)[0],
    { startedAt: getInstant(30) },
    { facts, now: NOW },
  );

  expect(deriveEntries([...facts, correction]).map((entry) => listMinutes(entry).length)).toEqual([
    90, 60, 60,
  ]);
});
