import { randomUUID } from 'node:crypto';

import { ITEMS, priceOf, type ItemCode, type OwnedItem, type User } from '@kilopaw/rules';
import { and, eq } from 'drizzle-orm';

import type { Queries } from '../db/database';
import { ownedItems } from '../db/tables';
import { changeAccount, settleChange } from './accounts';
import type { Context } from './context';
import { requirePet } from './lookups';
import { Refusal } from './refusal';

type ItemOfPet = { itemCode: ItemCode; petId: string };

export function buyItem(
  context: Context,
  userId: string,
  { itemCode, petId }: ItemOfPet,
): Promise<{ ownedItem: OwnedItem; user: User }> {
  return changeAccount(context, userId, async (tx, facts) => {
    requirePet(facts, petId);
    const owned = facts.ownedItems.find(
      (item) => item.itemCode === itemCode && item.petId === petId,
    );
    if (owned) return { ownedItem: owned, user: (await settleChange(tx, facts)).user };

    const ownedItem: OwnedItem = {
      id: randomUUID(),
      petId,
      itemCode,
      equipped: true,
      pricePaid: priceOf(itemCode),
      boughtAt: context.now().toISOString(),
    };
    const ownedAfter = [...facts.ownedItems, ownedItem];
    const { user } = await settleChange(tx, { ...facts, ownedItems: ownedAfter });
    if (user.gemsOwed > 0) throw new Refusal('not-enough-gems');

    await unequipKind(tx, userId, ownedItem);
    await tx.insert(ownedItems).values({ userId, kind: ITEMS[itemCode].kind, ...ownedItem });
    return { ownedItem, user };
  });
}

export function setEquipped(
  context: Context,
  userId: string,
  { id, equipped }: { id: string; equipped: boolean },
): Promise<OwnedItem> {
  return changeAccount(context, userId, async (tx, facts) => {
    const item = facts.ownedItems.find((owned) => owned.id === id);
    if (!item) throw new Refusal('item-not-found');

    if (equipped) await unequipKind(tx, userId, item);
    await tx
      .update(ownedItems)
      .set({ equipped })
      .where(and(eq(ownedItems.userId, userId), eq(ownedItems.id, id)));
    return { ...item, equipped };
  });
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
