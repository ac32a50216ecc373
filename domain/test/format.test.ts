import { expect, onTestFinished, test, vi } from 'vitest';

import { createFormatter } from '../src/format';

test("a formatter without a time zone follows a change of the device's zone", () => {
  onTestFinished(vi.unstubAllEnvs);
  const { formatInstant } = createFormatter({ locale: 'en-GB' });
  const instant = '2027-03-10T09:00:00Z';
  vi.stubEnv('TZ', 'Europe/Paris');
  expect(formatInstant(instant, 'time')).toBe('10:00');

  vi.stubEnv('TZ', 'Europe/Athens');

  expect(formatInstant(instant, 'time')).toBe('11:00');
});
