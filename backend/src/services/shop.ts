import { randomUUID } from 'node:crypto';

import {
  ITEMS,
  priceOf,
  settleAccount,
  type ItemCode,
  type OwnedItem,
  type User,
} from '@kilopaw/rules';
import { and, eq } from 'drizzle-orm';

import { loadOwnedItems } from '../db/account-facts';
import type { Queries } from '../db/database';
import { ownedItems } from '../db/tables';
import { changeAccount } from './accounts';
import type { Context } from './context';
import { requireOwnedItem, requirePet } from './lookups';
import { Refusal } from './refusal';

type ItemOfPet = { itemCode: ItemCode; petId: string };

export async function buyItem(
  context: Context,
  userId: string,
  { itemCode, petId }: ItemOfPet,
): Promise<{ ownedItem: OwnedItem; user: User }> {
  const isWanted = (item: OwnedItem): boolean => item.itemCode === itemCode && item.petId === petId;

  const account = await changeAccount(context, userId, async (tx, facts) => {
    requirePet(facts, petId);
    if (facts.ownedItems.some(isWanted)) return facts;
    if (settleAccount(facts).user.gems < priceOf(itemCode)) throw new Refusal('not-enough-gems');

    await unequipKind(tx, userId, { itemCode, petId });
    await tx.insert(ownedItems).values({
      id: randomUUID(),
      userId,
      petId,
      itemCode,
      kind: ITEMS[itemCode].kind,
      equipped: true,
      pricePaid: priceOf(itemCode),
      boughtAt: context.now().toISOString(),
    });
    return { ...facts, ownedItems: await loadOwnedItems(tx, userId) };
  });
  return { ownedItem: requireOwnedItem(account, isWanted), user: account.user };
}

export async function setEquipped(
  context: Context,
  userId: string,
  { id, equipped }: { id: string; equipped: boolean },
): Promise<OwnedItem> {
  const isWanted = (item: OwnedItem): boolean => item.id === id;

  const account = await changeAccount(context, userId, async (tx, facts) => {
    const item = requireOwnedItem(facts, isWanted);
    if (equipped) await unequipKind(tx, userId, item);
    await tx
      .update(ownedItems)
      .set({ equipped })
      .where(and(eq(ownedItems.userId, userId), eq(ownedItems.id, id)));
    return { ...facts, ownedItems: await loadOwnedItems(tx, userId) };
  });
  return requireOwnedItem(account, isWanted);
}

async function unequipKind(tx: Queries, userId: string, item: ItemOfPet): Promise<void> {
  await tx
    .update(ownedItems)
    .set({ equipped: false })
    .where(
      and(
        eq(ownedItems.userId, userId),
        eq(ownedItems.petId, item.petId),
        eq(ownedItems.kind, ITEMS[item.itemCode].kind),
      ),
    );
}
