import { hoursApi } from '@crewdocket/domain/api/hours';
import { recoveryApi } from '@crewdocket/domain/api/recovery';
import { templatesApi } from '@crewdocket/domain/api/templates';
import { addMinutes, addSeconds, startOfMinute } from 'date-fns';
import { noop } from 'es-toolkit';

import { queueWorkCommand } from '@/lib/phone/outbox/queueActions';
import { queueAppointmentEnd } from '@/lib/phone/outbox/queueAppointments';
import { DEFAULT_TEMPLATE_FIELDS } from '@/test/support/starterTemplates';
import { getTestInstant } from '@/test/support/testClock';

import { queueReport } from './scenarios';

/** Ends early in a minute, so that the time which a test takes cannot add one to the hours. */
export function passMinutes({ clock }, minuteCount) {
  const time = addSeconds(addMinutes(startOfMinute(clock.getTime()), minuteCount), 5);
  clock.setTime(time.toISOString());
}

/** Queues Start, a report and Mark done. */
export async function performAppointment(server, phone, appointment, options = {}) {
  const { minutes = 5, end = 'finished', ...content } = options;
  passMinutes(server, 1);
  await queueWorkCommand(phone.engine, 'startAppointment', appointment.id);
  passMinutes(server, minutes);
  await queueReport(phone, appointment, content);
  await queueAppointmentEnd(phone.engine, appointment, { end, note: '' });
}

/** Resolves once the phone has reacted to a session that the server may no longer know. */
export async function attemptSync(phone) {
  await phone.engine.sync().catch(noop);
  // This waits behind the sign-out that a 401 has queued.
  await phone.session.restoreSession();
}

export function saveTemplateVersion(manager) {
  return manager.request(templatesApi.create, { body: { fields: DEFAULT_TEMPLATE_FIELDS } });
}

export async function getRecoveryNotice(manager) {
  return (await manager.request(recoveryApi.getNotice, {})).notice;
}

export function getHours(manager) {
  const query = { from: getTestInstant({ days: -1 }), to: getTestInstant({ days: 1 }) };
  return manager.request(hoursApi.getSummary, { query });
}
