import { CODE_DIGIT_COUNT, CODE_LIFETIME_MINUTES } from '@crewdocket/domain/schemas/account';

export const CODE_INPUT = {
  label: 'Code',
  hint: `${CODE_DIGIT_COUNT} digits, valid for ${CODE_LIFETIME_MINUTES} minutes`,
  icon: 'hash',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
} as const;
