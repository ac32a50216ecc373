import { createFormatter } from '@crewdocket/domain/format';
import { TRANSLATORS } from '@crewdocket/domain/i18n/catalogs';

import { TEST_START, TEST_TIME_ZONE } from './testClock';

/** Depends on neither the machine's settings nor today's date. */
export const TEST_FORMATTER = createFormatter({
  translator: TRANSLATORS.en,
  locale: 'en-GB',
  timeZone: TEST_TIME_ZONE,
  getCurrentTime: () => new Date(TEST_START),
});
