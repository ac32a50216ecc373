import type { Backend } from '../backend';

export interface PhoneServices {
  backend: Backend;
}
