import type { AccountFacts, RunFacts } from '@kilopaw/rules';
import { eq, sql } from 'drizzle-orm';

import type { Queries } from './database';
import { deletedRuns, ownedItems, petActivations, pets, runs, type users } from './tables';

export async function loadAccountFacts(
  tx: Queries,
  user: typeof users.$inferSelect,
): Promise<AccountFacts> {
  const activations = await loadActivations(tx, user.id);
  return {
    user: {
      id: user.id,
      email: user.email ?? undefined,
      createdAt: user.createdAt,
      units: user.units,
      healthImport: user.healthImport,
      strideMeters: user.strideMeters,
      activePetId: activations.at(-1)?.petId ?? null,
    },
    pets: await loadPets(tx, user.id),
    runs: await loadRuns(tx, user.id),
    ownedItems: await loadOwnedItems(tx, user.id),
    petActivations: activations,
    deletedRunIds: await loadDeletedRunIds(tx, user.id),
  };
}

function loadPets(tx: Queries, userId: string): Promise<AccountFacts['pets']> {
  const { id, name, coat, form, adoptedAt } = pets;
  return tx
    .select({ id, name, coat, form, adoptedAt })
    .from(pets)
    .where(eq(pets.userId, userId))
    .orderBy(pets.position);
}

function loadActivations(tx: Queries, userId: string): Promise<AccountFacts['petActivations']> {
  const { petId, activatedAt } = petActivations;
  return tx
    .select({ petId, activatedAt })
    .from(petActivations)
    .where(eq(petActivations.userId, userId))
    .orderBy(petActivations.position);
}

async function loadRuns(tx: Queries, userId: string): Promise<RunFacts[]> {
  // One long document parses sooner than a short one for each run.
  const all = sql<RunFacts[] | null>`json_agg(${runs.facts} order by ${runs.position})`;
  const [row] = await tx.select({ all }).from(runs).where(eq(runs.userId, userId));
  return row?.all ?? [];
}

export function loadOwnedItems(tx: Queries, userId: string): Promise<AccountFacts['ownedItems']> {
  const { id, itemCode, petId, equipped, pricePaid, boughtAt } = ownedItems;
  return tx
    .select({ id, itemCode, petId, equipped, pricePaid, boughtAt })
    .from(ownedItems)
    .where(eq(ownedItems.userId, userId))
    .orderBy(boughtAt, id);
}

async function loadDeletedRunIds(tx: Queries, userId: string): Promise<string[]> {
  const rows = await tx
    .select({ runId: deletedRuns.runId })
    .from(deletedRuns)
    .where(eq(deletedRuns.userId, userId))
    .orderBy(deletedRuns.runId);
  return rows.map((row) => row.runId);
}
