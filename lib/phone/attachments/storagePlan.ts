import { LIMITS } from '@crewdocket/domain/limits';
import { isClosedStatus } from '@crewdocket/domain/rules/workStatus';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import type { SyncedAttachment } from '@crewdocket/domain/schemas/attachment';
import { millisecondsInDay } from 'date-fns/constants';
import { sortBy } from 'es-toolkit/array/sortBy';

const PREFETCH_DISTANCE_MS = LIMITS.attachmentPrefetchDays * millisecondsInDay;

interface StoragePlanInput {
  /** Everything that the user may read. */
  attachments: SyncedAttachment[];
  appointments: Appointment[];
  storedIds: string[];
  /** The attachment that the user opened last, which a viewer may still be reading. */
  openedId: string | undefined;
  now: Date;
}

function getDistanceMs({ status, startsAt, endsAt }: Appointment, now: Date): number {
  if (isClosedStatus(status)) {
    return Infinity;
  }
  const nowMs = now.getTime();
  return status === 'in_progress'
    ? 0
    : Math.max(Date.parse(startsAt) - nowMs, nowMs - Date.parse(endsAt), 0);
}

/** The attachments to keep, and those to fetch ahead. The nearest work gets the room first. */
export function planAttachmentStorage(input: StoragePlanInput) {
  const { attachments, appointments, storedIds, openedId, now } = input;
  const distancesMs = new Map(appointments.map((each) => [each.id, getDistanceMs(each, now)]));
  const getNearestDistanceMs = ({ appointmentIds }: SyncedAttachment) =>
    Math.min(...appointmentIds.map((id) => distancesMs.get(id) ?? Infinity));
  const isNeededSoon = (attachment: SyncedAttachment) =>
    getNearestDistanceMs(attachment) <= PREFETCH_DISTANCE_MS;

  const candidates = attachments.filter(
    (attachment) => isNeededSoon(attachment) || storedIds.includes(attachment.id),
  );
  const kept: SyncedAttachment[] = [];
  let freeBytes: number = LIMITS.phoneAttachmentBytes;
  for (const attachment of sortBy(candidates, [
    ({ id }) => id !== openedId,
    getNearestDistanceMs,
  ])) {
    if (attachment.byteCount <= freeBytes) {
      kept.push(attachment);
      freeBytes -= attachment.byteCount;
    }
  }
  return { keptIds: kept.map(({ id }) => id), prefetched: kept.filter(isNeededSoon) };
}
