import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Storage } from '@/device/storage/types';

import type { StandInClock } from './stand-ins/clock';

const KEY = 'stand-in/clock';
const TICK_MS = 250;

export type TimeFlow = StoreApi<{ speed: number; now: number }>;

/** Sped-up runs leave the clock in the future. Carrying on from there keeps them from overlapping. */
export async function resumeTime(disk: Storage): Promise<number> {
  return Math.max(Date.now(), Number(await disk.get(KEY)));
}

/** Advances the stand-in clock from real time, at the speed in the returned store. */
export function startTimeFlow(clock: StandInClock, disk: Storage, speed: number): TimeFlow {
  const flow = createStore(() => ({ speed, now: clock.now() }));
  let lastTickAt = performance.now();

  clock.onAdvance(() => {
    flow.setState({ now: clock.now() });
    void disk.set(KEY, String(clock.now()));
  });
  setInterval(() => {
    const tickAt = performance.now();
    const elapsedMs = Math.round((tickAt - lastTickAt) * flow.getState().speed);
    lastTickAt = tickAt;
    if (elapsedMs > 0) clock.advance(elapsedMs);
  }, TICK_MS);
  return flow;
}
