import { ACCOUNT_MESSAGES } from './account';
import { AGENDA_MESSAGES } from './agenda';
import { ALERT_MESSAGES } from './alert';
import { ANSWER_MESSAGES } from './answer';
import { APPOINTMENT_FORM_MESSAGES } from './appointmentForm';
import { COMMON_MESSAGES } from './common';
import { DELIVERY_MESSAGES } from './delivery';
import { DOCUMENT_MESSAGES } from './document';
import { ENTRY_MESSAGES } from './entry';
import { ERROR_MESSAGES } from './error';
import { HOURS_MESSAGES } from './hours';
import { NOTICE_MESSAGES } from './notice';
import { OUTCOME_MESSAGES } from './outcome';
import { PHOTO_MESSAGES } from './photo';
import { REPORT_MESSAGES } from './report';
import { SETTINGS_MESSAGES } from './settings';
import { STARTER_MESSAGES } from './starter';
import { STATUS_MESSAGES } from './status';
import { SYNC_MESSAGES } from './sync';
import { VALIDATION_MESSAGES } from './validation';
import { WORK_MESSAGES } from './work';

export const ES_CATALOG = {
  ...ACCOUNT_MESSAGES,
  ...AGENDA_MESSAGES,
  ...ALERT_MESSAGES,
  ...ANSWER_MESSAGES,
  ...APPOINTMENT_FORM_MESSAGES,
  ...COMMON_MESSAGES,
  ...DELIVERY_MESSAGES,
  ...DOCUMENT_MESSAGES,
  ...ENTRY_MESSAGES,
  ...ERROR_MESSAGES,
  ...HOURS_MESSAGES,
  ...NOTICE_MESSAGES,
  ...OUTCOME_MESSAGES,
  ...PHOTO_MESSAGES,
  ...REPORT_MESSAGES,
  ...SETTINGS_MESSAGES,
  ...STARTER_MESSAGES,
  ...STATUS_MESSAGES,
  ...SYNC_MESSAGES,
  ...VALIDATION_MESSAGES,
  ...WORK_MESSAGES,
};
