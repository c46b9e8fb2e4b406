import { anId, anOwnedItem } from '@kilopaw/rules/testing';

import { applyEquipChange } from './wardrobe';

const poppy = anOwnedItem({ itemCode: 'flower-poppy', equipped: false });

it.each([
  ["takes off the pet's other flower", anOwnedItem({ itemCode: 'flower-daisy' }), false],
  ["leaves the pet's satchel on", anOwnedItem({ itemCode: 'satchel-post' }), true],
  ["leaves another pet's flower on", anOwnedItem({ petId: anId() }), true],
])('equipping a flower %s', (_name, other, staysOn) => {
  const items = applyEquipChange([poppy, other], { item: poppy, equipped: true });

  expect(items.map((item) => item.equipped)).toEqual([true, staysOn]);
});
