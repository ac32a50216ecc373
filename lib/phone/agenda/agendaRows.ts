import { coversDate } from '@crewdocket/domain/rules/timeOff';
import { getScheduledAt, isOverdue } from '@crewdocket/domain/rules/workStatus';
import type { TimeRange } from '@crewdocket/domain/schemas/query';
import type { TimeOff } from '@crewdocket/domain/schemas/timeOff';
import { formatISO } from 'date-fns/formatISO';
import { startOfDay } from 'date-fns/startOfDay';
import { sortBy } from 'es-toolkit/array/sortBy';

import { getPeriodRange, listDays, type AgendaView } from './agendaPeriod';
import type { AgendaActivity, AgendaAppointment } from './overlay';

export type AgendaItem = AgendaAppointment | AgendaActivity;

/** A row of an agenda list: an item, time off, or the day whose items follow. */
export type AgendaRow =
  | { type: 'day'; key: string; date: Date; isEmpty: boolean }
  | { type: 'timeOff'; key: string; timeOff: TimeOff; date: string }
  | { type: 'appointment'; key: string; appointment: AgendaAppointment }
  | { type: 'activity'; key: string; activity: AgendaActivity };

export interface AgendaDay {
  date: Date;
  items: AgendaItem[];
  timeOff: TimeOff[];
}

interface AgendaWork {
  appointments: readonly AgendaAppointment[];
  activities: readonly AgendaActivity[];
}

/** The items that satisfy `predicate`, in time order. */
function listItems(
  { appointments, activities }: AgendaWork,
  predicate: (item: AgendaItem) => boolean,
): AgendaItem[] {
  return sortBy([...appointments, ...activities].filter(predicate), [getScheduledAt, 'id']);
}

function overlapsRange(item: AgendaItem, { from, to }: TimeRange): boolean {
  const reachesRange = 'endsAt' in item ? item.endsAt > from : item.dueAt >= from;
  return reachesRange && getScheduledAt(item) < to;
}

function formatLocalDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Every day of `range` with its items in time order. An appointment is on each day it overlaps. */
export function groupByDay(
  work: AgendaWork,
  range: TimeRange,
  timeOff: TimeOff[] = [],
): AgendaDay[] {
  const items = listItems(work, (item) => overlapsRange(item, range));
  return listDays(range).map((date) => {
    const dayRange = getPeriodRange({ view: 'day', date });
    return {
      date,
      items: items.filter((item) => overlapsRange(item, dayRange)),
      timeOff: timeOff.filter((entry) => coversDate(entry, formatLocalDate(date))),
    };
  });
}

function buildItemRow(item: AgendaItem, keyPrefix: string): AgendaRow {
  const key = `${keyPrefix}/${item.id}`;
  return 'startsAt' in item
    ? { type: 'appointment', key, appointment: item }
    : { type: 'activity', key, activity: item };
}

function buildTimeOffRow(timeOff: TimeOff, date: string): AgendaRow {
  return { type: 'timeOff', key: `${date}/${timeOff.id}`, timeOff, date };
}

/** The key of a day's heading. */
export function getDayKey(date: Date): string {
  return startOfDay(date).toISOString();
}

/** Unless the whole list is empty, the day of `todayKey` has a heading at which it can open. */
export function buildAgendaRows(
  days: readonly AgendaDay[],
  view: AgendaView,
  todayKey: string,
): AgendaRow[] {
  const hasContent = days.some(({ items, timeOff }) => items.length + timeOff.length > 0);
  return days.flatMap(({ date, items, timeOff }): AgendaRow[] => {
    const key = getDayKey(date);
    const rows = [
      ...timeOff.map((entry) => buildTimeOffRow(entry, formatLocalDate(date))),
      ...items.map((item) => buildItemRow(item, key)),
    ];
    const isEmpty = rows.length === 0;
    const hasHeading = view !== 'day' && (!isEmpty || (hasContent && key === todayKey));
    return hasHeading ? [{ type: 'day', key, date, isEmpty }, ...rows] : rows;
  });
}

export function buildOverdueRows(work: AgendaWork, now: Date): AgendaRow[] {
  const overdueItems = listItems(work, (item) => isOverdue(item, now));
  return overdueItems.map((item) => buildItemRow(item, 'overdue'));
}
