import type { DemoCompany } from './demoCompany';
import { sendTap } from './progress';

/** Two rows for To check: time added on a phone, and a forgotten Stop. */
export function seedHours({ employees: { luca, sara }, timeline }: DemoCompany): void {
  const getInstant = (dayOffset: number, hour: number) =>
    timeline.getInstant(dayOffset, hour).toISOString();

  const missedTime = { at: getInstant(-1, 17), endedAt: getInstant(-1, 17.75) };
  timeline.addStep(missedTime.endedAt, () =>
    sendTap(luca, { ...missedTime, type: 'proposal', kind: 'other', note: 'Restocking the van' }),
  );

  const workshopTaps = [
    { type: 'start', at: getInstant(-2, 17) },
    { type: 'stop', at: getInstant(-1, 7) },
  ] as const;
  for (const tap of workshopTaps) {
    timeline.addStep(tap.at, () => sendTap(sara, { ...tap, kind: 'other', note: 'Workshop' }));
  }
}
