import { createFormatter, type Formatter } from '@crewdocket/domain/format';
import { createContext, useContext } from 'react';

/** Defaults to English. The console provides the company's time zone, and the phone its language. */
export const FormatterContext = createContext(createFormatter({}));

export function useFormatter(): Formatter {
  return useContext(FormatterContext);
}
