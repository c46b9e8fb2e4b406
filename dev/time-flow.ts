import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Storage } from '@/device/storage/types';

import type { StandIns } from './stand-ins';

const KEY = 'stand-in/clock';
const TICK_MS = 250;

export const TOP_SPEED = 600;

export type TimeFlow = StoreApi<{ speed: number; now: number; isOnCourse: boolean }>;

/** Sped-up runs leave the clock in the future. Carrying on from there keeps them from overlapping. */
export async function resumeTime(disk: Storage): Promise<number> {
  return Math.max(Date.now(), Number(await disk.get(KEY)));
}

/**
 * Advances the stand-in clock from real time, at the speed in the returned store. It drops to real
 * time where the course ends, or the run would gain hours of standing before anyone held Stop.
 */
export function startTimeFlow(
  { clock, location }: StandIns,
  disk: Storage,
  speed: number,
): TimeFlow {
  const flow = createStore(() => ({ speed, now: clock.now(), isOnCourse: false }));
  let lastTickAt = performance.now();

  function tick(): void {
    const tickAt = performance.now();
    const elapsedMs = Math.round((tickAt - lastTickAt) * flow.getState().speed);
    lastTickAt = tickAt;

    const msToFinish = location.msToFinish();
    flow.setState({ isOnCourse: msToFinish > elapsedMs });
    if (msToFinish > 0 && msToFinish <= elapsedMs) {
      flow.setState({ speed: 1 });
      clock.advance(msToFinish);
    } else if (elapsedMs > 0) {
      clock.advance(elapsedMs);
    }
  }

  clock.onAdvance(() => {
    flow.setState({ now: clock.now() });
    void disk.set(KEY, String(clock.now()));
  });
  setInterval(tick, TICK_MS);
  return flow;
}
