import { createClock } from '@/device/clock/adapter';
import type { Clock } from '@/device/clock/types';

export type StandInClock = Clock & {
  /** Time passes only through this. The other stand-ins move when it does. */
  advance(elapsedMs: number): void;
  /** Moves the wall clock alone, as a runner can in the phone's settings. */
  setBack(ms: number): void;
  setUtcOffset(minutes: number): void;
  onAdvance(listener: (elapsedMs: number) => void): () => void;
};

export function createStandInClock(startAt: number): StandInClock {
  const listeners = new Set<(elapsedMs: number) => void>();
  let utcOffsetAt = createClock().utcOffsetMinutes;
  let now = startAt;
  let monotonicNow = 0;

  return {
    now: () => now,
    monotonicNow: () => monotonicNow,
    utcOffsetMinutes: (at) => utcOffsetAt(at),
    advance(elapsedMs) {
      now += elapsedMs;
      monotonicNow += elapsedMs;
      listeners.forEach((listener) => listener(elapsedMs));
    },
    setBack(ms) {
      now -= ms;
    },
    setUtcOffset(minutes) {
      utcOffsetAt = () => minutes;
    },
    onAdvance(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
