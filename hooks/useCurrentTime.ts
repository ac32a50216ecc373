import { useContext, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { ClockOffsetContext } from '@/contexts/ClockOffsetContext';

const UPDATE_INTERVAL_MS = 30_000;

/** The current time, updated periodically and when the app returns to the foreground. */
export function useCurrentTime(): Date {
  const offsetMs = useContext(ClockOffsetContext);
  const [deviceTime, setDeviceTime] = useState(() => new Date());

  useEffect(() => {
    const updateTime = () => setDeviceTime(new Date());
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return useMemo(() => new Date(deviceTime.getTime() + offsetMs), [deviceTime, offsetMs]);
}
