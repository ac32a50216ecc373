/** A Wednesday, 09:00 in `TEST_TIME_ZONE`. Every test starts here, whatever today's date is. */
export const TEST_START = '2027-03-10T08:00:00.000Z';
export const TEST_TIME_ZONE = 'Europe/Paris';

/** An ISO instant relative to `TEST_START`. */
export function getTestInstant({ days = 0, hours = 0, minutes = 0 } = {}) {
  const offsetMinutes = (days * 24 + hours) * 60 + minutes;
  return new Date(Date.parse(TEST_START) + offsetMinutes * 60_000).toISOString();
}

/** Runs at normal speed from the instant that it was last set to. */
export class TestClock {
  private offsetMs = Date.parse(TEST_START) - Date.now();

  getTime() {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(instant: string) {
    this.offsetMs = Date.parse(instant) - Date.now();
  }
}
