import type { PetFacts, RunFacts } from '@kilopaw/rules';

import type { FactsToSettle } from '../db/account-facts';
import type { Queries } from '../db/database';
import { loadRun, type RunKey } from '../db/stored-runs';
import { Refusal } from './refusal';

export function requirePet<P extends PetFacts>(account: { pets: P[] }, petId: string): P {
  const pet = account.pets.find(({ id }) => id === petId);
  if (!pet) throw new Refusal('pet-not-found');
  return pet;
}

export async function requireRun(
  tx: Queries,
  facts: FactsToSettle,
  key: RunKey,
): Promise<RunFacts> {
  const stored = await loadRun(tx, key);
  if (stored) return stored.facts;
  throw new Refusal(facts.deletedRunIds.includes(key.runId) ? 'run-deleted' : 'run-not-found');
}
