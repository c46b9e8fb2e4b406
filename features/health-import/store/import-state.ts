import type { SkippedWorkout } from '../utils/workouts';
import type { ImportLog } from './import-log';
import type { StoreProblem } from './read-store';

/** `nothing-visible` is all that a refusal shows of itself on iOS. */
export type ImportProblem = StoreProblem | 'refused' | 'nothing-visible' | 'not-saved';

export type ImportState = {
  userId: string | null;
  isChecking: boolean;
  problem: ImportProblem | null;
  /** From the last check. These never leave the phone, and are not stored on it either. */
  skipped: SkippedWorkout[];
  log: ImportLog;
};

export function initialImportState(userId: string | null): ImportState {
  return { userId, isChecking: false, problem: null, skipped: [], log: {} };
}
