// The items of "Needs attention" that are about work, reports, mail and hours.
import { formatCount, type Formatter } from '@crewdocket/domain/format';
import type { Attention } from '@crewdocket/domain/schemas/attention';
import type { Account } from '@crewdocket/domain/schemas/session';
import type { WorkRequestReason } from '@crewdocket/domain/schemas/workRequest';

import { buildHoursLink, buildPlannerLink } from '@/lib/console/dashboard/links';
import { formatElapsedTime } from '@/lib/console/dashboard/messages';
import { describeMailCause, MAIL_STATUS_STYLES } from '@/lib/console/mailText';
import { formatTimeOffPeriod } from '@/lib/console/planner/timeOffText';

import type { AttentionItem } from './AttentionRow';

type AttentionAppointment = Attention['phoneAppointments'][number];
type AttentionRequest = Attention['newRequests'][number];

const NEW_REQUEST_DETAILS: Record<WorkRequestReason, string> = {
  new: 'is a new request.',
  return_visit: 'needs a return visit.',
  no_access: 'needs a new date, because there was no access.',
  waiting_for_parts: 'is waiting for parts.',
  postponed: 'was postponed, and needs a new date.',
};

function formatSubject({ title, client }: { title: string; client: string }): string {
  return client === '' ? title : `${title} for ${client}`;
}

export function buildUnstartedItem(appointment: AttentionAppointment, now: Date): AttentionItem {
  const { id, startsAt, assignees } = appointment;
  const people = assignees.map(({ displayName, phone }) =>
    phone === '' ? displayName : `${displayName} (${phone})`,
  );
  return {
    id,
    icon: 'clock',
    tone: 'danger',
    subject: formatSubject(appointment),
    detail: `should have started ${formatElapsedTime(startsAt, now)} ago. Ask ${people.join(' or ')}.`,
    actions: [{ label: 'Open', href: buildPlannerLink({ view: 'day', appointment: id }) }],
  };
}

export function buildUncoveredItem(
  { timeOff, displayName, appointmentCount }: Attention['uncoveredTimeOff'][number],
  formatter: Formatter,
): AttentionItem {
  return {
    id: timeOff.id,
    icon: 'user-minus',
    tone: 'warning',
    subject: displayName,
    detail: `has ${formatCount(appointmentCount, 'appointment')} while away: ${formatTimeOffPeriod(timeOff, formatter)}.`,
    actions: [
      { label: 'Cover', href: buildPlannerLink({ cover: timeOff.id, date: timeOff.firstDate }) },
    ],
  };
}

export function buildFlaggedItem(report: Attention['flaggedReports'][number]): AttentionItem {
  const { id, number, client, flaggedLabels } = report;
  const [firstLabel, ...otherLabels] = flaggedLabels;
  const others = otherLabels.length === 0 ? '' : ` and ${otherLabels.length} more`;
  return {
    id,
    icon: 'flag',
    tone: 'warning',
    subject: formatSubject({ title: `Report ${number}`, client }),
    detail: `is flagged: “${firstLabel}”${others}.`,
    actions: [{ label: 'Open', href: `/console/reports?report=${id}` }],
  };
}

/** Leaves out mail that only waits for a flag, because the flagged report has its own item. */
export function listMailItems(problems: Attention['mailProblems']): AttentionItem[] {
  return problems
    .filter(({ obstacle }) => obstacle !== 'flagged')
    .map(({ report, ...mail }) => ({
      id: mail.id,
      icon: 'mail',
      tone: MAIL_STATUS_STYLES[mail.status].tone,
      subject: formatSubject({ title: `Report ${report.number}`, client: report.client }),
      detail: `was not mailed. ${describeMailCause(mail)}`,
      actions: [{ label: 'Open', href: `/console/reports?report=${report.id}` }],
    }));
}

export function buildPhoneAppointmentItem(appointment: AttentionAppointment): AttentionItem {
  const { id, assignees, recoveredAt } = appointment;
  const origin = recoveredAt === null ? 'added on a phone' : 'recovered from a phone';
  return {
    id,
    icon: 'smartphone',
    tone: 'info',
    subject: formatSubject(appointment),
    detail: `was ${origin}. It is assigned to ${assignees.map(({ displayName }) => displayName).join(' and ')}.`,
    actions: [{ label: 'Check', href: buildPlannerLink({ appointment: id }) }],
  };
}

export function buildNewRequestItem(request: AttentionRequest): AttentionItem {
  return {
    id: request.id,
    icon: 'inbox',
    tone: 'info',
    subject: formatSubject(request),
    detail: request.hasLateWork
      ? 'is in To schedule, but someone worked on it after all.'
      : NEW_REQUEST_DETAILS[request.reason],
    actions: [{ label: 'Schedule', href: buildPlannerLink({ request: request.id }) }],
  };
}

export function buildLateRequestItem(
  request: AttentionRequest,
  today: string,
  formatter: Formatter,
): AttentionItem {
  const dueDate = request.dueDate ?? today;
  const deadline =
    dueDate === today
      ? 'is due today'
      : `was due on ${formatter.formatCalendarDate(dueDate, 'dayMonthLong')}`;
  return {
    ...buildNewRequestItem(request),
    tone: 'danger',
    detail: `${deadline}, and is not booked.`,
  };
}

export function listHoursItems(
  { hoursToCheckCount, hoursToCheckSince }: Attention,
  today: string,
  company: Account['company'],
): AttentionItem[] {
  if (hoursToCheckSince === null) {
    return [];
  }
  const item: AttentionItem = {
    id: 'hours',
    icon: 'clock',
    tone: 'warning',
    subject: formatCount(hoursToCheckCount, 'time entry', 'time entries'),
    detail: 'should be checked before you pay from the hours.',
    actions: [{ label: 'Check', href: buildHoursLink(hoursToCheckSince, today, company) }],
  };
  return [item];
}
