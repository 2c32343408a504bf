import {useMemo, useSyncExternalStore} from 'react';
import {getOsloDate, HOUR_MS, MINUTE_MS} from '@domain/calendar';
import {useServices} from '@providers/ServicesProvider';

const TICK_INTERVAL_MS = 500;

const listeners = new Set();
let timer = null;

function subscribeToTicks(listener) {
  listeners.add(listener);
  timer ??= setInterval(
    () => listeners.forEach(notify => notify()),
    TICK_INTERVAL_MS,
  );
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(timer);
      timer = null;
    }
  };
}

/** Returns the time rounded down to `stepMs`, and renders again only when that changes. */
export function useNow(stepMs = MINUTE_MS) {
  const {clock} = useServices();
  return useSyncExternalStore(
    subscribeToTicks,
    () => Math.floor(clock.now() / stepMs) * stepMs,
  );
}

/** Returns today's date in Oslo. */
export function useToday() {
  const hour = useNow(HOUR_MS);
  return useMemo(() => getOsloDate(hour), [hour]);
}
