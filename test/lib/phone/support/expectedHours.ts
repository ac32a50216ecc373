import { range } from 'es-toolkit';

const MINUTE_MS = 60_000;

/** Far enough from both ends of a minute that the error of measuring a clock cannot cross one. */
const TAP_SECOND_MS = 20_000;

export function toInstant(minute) {
  return new Date(minute * MINUTE_MS).toISOString();
}

/** What one person really did, in whole minutes of the server's clock. It shares no code with the app. */
export class ExpectedHours {
  private runsByName = new Map();

  constructor(private clock) {
    this.firstMinute = this.advanceClock();
  }

  /** Lets two minutes pass, and returns the minute that it then is. */
  advanceClock() {
    const minute = Math.floor(this.clock.getTime().getTime() / MINUTE_MS) + 2;
    this.clock.setTime(new Date(minute * MINUTE_MS + TAP_SECOND_MS).toISOString());
    return minute;
  }

  getRun(name) {
    return this.runsByName.get(name);
  }

  private updateRun(name, fields) {
    this.runsByName.set(name, { ...this.getRun(name), ...fields });
  }

  /** Call it just before each attempt at a tap. The last attempt is the one that was stored. */
  noteTap(name, type: 'start' | 'stop') {
    this.updateRun(name, { [type]: this.advanceClock() });
  }

  /** A manager's times replace those of the run `name`, if there is one. */
  noteCorrection(name, from, to) {
    this.updateRun(name, { correctedMinutes: range(from, to) });
  }

  countMinutes() {
    const runs = [...this.runsByName.values()];
    const minutes = runs.flatMap(({ start, stop, correctedMinutes }) => {
      const laterStarts = runs.map((run) => run.start).filter((minute) => minute > start);
      return correctedMinutes ?? range(start, Math.min(stop, ...laterStarts));
    });
    return new Set(minutes).size;
  }
}
