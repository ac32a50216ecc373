import { AGENDA_MESSAGES } from './agenda';
import { ALERT_MESSAGES } from './alert';
import { APPOINTMENT_FORM_MESSAGES } from './appointmentForm';
import { DELIVERY_MESSAGES } from './delivery';
import { DOCUMENT_MESSAGES } from './document';
import { ENTRY_MESSAGES } from './entry';
import { HOURS_MESSAGES } from './hours';
import { NOTICE_MESSAGES } from './notice';
import { OUTCOME_MESSAGES } from './outcome';
import { PHOTO_MESSAGES } from './photo';
import { REPORT_MESSAGES } from './report';
import { SETTINGS_MESSAGES } from './settings';
import { SHARED_MESSAGES } from './shared';
import { STARTER_MESSAGES } from './starter';
import { SYNC_MESSAGES } from './sync';
import { WORK_MESSAGES } from './work';

export const EN_CATALOG = {
  ...AGENDA_MESSAGES,
  ...ALERT_MESSAGES,
  ...APPOINTMENT_FORM_MESSAGES,
  ...DELIVERY_MESSAGES,
  ...DOCUMENT_MESSAGES,
  ...ENTRY_MESSAGES,
  ...HOURS_MESSAGES,
  ...NOTICE_MESSAGES,
  ...OUTCOME_MESSAGES,
  ...PHOTO_MESSAGES,
  ...REPORT_MESSAGES,
  ...SETTINGS_MESSAGES,
  ...SHARED_MESSAGES,
  ...STARTER_MESSAGES,
  ...SYNC_MESSAGES,
  ...WORK_MESSAGES,
};
