import type { Fix } from '@kilopaw/rules';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Location, LocationAccess } from '@/device/location/types';
import type { Storage } from '@/device/storage/types';

import type { RecordingFile } from '../replay/recording-file';
import type { StandInClock } from './clock';
import { COURSES, type CourseCode } from './courses';

export type LocationConditions = {
  /** From `undetermined`, the runner says yes when asked. */
  access: LocationAccess;
  signal: 'good' | 'weak' | 'lost';
  course: CourseCode;
  secondsPerKm: number;
  isStanding: boolean;
  /** Played in place of the course, at its own pace. Its pauses become gaps in the signal. */
  recording: RecordingFile | null;
};

export type StandInLocation = Location & {
  conditions: StoreApi<LocationConditions>;
  set(conditions: Partial<LocationConditions>): void;
  /** Hands the app these very fixes, as one batch. */
  deliver(fixes: Fix[]): Promise<void>;
  isStarted(): boolean;
  /** Until the course or recording ends, at the present pace. 0 at its end, and with nobody on it. */
  msToFinish(): number;
  dropListeners(): void;
};

type Journey = { elapsedMs: number; meters: number };

const STORAGE_KEY = 'location';
const FIX_INTERVAL_MS = 1000;
const ACCURACY_METERS = { good: 4, weak: 40 };

/** A runner who sets off round a course at each start, and stands still at its end. */
export function createStandInLocation(world: {
  clock: StandInClock;
  storage: Storage;
}): StandInLocation {
  const { clock, storage } = world;
  const conditions = createStore<LocationConditions>(() => ({
    access: 'granted',
    signal: 'good',
    course: 'park',
    secondsPerKm: 300,
    isStanding: false,
    recording: null,
  }));
  let journey: Journey | null = null;
  let onFixes: ((fixes: Fix[]) => Promise<void>) | undefined;
  const previews = new Set<(fix: Fix) => void>();

  const restored = storage.get(STORAGE_KEY).then((text) => {
    if (text === null) return;
    const saved = JSON.parse(text) as { journey: Journey | null; course: CourseCode };
    journey = saved.journey;
    conditions.setState({ course: saved.course });
  });

  function remember(): Promise<void> {
    const { course } = conditions.getState();
    return storage.set(STORAGE_KEY, JSON.stringify({ journey, course }));
  }

  function fixAt(meters: number, t: number, speed: number): Fix {
    const { signal, course } = conditions.getState();
    const acc = signal === 'weak' ? ACCURACY_METERS.weak : ACCURACY_METERS.good;
    return { ...COURSES[course].positionAt(meters), t: Math.round(t), acc, speed };
  }

  function nextStepMeters(meters: number): number {
    const { course, secondsPerKm, isStanding } = conditions.getState();
    const metersLeft = Math.max(0, COURSES[course].meters - meters);
    return isStanding ? 0 : Math.min(metersLeft, 1000 / secondsPerKm);
  }

  function runCourse(current: Journey, fromMs: number): Fix[] {
    const setOffAt = clock.now() - current.elapsedMs;
    const firstDueMs = (Math.floor(fromMs / FIX_INTERVAL_MS) + 1) * FIX_INTERVAL_MS;
    const fixes: Fix[] = [];
    for (let dueMs = firstDueMs; dueMs <= current.elapsedMs; dueMs += FIX_INTERVAL_MS) {
      const stepMeters = nextStepMeters(current.meters);
      current.meters += stepMeters;
      fixes.push(fixAt(current.meters, setOffAt + dueMs, stepMeters));
    }
    return fixes;
  }

  function msToFinish(): number {
    if (!journey) return 0;

    const { course, secondsPerKm, recording } = conditions.getState();
    if (recording) {
      const endsAt = recording.fixes.at(-1)?.t ?? recording.startedAt;
      return Math.max(0, endsAt - recording.startedAt - journey.elapsedMs);
    }
    const metersLeft = Math.max(0, COURSES[course].meters - journey.meters);
    return Math.ceil((metersLeft * secondsPerKm) / 1000) * FIX_INTERVAL_MS;
  }

  function hasSignal(): boolean {
    const { access, signal } = conditions.getState();
    return access === 'granted' && signal !== 'lost';
  }

  function send(fixes: Fix[]): void {
    if (hasSignal() && fixes.length > 0) void onFixes?.(fixes);
  }

  function sendPreview(): void {
    if (!hasSignal()) return;
    for (const preview of previews) preview(fixAt(0, clock.now(), 0));
  }

  clock.onAdvance((elapsedMs) => {
    sendPreview();
    if (!journey) return;

    const fromMs = journey.elapsedMs;
    journey.elapsedMs += elapsedMs;
    const { recording } = conditions.getState();
    if (recording) send(playBetween(recording, fromMs, journey.elapsedMs, clock.now()));
    else send(runCourse(journey, fromMs));
    void remember();
  });

  return {
    access: async () => conditions.getState().access,
    async requestAccess() {
      if (conditions.getState().access === 'undetermined')
        conditions.setState({ access: 'granted' });
      return conditions.getState().access;
    },
    async preview(listener) {
      previews.add(listener);
      sendPreview();
      return () => previews.delete(listener);
    },
    async start() {
      await restored;
      const { access, recording } = conditions.getState();
      if (access === 'denied') throw new Error('Location permission is denied.');
      if (journey) return;

      journey = { elapsedMs: 0, meters: 0 };
      if (recording) send(playBetween(recording, -Infinity, 0, clock.now()));
      else send([fixAt(0, clock.now(), nextStepMeters(0))]);
    },
    async stop() {
      await restored;
      journey = null;
      await remember();
    },
    onFixes(listener) {
      onFixes = listener;
    },
    conditions,
    set: conditions.setState,
    deliver: async (fixes) => onFixes?.(fixes),
    isStarted: () => journey !== null,
    msToFinish,
    dropListeners() {
      onFixes = undefined;
      previews.clear();
    },
  };
}

/** The fixes from after `fromMs` up to `toMs` into a recording, shifted so that `toMs` is now. */
function playBetween(recording: RecordingFile, fromMs: number, toMs: number, now: number): Fix[] {
  const { startedAt, pauses, fixes } = recording;
  return fixes
    .filter(({ t }) => t > startedAt + fromMs && t <= startedAt + toMs)
    .filter(({ t }) => !pauses.some(([from, to]) => t > from && t < to))
    .map((fix) => ({ ...fix, t: Math.round(now - toMs + (fix.t - startedAt)) }));
}
