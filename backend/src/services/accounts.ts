import { randomUUID } from 'node:crypto';

import { settleAccount, type Account, type AccountFacts } from '@kilopaw/rules';
import { and, eq } from 'drizzle-orm';

import { loadAccountFacts } from '../db/account-facts';
import { inSnapshot, inTransaction, type Queries } from '../db/database';
import { pets, users } from '../db/tables';
import type { Context } from './context';
import { Refusal } from './refusal';

export type AccountAtRevision = { account: Account; revision: string };

/**
 * The one way to change an account. It locks the user, so changes take turns across instances.
 * `change` writes its rows and returns the facts as they then stand, which are settled.
 */
export function changeAccount(
  { db }: Context,
  userId: string,
  change: (tx: Queries, facts: AccountFacts) => Promise<AccountFacts>,
): Promise<Account> {
  return inTransaction(db, async (tx) => {
    const [user] = await tx
      .update(users)
      .set({ revision: randomUUID() })
      .where(eq(users.id, userId))
      .returning();
    if (!user) throw new Refusal('unauthorized');

    const facts = await change(tx, await loadAccountFacts(tx, user));
    const account = settleAccount(facts);
    await saveFormsReached(tx, facts, account);
    return account;
  });
}

export function getAccount({ db }: Context, userId: string): Promise<AccountAtRevision> {
  return inSnapshot(db, (tx) => readAccount(tx, userId));
}

export async function readAccount(tx: Queries, userId: string): Promise<AccountAtRevision> {
  const user = await readUser(tx, userId);
  return { account: settleAccount(await loadAccountFacts(tx, user)), revision: user.revision };
}

export async function getRevision({ db }: Context, userId: string): Promise<string> {
  return (await readUser(db, userId)).revision;
}

/** Every other row of the account, its sessions included, goes by cascade. */
export async function deleteAccount({ db }: Context, userId: string): Promise<void> {
  await db.delete(users).where(eq(users.id, userId));
}

async function readUser(tx: Queries, userId: string): Promise<typeof users.$inferSelect> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId));
  if (!user) throw new Refusal('unauthorized');
  return user;
}

async function saveFormsReached(tx: Queries, facts: AccountFacts, account: Account): Promise<void> {
  const storedForms = new Map(facts.pets.map((pet) => [pet.id, pet.form]));
  const grownPets = account.pets.filter((pet) => pet.form !== storedForms.get(pet.id));
  for (const pet of grownPets) {
    await tx
      .update(pets)
      .set({ form: pet.form })
      .where(and(eq(pets.userId, account.user.id), eq(pets.id, pet.id)));
  }
}
