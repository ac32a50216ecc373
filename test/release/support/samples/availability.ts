import { buildCreateInputs, buildPageInput, buildRecordInput } from './helpers';

const PERIOD = { firstDate: '2027-03-22', lastDate: '2027-03-30' };
const TIME_OFF_FIELDS = { ...PERIOD, startTime: '13:00', endTime: '12:00', note: 'Training' };

const SPAN = { startsAt: '2027-03-29T12:00:00.000Z', endsAt: '2027-03-29T16:00:00.000Z' };
const REPEAT_RULES = [
  { unit: 'month', interval: 6, weekdays: [5], weekOfMonth: -1, endless: true },
  { unit: 'year', interval: 1, dayOfMonth: 29, month: 3, count: 2, skipClosedDays: true },
];

export function buildRuleUpdates(appointment) {
  return REPEAT_RULES.map((repeat) =>
    buildRecordInput(appointment, {
      revision: 1,
      expectedStatus: 'planned',
      overwrite: true,
      repeat,
    }),
  );
}

function buildBulkChange({ manager, employee, seriesAppointment, activity }) {
  const common = { revision: 1, assigneeIds: [manager.user.id] };
  const expected = { expectedStatus: 'planned', expectedHasReport: false };
  return {
    appointments: [
      { ...common, ...expected, ...SPAN, id: seriesAppointment.id, status: 'cancelled' },
    ],
    activities: [{ ...common, id: activity.id, dueAt: SPAN.endsAt }],
    handOvers: [
      {
        seriesId: seriesAppointment.seriesId,
        fromUserId: employee.user.id,
        toUserId: manager.user.id,
      },
    ],
    skipChanged: false,
  };
}

function buildHandOverUndo({ employee, seriesAppointment: { seriesId } }) {
  const assigneeIds = [employee.user.id];
  const crews = [{ positions: [0], assigneeIds, seriesAssigneeIds: [...assigneeIds] }];
  const handOverReversals = [{ seriesId, expectedHash: '0'.repeat(64), crews }];
  return { handOverReversals, allowLeavers: true, skipChanged: true };
}

export const AVAILABILITY_SAMPLES = {
  'planning.listConflicts': ({ seriesAppointment }) => ({
    query: { ...SPAN, id: seriesAppointment.id },
  }),
  'planning.applyBulkChange': (fixture) => [
    { body: buildBulkChange(fixture) },
    { body: buildHandOverUndo(fixture) },
  ],
  'planning.getTimeOffCover': ({ timeOff }) => buildRecordInput(timeOff),
  'planning.getLeaverCover': ({ employee }) => buildRecordInput(employee.user),
  'planning.listUnseenRemovals': ({ appointment }) => ({ query: { itemId: appointment.id } }),

  'series.preview': ({ employee }) =>
    REPEAT_RULES.map((repeat) => ({ body: { ...SPAN, assigneeIds: [employee.user.id], repeat } })),

  'timeOff.list': () => ({ query: { ...buildPageInput().query, ...PERIOD } }),
  'timeOff.create': ({ timeOff, employee }) =>
    buildCreateInputs(timeOff, { ...TIME_OFF_FIELDS, userId: employee.user.id }),
  'timeOff.get': ({ timeOff }) => buildRecordInput(timeOff),
  'timeOff.update': ({ timeOff }) => buildRecordInput(timeOff, { ...TIME_OFF_FIELDS, revision: 1 }),
  'timeOff.delete': ({ timeOff }) => buildRecordInput(timeOff),
  'timeOff.addClosures': () => ({ body: { closures: [{ ...PERIOD, note: 'Easter' }] } }),
  'timeOff.getHolidays': () => ({ query: { region: '57' } }),
};
