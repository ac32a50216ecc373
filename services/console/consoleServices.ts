import type { Backend } from '../backend';

export interface ConsoleServices {
  backend: Backend;
}
