import type { UserApi } from '@kilopaw/api-client';
import { anId } from '@kilopaw/rules/testing';

import { startTestBackend } from '@/dev/server/test-backend';

import { aRunnerWithGems } from './support/runners';

const backend = await startTestBackend();
afterAll(backend.close);

async function equippedCodes(api: UserApi) {
  const { ownedItems } = await api.getMe();
  const equipped = ownedItems.filter((item) => item.equipped);
  return equipped.map((item) => item.itemCode).sort();
}

describe('buying', () => {
  it('charges the price and equips the item', async () => {
    const { api, petId } = await aRunnerWithGems(backend, 500);

    expect(await api.buyItem('satchel-canvas', petId)).toMatchObject({
      ownedItem: { petId, equipped: true, pricePaid: 500 },
      user: { gems: 0 },
    });
  });

  it('is refused one gem short', async () => {
    const { api, petId } = await aRunnerWithGems(backend, 499);

    const purchase = api.buyItem('satchel-canvas', petId);

    await expect(purchase).rejects.toMatchObject({ status: 422, code: 'not-enough-gems' });
  });

  it('gives the same answer when retried with no gems left', async () => {
    const { api, petId } = await aRunnerWithGems(backend, 300);
    const first = await api.buyItem('flower-daisy', petId);

    expect(await api.buyItem('flower-daisy', petId)).toEqual(first);
  });

  it('takes off only the other item of its kind', async () => {
    const { api, petId } = await aRunnerWithGems(backend, 1100);
    await api.buyItem('flower-daisy', petId);
    await api.buyItem('satchel-post', petId);

    await api.buyItem('flower-poppy', petId);

    expect(await equippedCodes(api)).toEqual(['flower-poppy', 'satchel-post']);
  });
});

describe('the same item for a second pet', () => {
  async function buyDaisyForBothPets() {
    const { api, petId } = await aRunnerWithGems(backend, 2000);
    const secondPet = await api.adoptPet({ id: anId(), name: 'Pip' });
    await api.buyItem('flower-daisy', petId);
    const { user } = await api.buyItem('flower-daisy', secondPet.id);
    return { api, user };
  }

  it('is charged again', async () => {
    const { user } = await buyDaisyForBothPets();

    expect(user.gems).toBe(1400);
  });

  it('leaves the first pet wearing its own', async () => {
    const { api } = await buyDaisyForBothPets();

    expect(await equippedCodes(api)).toEqual(['flower-daisy', 'flower-daisy']);
  });
});

describe('an owned item', () => {
  it('can be taken off', async () => {
    const { api, petId } = await aRunnerWithGems(backend, 300);
    const { ownedItem } = await api.buyItem('flower-daisy', petId);

    await api.setEquipped(ownedItem.id, false);

    expect(await equippedCodes(api)).toEqual([]);
  });

  it('replaces the other of its kind when put on', async () => {
    const { api, petId } = await aRunnerWithGems(backend, 600);
    const daisy = await api.buyItem('flower-daisy', petId);
    await api.buyItem('flower-poppy', petId);

    await api.setEquipped(daisy.ownedItem.id, true);

    expect(await equippedCodes(api)).toEqual(['flower-daisy']);
  });

  it('stays, with its price owed, when the run that paid for it is deleted', async () => {
    const { api, petId, runId } = await aRunnerWithGems(backend, 300);
    await api.buyItem('flower-daisy', petId);

    await api.deleteRun(runId);

    expect(await api.getMe()).toMatchObject({
      user: { gems: 0, gemsOwed: 300 },
      ownedItems: [{ itemCode: 'flower-daisy' }],
    });
  });
});
