import { range } from 'es-toolkit/math/range';

/** Covers the error of measuring the clock. A smaller shift puts no reading in doubt. */
const TOLERANCE_MS = 60_000;

interface ClockChange {
  /** What must be added to a time that was read after the device's clock changed. */
  shiftMs: number;
  /** A time before all the readings at which the clock was known to be right, if there is one. */
  earliestMs: number | undefined;
  nowMs: number;
}

/**
 * The device's clock changed at an unknown moment. Given the times that were read from it, in the
 * order of reading, this decides which came after the change. A moment is possible if it leaves the
 * times in order and within the bounds, and a time is doubtful unless all such moments agree on it.
 */
export function classifyReadings(
  readingsMs: number[],
  { shiftMs, earliestMs, nowMs }: ClockChange,
) {
  // A reading that matches what the changed clock shows now is the one that triggered this sync.
  const isCurrent = (readingMs: number) => Math.abs(readingMs + shiftMs - nowMs) <= TOLERANCE_MS;

  function isPossible(firstShiftedIndex: number): boolean {
    const unshiftedMs = readingsMs.slice(0, firstShiftedIndex);
    const shiftedMs = readingsMs.slice(firstShiftedIndex).map((ms) => ms + shiftMs);
    const sequence = [earliestMs ?? -Infinity, ...unshiftedMs, ...shiftedMs, nowMs];
    const isOrdered = sequence.every(
      (ms, index) => ms >= (sequence[index - 1] ?? ms) - TOLERANCE_MS,
    );
    return isOrdered && (shiftedMs.length > 0 || !unshiftedMs.slice(-1).some(isCurrent));
  }

  const readingCount = readingsMs.length;
  const possibleIndexes = range(readingCount + 1).filter(isPossible);
  // Shifting all or none keeps every duration. A clock that was never checked was wrong all along.
  const preferredIndexes = earliestMs === undefined ? [0, readingCount] : [readingCount, 0];
  const chosenIndex = [...preferredIndexes, ...possibleIndexes].find(isPossible) ?? readingCount;
  const isAmbiguous = (index: number) =>
    new Set(possibleIndexes.map((first) => index >= first)).size !== 1;

  return readingsMs.map((_ms, index) => ({
    isShifted: index >= chosenIndex,
    isDoubtful: Math.abs(shiftMs) > TOLERANCE_MS && isAmbiguous(index),
  }));
}
