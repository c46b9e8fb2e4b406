import { sensorStateOf } from './live-run';
import type { OpenRun } from './open-run';

// Setting off is noticed only after a few fixes, and their distance belongs to the run.
const NOTICE_DELAY_MS = 5000;

export type AutoControl = { control: 'pause' | 'resume'; at: number };

/** Makes a judge for one run, to be asked after each batch of fixes. */
export function createAutoPause(run: OpenRun): () => AutoControl | undefined {
  // Someone who presses Go or Resume while standing wants the clock to run.
  let hasMoved = false;

  return () => {
    // The phone may be lying at home while the watch is out running.
    if (run.header.startedBy === 'watch') return undefined;

    const now = run.now();
    const { pausedBy, switchedAt } = run.progress().status;
    const motion = run.progress().motion(now);
    hasMoved = !pausedBy && (hasMoved || motion === 'moving');
    if (hasMoved && motion === 'still') return { control: 'pause', at: now };

    // A signal too weak to show movement must not keep the rest of the run from counting.
    const mayBeMoving = motion === 'moving' || sensorStateOf(run, now) === 'weak';
    if (pausedBy !== 'auto-pause' || !mayBeMoving) return undefined;
    return { control: 'resume', at: Math.max(switchedAt, now - NOTICE_DELAY_MS) };
  };
}
