import type { OwnedItem, PetFacts, RunFacts } from '@kilopaw/rules';

import { Refusal } from './refusal';

export function requirePet<P extends PetFacts>(account: { pets: P[] }, petId: string): P {
  const pet = account.pets.find(({ id }) => id === petId);
  if (!pet) throw new Refusal('pet-not-found');
  return pet;
}

export function requireRun<R extends RunFacts>(
  account: { runs: R[]; deletedRunIds: string[] },
  runId: string,
): R {
  const run = account.runs.find(({ id }) => id === runId);
  if (run) return run;
  throw new Refusal(account.deletedRunIds.includes(runId) ? 'run-deleted' : 'run-not-found');
}

export function requireOwnedItem(
  account: { ownedItems: OwnedItem[] },
  isWanted: (item: OwnedItem) => boolean,
): OwnedItem {
  const item = account.ownedItems.find(isWanted);
  if (!item) throw new Refusal('item-not-found');
  return item;
}
