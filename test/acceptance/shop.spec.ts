import { aRecording, anId } from '@kilopaw/rules/testing';

import { expect, test, type Runner } from '../support/browser';

async function openShopWithGems(runner: Runner, gems: number) {
  const pet = await runner.adopt('Biscuit');
  await runner.api.putRun(anId(), aRecording({ meters: gems * 100 }));
  await runner.openHome();
  await runner.openTab('Shop');
  return pet;
}

test('450 gems enable Buy for a flower only', async ({ runner }) => {
  await openShopWithGems(runner, 450);

  await expect(runner.button('Buy Daisy')).toBeEnabled();
  await expect(runner.button('Buy Canvas satchel')).toBeDisabled();
  await expect(runner.button('Buy Rain')).toBeDisabled();
});

test('500 gems buy a satchel but no weather, and the pet then wears it', async ({
  page,
  runner,
}) => {
  const pet = await openShopWithGems(runner, 500);
  await expect(runner.button('Buy Rain')).toBeDisabled();

  await runner.press('Buy Canvas satchel');
  await page.getByRole('radio', { name: 'Biscuit' }).click();
  await runner.press('Buy for 500 gems');

  await expect(page.getByRole('img', { name: '0 gems', exact: true })).toBeVisible();
  await runner.openTab('Home');
  await expect(page.getByRole('img', { name: /^Biscuit.*wearing a canvas satchel/ })).toBeVisible();
  expect(await runner.api.getMe()).toMatchObject({
    user: { gems: 0 },
    ownedItems: [{ itemCode: 'satchel-canvas', petId: pet.id, equipped: true }],
  });
});
