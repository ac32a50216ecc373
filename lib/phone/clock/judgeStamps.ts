import { range } from 'es-toolkit/math/range';

/** Covers the error of measuring the clock. */
const SLACK_MS = 60_000;

interface ClockChange {
  /** What must be added to a time that was read after the device's clock changed. */
  shiftMs: number;
  /** A time before all the readings at which the clock was known to be right, if there is one. */
  earliestMs: number | undefined;
  latestMs: number;
}

/**
 * The device's clock changed at an unknown moment. Given the times that were read from it, in the
 * order of reading, this decides which came after the change. A moment is possible if it leaves the
 * times in order and within the bounds, and a time is doubtful unless all such moments agree on it.
 */
export function judgeStamps(stampsMs: number[], { shiftMs, earliestMs, latestMs }: ClockChange) {
  function isPossible(firstShiftedIndex: number): boolean {
    const times = stampsMs.map((ms, index) => (index < firstShiftedIndex ? ms : ms + shiftMs));
    const sequence = [earliestMs ?? -Infinity, ...times, latestMs];
    return sequence.every((ms, index) => ms >= (sequence[index - 1] ?? ms) - SLACK_MS);
  }

  const possibleIndexes = range(stampsMs.length + 1).filter(isPossible);
  // Shifting all or none keeps every duration. A clock that was never checked was wrong all along.
  const preferredIndexes = earliestMs === undefined ? [0, stampsMs.length] : [stampsMs.length, 0];
  const chosenIndex = [...preferredIndexes, ...possibleIndexes].find(isPossible) ?? stampsMs.length;

  return stampsMs.map((_ms, index) => ({
    isShifted: index >= chosenIndex,
    isDoubtful: new Set(possibleIndexes.map((first) => index >= first)).size !== 1,
  }));
}
