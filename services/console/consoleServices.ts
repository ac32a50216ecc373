import type { Backend } from '../backend';
import type { Hub } from '../hub';

export interface ConsoleServices {
  backend: Backend;
  hub: Hub;
}
