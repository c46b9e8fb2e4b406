import { ITEMS, type ItemCode, type OwnedItem, type PetLook } from '@kilopaw/rules';

export type EquipChange = { item: OwnedItem; equipped: boolean };

export function findOwned(
  ownedItems: OwnedItem[],
  petId: string,
  code: ItemCode,
): OwnedItem | undefined {
  return ownedItems.find((item) => item.petId === petId && item.itemCode === code);
}

/** The look with the item on, in place of any other of its kind. */
export function lookWith(look: PetLook, code: ItemCode): PetLook {
  return { ...look, [ITEMS[code].kind]: code };
}

/** The items as the server will leave them: a pet wears at most one of each kind. */
export function applyEquipChange(ownedItems: OwnedItem[], change: EquipChange): OwnedItem[] {
  return ownedItems.map((item) => {
    if (item.id === change.item.id) return { ...item, equipped: change.equipped };
    if (change.equipped && shareASlot(item, change.item)) return { ...item, equipped: false };
    return item;
  });
}

function shareASlot(a: OwnedItem, b: OwnedItem): boolean {
  return a.petId === b.petId && ITEMS[a.itemCode].kind === ITEMS[b.itemCode].kind;
}
