import { FORMS, type PetFacts } from '@kilopaw/rules';
import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import type { Storage } from '@/device/storage/types';
import { userKey } from '@/features/auth/utils/user-key';

// The stores filter by when a workout happened, and a watch can hand one over weeks after that.
export const LOOK_BACK_DAYS = 30;
export const LOOK_BACK_MS = LOOK_BACK_DAYS * millisecondsInDay;

const arrivalsSchema = z.object({
  runIds: z.array(z.string()),
  // A form never goes down, so the forms before cannot be worked out from the runs afterwards.
  formsBefore: z.record(z.string(), z.literal(FORMS)),
});

const importLogSchema = z.object({
  /** The system's permission is the phone's, so a guest's account must not import on it alone. */
  wasTurnedOnHere: z.boolean().optional(),
  checkedAt: z.number().optional(),
  /** When the store last showed another app's workout, which proves that we could read it. */
  foundAt: z.number().optional(),
  /** Imports that Home shows until the runner dismisses them. */
  arrivals: arrivalsSchema.optional(),
  isAccessOfferDismissed: z.boolean().optional(),
});

export type Arrivals = z.infer<typeof arrivalsSchema>;

/** What this phone remembers of one runner's imports. No run depends on it. */
export type ImportLog = z.infer<typeof importLogSchema>;

export function lookBackTo(log: ImportLog, firstPet: PetFacts, now: number): number {
  const readUntil = log.foundAt ?? Date.parse(firstPet.adoptedAt);
  return Math.min(readUntil, now) - LOOK_BACK_MS;
}

export function withArrivals(log: ImportLog, runIds: string[], petsBefore: PetFacts[]): ImportLog {
  if (runIds.length === 0) return log;

  const forms = Object.fromEntries(petsBefore.map((pet) => [pet.id, pet.form]));
  return {
    ...log,
    arrivals: {
      runIds: [...(log.arrivals?.runIds ?? []), ...runIds],
      formsBefore: { ...forms, ...log.arrivals?.formsBefore },
    },
  };
}

export async function readImportLog(storage: Storage, userId: string): Promise<ImportLog> {
  try {
    return importLogSchema.parse(JSON.parse((await storage.get(logKey(userId))) ?? '{}'));
  } catch {
    // Without its log, the phone offers access again and looks back to the first adoption.
    return {};
  }
}

export function writeImportLog(storage: Storage, userId: string, log: ImportLog): Promise<void> {
  return storage.set(logKey(userId), JSON.stringify(log));
}

function logKey(userId: string): string {
  return userKey(userId, 'health-import');
}
