import { union } from 'es-toolkit/array/union';

const USUAL_MINUTE_COUNTS = [15, 30, 45, 60, 90, 120, 150, 180, 240, 300, 360, 480];

/** In minutes. Includes `currentMinuteCount`, which a template or an appointment can have set. */
export function listDurationChoices(currentMinuteCount: number): number[] {
  return union(USUAL_MINUTE_COUNTS, [currentMinuteCount]).sort((first, second) => first - second);
}
