import { ACCOUNT_MESSAGES } from './account';
import { ANSWER_MESSAGES } from './answer';
import { COMMON_MESSAGES } from './common';
import { ERROR_MESSAGES } from './error';
import { STATUS_MESSAGES } from './status';
import { VALIDATION_MESSAGES } from './validation';

/** The only messages in the console's bundle: those of the code that it shares. */
export const SHARED_MESSAGES = {
  ...ACCOUNT_MESSAGES,
  ...ANSWER_MESSAGES,
  ...COMMON_MESSAGES,
  ...ERROR_MESSAGES,
  ...STATUS_MESSAGES,
  ...VALIDATION_MESSAGES,
};
