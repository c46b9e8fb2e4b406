import { RUN_MODES } from '@kilopaw/rules';
import { z } from 'zod';

const CROSSED_START_MS = 120_000;

const idSchema = z.guid().toLowerCase();

export const runStateSchema = z.object({
  runId: idSchema,
  ownerId: z.string().min(1),
  petId: z.string().min(1),
  mode: z.enum(RUN_MODES),
  startedAt: z.int(),
  status: z.enum(['running', 'paused', 'stopped']),
  changedAt: z.int(),
});

/** A run's whole control state, which phone and watch exchange in place of commands. */
export type RunState = z.infer<typeof runStateSchema>;
export type RunStatus = RunState['status'];

/** A command always outranks the state that it was given in, even on a clock that is behind. */
export function afterCommand(run: RunState, status: RunStatus, at: number): RunState {
  return settle(run, { ...run, status, changedAt: Math.max(Math.round(at), run.changedAt + 1) });
}

/** Of two states of one run, the one that both sides keep, whichever they hear first. */
export function settle(a: RunState, b: RunState): RunState {
  const [earlier, later] = a.changedAt <= b.changedAt ? [a, b] : [b, a];
  if (earlier.status === 'stopped') return earlier;
  if (later.status === 'stopped' || later.changedAt > earlier.changedAt) return later;
  return earlier.status === 'running' ? earlier : later;
}

export function isSameState(a: RunState, b: RunState): boolean {
  return a.status === b.status && a.changedAt === b.changedAt;
}

/** Whether two runs are one outing that was started on both devices. */
export function areCrossedStarts(a: RunState, b: RunState): boolean {
  const areClose = Math.abs(a.startedAt - b.startedAt) <= CROSSED_START_MS;
  return a.runId !== b.runId && a.mode === b.mode && areClose;
}
