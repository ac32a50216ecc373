import { minutesInHour } from 'date-fns/constants';

import { createMessage, type MessageOrText, type PlainMessageCode } from '../../i18n/message';
import { ENGLISH } from '../../i18n/translator';
import type { TimeKind, TimeSubject } from '../../schemas/clockFact';

export const KIND_LABEL_CODES: Record<TimeKind, PlainMessageCode> = {
  work: 'status.workTime',
  travel: 'status.travelTime',
  other: 'status.otherTime',
};

export function getSubjectText({ kind, title, note }: TimeSubject): MessageOrText {
  const kindLabel = createMessage(KIND_LABEL_CODES[kind]);
  switch (kind) {
    case 'work':
      return title;
    case 'travel':
      return title === '' ? kindLabel : createMessage('status.travelTo', { title });
    case 'other':
      return note || kindLabel;
  }
}

/** `getSubjectText` in English, for the console and its exports. */
export function describeSubject(subject: TimeSubject): string {
  return ENGLISH.renderMessage(getSubjectText(subject));
}

/** "3 h 05". The minutes have two digits, so that a column of durations lines up. */
export function formatHours(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = String(totalMinutes % minutesInHour).padStart(2, '0');
  return `${hours.toLocaleString()} h ${minutes}`;
}
