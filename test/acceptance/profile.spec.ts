import { aRecording, anId } from '@kilopaw/rules/testing';
import { unzipSync } from 'fflate';

import { expect, test } from '../support/browser';
import { holdStop, startRun } from '../support/browser-run';

test('the belt turns from white to yellow between 24 and 26 km', async ({ page, runner }) => {
  await runner.adopt();
  await runner.api.putRun(anId(), aRecording({ meters: 24_000 }));
  await runner.openHome();
  await runner.openTab('Profile');
  await expect(runner.text(/^White belt$/)).toBeVisible();

  await runner.openTab('Home');
  await startRun(page, runner);
  await runner.advance(610);
  await holdStop(page, runner);
  await runner.press('Done');

  await runner.openTab('Profile');
  await expect(page.getByLabel(/^Total distance 26\.0\d km$/)).toBeVisible();
  await expect(runner.text(/^Yellow belt$/)).toBeVisible();
});

test('Export everything shares a zip of the account', async ({ page, runner }) => {
  await runner.openHome();
  await runner.openTab('Profile');

  await runner.press(/^Export everything/);

  await page.waitForFunction(() => window.standIns.sharing.shared.length > 0);
  const bytes = await page.evaluate(() => [...window.standIns.sharing.shared[0].bytes]);
  expect(Object.keys(unzipSync(Uint8Array.from(bytes)))).toContain('account.json');
});

test('a runner who deletes the account and signs in again starts afresh', async ({ runner }) => {
  await runner.openHome();
  await runner.openTab('Profile');

  await runner.press('Delete account');
  await runner.press('Delete everything');
  await runner.signIn();

  await expect(runner.button('Adopt')).toBeVisible();
});
