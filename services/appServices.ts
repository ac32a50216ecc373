import type { ConsoleServices } from './console/consoleServices';
import type { KeyValueStore } from './keyValueStore';
import type { PhoneServices } from './phone/phoneServices';

/** What an entry point passes to the root component. A set is absent when its routes are. */
export interface AppServices {
  storage: KeyValueStore;
  console?: ConsoleServices;
  phone?: PhoneServices;
}
