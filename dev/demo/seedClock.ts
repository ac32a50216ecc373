import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';
import { startOfDay } from 'date-fns/startOfDay';

/** The server's clock while seeding, which lets the seed replay past days through the real API. */
export class SeedClock {
  readonly timeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  currentTime: Date;

  constructor(readonly present: Date) {
    this.currentTime = present;
  }

  /** `hour` may be fractional: 8.5 is 08:30. */
  getInstant(dayOffset: number, hour: number): Date {
    const today = startOfDay(this.present, { in: tz(this.timeZone) });
    return new Date(addHours(addDays(today, dayOffset), hour));
  }

  getTimeSpan(dayOffset: number, startHour: number, endHour: number) {
    return {
      startsAt: this.getInstant(dayOffset, startHour).toISOString(),
      endsAt: this.getInstant(dayOffset, endHour).toISOString(),
    };
  }

  setTime(instant: Date | string): void {
    this.currentTime = min([instant, this.present]);
  }
}
