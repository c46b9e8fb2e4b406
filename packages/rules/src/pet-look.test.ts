import { lookOf } from './pet-look';
import { anId, anOwnedItem, aPet } from './testing';

it('dresses a pet only in its own equipped items', () => {
  const items = [
    anOwnedItem({ itemCode: 'satchel-post' }),
    anOwnedItem({ itemCode: 'flower-poppy', equipped: false }),
    anOwnedItem({ itemCode: 'weather-rain', petId: anId() }),
  ];

  expect(lookOf(aPet(), items)).toEqual({ form: 1, coat: 'cocoa', satchel: 'satchel-post' });
});
