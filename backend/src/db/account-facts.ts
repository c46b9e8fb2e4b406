import type { AccountFacts, RunFacts, TimedRun } from '@kilopaw/rules';
import { sql } from 'drizzle-orm';

import type { Queries } from './database';
import { fromDigest, type RunDigest } from './run-digest';
import type { users } from './tables';
import { toIsoString } from './tables/columns';

export type UserRow = typeof users.$inferSelect;

export type FactsToSettle = AccountFacts<TimedRun>;

export function loadAccountFacts(tx: Queries, user: UserRow): Promise<AccountFacts> {
  return loadFacts<RunFacts>(tx, user, 'facts');
}

export async function loadFactsToSettle(tx: Queries, user: UserRow): Promise<FactsToSettle> {
  const facts = await loadFacts<RunDigest>(tx, user, 'digest');
  return { ...facts, runs: facts.runs.map(fromDigest) };
}

/** One statement, since each further one would add a round trip to the time that a lock is held. */
async function loadFacts<Run>(
  tx: Queries,
  user: UserRow,
  runColumn: 'facts' | 'digest',
): Promise<AccountFacts<Run>> {
  const { rows } = await tx.execute<Omit<AccountFacts<Run>, 'user'>>(sql`select
    (select coalesce(json_agg(${sql.identifier(runColumn)} order by position), '[]')
      from runs where user_id = ${user.id}) as runs,
    (select coalesce(json_agg(run_id order by run_id), '[]')
      from deleted_runs where user_id = ${user.id}) as "deletedRunIds",
    (select coalesce(json_agg(json_build_object(
      'id', id, 'name', name, 'coat', coat, 'form', form, 'adoptedAt', adopted_at
    ) order by position), '[]') from pets where user_id = ${user.id}) as pets,
    (select coalesce(json_agg(json_build_object(
      'petId', pet_id, 'activatedAt', activated_at
    ) order by position), '[]') from pet_activations where user_id = ${user.id}) as "petActivations",
    (select coalesce(json_agg(json_build_object(
      'id', id, 'itemCode', item_code, 'petId', pet_id, 'equipped', equipped,
      'pricePaid', price_paid, 'boughtAt', bought_at
    ) order by bought_at, id), '[]') from owned_items where user_id = ${user.id}) as "ownedItems"
  `);
  const [lists] = rows;
  if (!lists) throw new Error('The select returned no row.');

  const { pets, runs, ownedItems, petActivations, deletedRunIds } = lists;
  return {
    user: {
      id: user.id,
      email: user.email ?? undefined,
      createdAt: user.createdAt,
      units: user.units,
      healthImport: user.healthImport,
      strideMeters: user.strideMeters,
      activePetId: petActivations.at(-1)?.petId ?? null,
    },
    pets: pets.map((pet) => ({ ...pet, adoptedAt: toIsoString(pet.adoptedAt) })),
    runs,
    ownedItems: ownedItems.map((item) => ({ ...item, boughtAt: toIsoString(item.boughtAt) })),
    petActivations: petActivations.map(({ petId, activatedAt }) => ({
      petId,
      activatedAt: toIsoString(activatedAt),
    })),
    deletedRunIds,
  };
}
