import { isOverdue, resolveAppointmentStatus } from '@crewdocket/domain/rules/workStatus';
import { expect, test } from 'vitest';

const EARLIER = '2027-03-10T07:00:00.000Z';
const NOW = '2027-03-10T08:00:00.000Z';

test.each([
  ['phone', 'planned', 'done', 'done'],
  ['phone', 'done', 'in_progress', 'done'],
  ['phone', 'cancelled', 'done', 'cancelled'],
  ['console', 'done', 'in_progress', 'in_progress'],
  ['console', 'cancelled', 'planned', 'planned'],
])('a %s that changes %s to %s gets %s', (client, current, requested, expected) => {
  expect(resolveAppointmentStatus(current, requested, client)).toBe(expected);
});

test.each([
  [{ status: 'planned', startsAt: EARLIER, endsAt: NOW }, false],
  [{ status: 'in_progress', endsAt: EARLIER }, true],
  [{ status: 'cancelled', endsAt: EARLIER }, false],
  [{ status: 'open', dueAt: EARLIER }, true],
  [{ status: 'done', dueAt: EARLIER }, false],
])('%j is overdue: %s', (item, expected) => {
  expect(isOverdue(item, new Date(NOW))).toBe(expected);
});
