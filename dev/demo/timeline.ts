import { toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { setMinutes } from 'date-fns/setMinutes';
import { startOfDay } from 'date-fns/startOfDay';

interface Step {
  at: Date;
  run: () => Promise<unknown>;
}

/**
 * Replays the company's past through the real API. `currentTime` is the server's clock, and steps
 * run in time order, so report numbers and histories come out as they would in real use.
 */
export class Timeline {
  readonly timeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  currentTime: Date;
  private readonly steps: Step[] = [];

  constructor(readonly present: Date) {
    this.currentTime = present;
  }

  /** `dayOffset` counts working days, and 0 is today even at a weekend. An `hour` of 8.5 is 08:30. */
  getInstant(dayOffset: number, hour: number): Date {
    return setMinutes(startOfDay(addBusinessDays(this.present, dayOffset)), hour * 60);
  }

  getDate(dayOffset: number): string {
    return toCalendarDate(this.getInstant(dayOffset, 12), this.timeZone);
  }

  /** A step after `present` is dropped. A running step may add later ones. */
  addStep(at: Date | string, run: Step['run']): void {
    const step = { at: new Date(at), run };
    if (step.at < this.currentTime) {
      throw new Error(`A step at ${step.at.toISOString()} precedes currentTime`);
    }
    if (step.at <= this.present) {
      const index = this.steps.findLastIndex((other) => other.at <= step.at) + 1;
      this.steps.splice(index, 0, step);
    }
  }

  async runSteps(): Promise<void> {
    for (let step = this.steps.shift(); step !== undefined; step = this.steps.shift()) {
      this.currentTime = step.at;
      await step.run();
    }
  }
}
