import { randomUUID } from 'node:crypto';

import { COATS, TIER_NAMES } from '@kilopaw/rules';
import { aRecording } from '@kilopaw/rules/testing';
import type { Page } from '@playwright/test';

import { expect, runnerOn, test, type Runner } from '../support/browser';

test('a new runner signs in, adopts Biscuit and sees form 1 with its coat and tier', async ({
  page,
  runner,
}) => {
  await runner.open();
  await runner.signIn();
  await page.getByRole('textbox', { name: 'Name' }).fill('Biscuit');
  await runner.press('Adopt');
  await runner.press('Continue');

  await runner.createAccount();
  const [{ coat, tier }] = (await runner.api.getMe()).pets;
  await expect(runner.button('Start run')).toBeVisible();
  await expect(runner.text(/^Biscuit$/)).toBeVisible();
  await expect(runner.text('Form 1 of 3')).toBeVisible();
  await expect(runner.text(COATS[coat].name)).toContainText(TIER_NAMES[tier]);
});

test('a second phone restores the pets, runs, badges, gems and settings', async ({
  browser,
  page,
  runner,
}) => {
  const pet = await runner.adopt();
  await runner.api.putRun(randomUUID(), aRecording({ meters: 52_000 }));
  await runner.api.buyItem('flower-poppy', pet.id);
  await runner.api.updateMe({ units: 'mi', strideMeters: 0.9 });
  await runner.openHome();
  const secondPage = await browser.newPage();
  const second = runnerOn(secondPage);
  second.name = runner.name;

  await second.open();
  await second.signIn();

  await expect(secondPage.getByLabel('220 gems')).toBeVisible();
  await visitEveryTab(runner);
  await visitEveryTab(second);
  await expect(async () => {
    expect(await allTextOn(secondPage)).toBe(await allTextOn(page));
  }).toPass({ timeout: 30_000 });
  await secondPage.close();
});

function allTextOn(page: Page) {
  return page.getByTestId('app').textContent();
}

async function visitEveryTab(runner: Runner) {
  for (const tab of ['Runs', 'Badges', 'Shop', 'Profile']) await runner.openTab(tab);
  await expect(runner.text('0.90 m')).toBeVisible();
}
