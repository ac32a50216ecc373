// Keyboard, autofill and length settings for inputs that appear in several forms.
import { LIMITS } from '@crewdocket/domain/limits';

const VERBATIM_INPUT = {
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: LIMITS.nameLength,
} as const;

export const USERNAME_INPUT = {
  ...VERBATIM_INPUT,
  icon: 'user',
  autoComplete: 'username',
} as const;

export const EMAIL_INPUT = {
  ...VERBATIM_INPUT,
  icon: 'mail',
  autoComplete: 'email',
  inputMode: 'email',
} as const;

export const CURRENT_PASSWORD_INPUT = {
  ...VERBATIM_INPUT,
  icon: 'lock',
  secureTextEntry: true,
  autoComplete: 'current-password',
  maxLength: LIMITS.passwordLength,
} as const;

export const NEW_PASSWORD_INPUT = {
  ...CURRENT_PASSWORD_INPUT,
  autoComplete: 'new-password',
} as const;
