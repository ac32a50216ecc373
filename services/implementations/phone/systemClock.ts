import type { Clock } from '../../phone/system';

export const systemClock: Clock = {
  getTime: () => new Date(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
