import { aRecording, anId } from '@kilopaw/rules/testing';

import type { Runner } from '../support/browser';
import { capture, expect, test } from '../support/capture';

async function runOnDay(runner: Runner, day: number, meters: number) {
  const startedAt = new Date(Date.UTC(2026, 5, day, 7)).toISOString();
  await runner.api.putRun(anId(), aRecording({ startedAt, meters }));
}

test('shop', async ({ page, runner }) => {
  const pet = await runner.adopt();
  await runOnDay(runner, 1, 45_000);
  await runner.openHome();
  await runner.openTab('Shop');
  await capture(page, 'shop');

  await runner.press(/^Try on Rain/);
  await capture(page, 'shop-trying-on');

  await runner.press('Buy Poppy');
  await capture(page, 'shop-buy');

  await runner.api.buyItem('flower-daisy', pet.id);
  await runner.press('Buy for 300 gems');
  await expect(runner.button('Buy for 300 gems')).toBeDisabled();
  await capture(page, 'shop-refused');
});

test('shop with two pets', async ({ page, runner }) => {
  await runner.adopt();
  for (const day of [1, 2, 3, 4]) await runOnDay(runner, day, 52_000);
  const pet = await runner.adopt('Sir Wigglesworth III');
  await runner.api.buyItem('flower-sunflower', pet.id);
  await runner.api.buyItem('weather-leaves', pet.id);
  await runner.openHome();
  await capture(page, 'home-weather');

  await runner.openTab('Shop');
  await capture(page, 'shop-two-pets');

  await runner.setOffline(true);
  await page.getByRole('switch', { name: 'Sunflower' }).click();
  await expect(runner.button('Buy Daisy')).toBeDisabled();
  await capture(page, 'shop-offline');
});
