import { randomUUID } from 'node:crypto';

import { settleAccount, settleTotals, type Account, type Totals } from '@kilopaw/rules';
import { and, eq } from 'drizzle-orm';

import {
  loadAccountFacts,
  loadFactsToSettle,
  type FactsToSettle,
  type UserRow,
} from '../db/account-facts';
import { inSnapshot, inTransaction, type Queries } from '../db/database';
import { pets, users } from '../db/tables';
import type { Context } from './context';
import { Refusal } from './refusal';

type AccountAtRevision = { account: Account; revision: string };

/** `change` writes its rows, and passes the facts as they then stand to `settleChange`. */
export function changeAccount<Result>(
  context: Context,
  userId: string,
  change: (tx: Queries, facts: FactsToSettle) => Promise<Result>,
): Promise<Result> {
  return withUserLocked(context, userId, async (tx, user) =>
    change(tx, await loadFactsToSettle(tx, user)),
  );
}

/** Every change to an account runs in here, so that changes take turns across instances. */
export function withUserLocked<Result>(
  { db }: Context,
  userId: string,
  work: (tx: Queries, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return inTransaction(db, async (tx) => {
    const [user] = await tx
      .update(users)
      .set({ revision: randomUUID() })
      .where(eq(users.id, userId))
      .returning();
    if (!user) throw new Refusal('unauthorized');

    return work(tx, user);
  });
}

/** Also stores any form that a pet has reached, the one result that outlasts its runs. */
export async function settleChange(tx: Queries, facts: FactsToSettle): Promise<Totals> {
  const totals = settleTotals(facts);
  const storedForms = new Map(facts.pets.map((pet) => [pet.id, pet.form]));
  const grownPets = totals.pets.filter((pet) => pet.form !== storedForms.get(pet.id));
  for (const pet of grownPets) {
    await tx
      .update(pets)
      .set({ form: pet.form })
      .where(and(eq(pets.userId, facts.user.id), eq(pets.id, pet.id)));
  }
  return totals;
}

export function getAccount({ db }: Context, userId: string): Promise<AccountAtRevision> {
  return inSnapshot(db, (tx) => readAccount(tx, userId));
}

export async function readAccount(tx: Queries, userId: string): Promise<AccountAtRevision> {
  const user = await readUser(tx, userId);
  return { account: settleAccount(await loadAccountFacts(tx, user)), revision: user.revision };
}

export async function readFactsToSettle(tx: Queries, userId: string): Promise<FactsToSettle> {
  return loadFactsToSettle(tx, await readUser(tx, userId));
}

export async function getRevision({ db }: Context, userId: string): Promise<string> {
  return (await readUser(db, userId)).revision;
}

/** Every other row of the account, its sessions included, goes by cascade. */
export async function deleteAccount({ db }: Context, userId: string): Promise<void> {
  await db.delete(users).where(eq(users.id, userId));
}

async function readUser(tx: Queries, userId: string): Promise<UserRow> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId));
  if (!user) throw new Refusal('unauthorized');
  return user;
}
