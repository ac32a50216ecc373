import { createFormatter, type Formatter } from '@crewdocket/domain/format';
import { createContext, useContext } from 'react';

/** Defaults to the device's time zone. The console provides the company's. */
export const FormatterContext = createContext(createFormatter({}));

export function useFormatter(): Formatter {
  return useContext(FormatterContext);
}
