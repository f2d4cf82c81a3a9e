import {useSyncExternalStore} from 'react';
import {
  japanDate,
  MINUTE,
  SECOND,
  type Instant,
  type JapanDate,
} from '../../domain/time';
import {useAppSelector} from './useRedux';

function everySecond(onTick: () => void): () => void {
  const timer = setInterval(onTick, SECOND);
  return () => clearInterval(timer);
}

type Primitive = string | number | boolean;

/** Reads something off the clock, and renders again only when it changes. */
export function usePhoneClock<Reading extends Primitive>(
  read: (now: Instant) => Reading,
): Reading {
  return useSyncExternalStore(everySecond, () => read(Date.now()));
}

/** The same by the server's clock, which decides days and deadlines. */
export function useClock<Reading extends Primitive>(
  read: (now: Instant) => Reading,
): Reading {
  const offset = useAppSelector(state => state.clock.offset);
  return usePhoneClock(now => read(now + offset));
}

export function useToday(): JapanDate {
  return useClock(japanDate);
}

export function useMinute(): Instant {
  return useClock(now => now - (now % MINUTE));
}
