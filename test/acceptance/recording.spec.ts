import { randomUUID } from 'node:crypto';

import { aRecording } from '@kilopaw/rules/testing';
import { addMinutes } from 'date-fns/addMinutes';

import { expect, test } from '../support/browser';
import { holdStop, setLocation, startRun } from '../support/browser-run';

test('a 5.2 km outdoor run earns 52 gems and the First run and 5K badges', async ({
  page,
  runner,
}) => {
  await runner.openHome();
  await startRun(page, runner);

  await runner.advance(27 * 60);
  await holdStop(page, runner);

  await expect(page.getByLabel('Distance 5.20 km')).toBeVisible();
  await expect(runner.text('+52 gems')).toBeVisible();
  await expect(runner.text(/^First run$/)).toBeVisible();
  await expect(runner.text(/^5K$/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Route' })).toBeVisible();
  await runner.press('Done');
  await expect.poll(async () => (await runner.api.getMe()).user.gems).toBe(52);
});

test('the kilometre that takes a pet past 50 km changes its form', async ({ page, runner }) => {
  await runner.adopt();
  await runner.api.putRun(randomUUID(), aRecording({ meters: 49_500 }));
  await runner.openHome();
  await expect(page.getByRole('img', { name: /Biscuit.* cub/i })).toBeVisible();
  await startRun(page, runner);

  await runner.advance(5 * 60);
  await holdStop(page, runner);

  await expect(runner.text('Biscuit reached form 2!')).toBeVisible();
  await runner.press('Done');
  await expect(runner.button('Start run')).toBeVisible();
  await expect(page.getByRole('img', { name: /Biscuit.* youngster/i })).toBeVisible();
});

test('6,410 steps indoors make 5 km with no route', async ({ page, runner }) => {
  await runner.openHome();
  await page.evaluate(() => window.standIns.steps.set({ stepsPerMinute: 6410 / 40 }));
  await startRun(page, runner, 'Indoor');

  await runner.advance(40 * 60);
  await holdStop(page, runner);

  await expect(page.getByLabel('Distance 5.00 km')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Route' })).toBeHidden();
  await runner.press('Done');
  await expect
    .poll(async () => (await runner.api.getMe()).runs)
    .toMatchObject([{ steps: 6410, meters: 5000, hasRoute: false }]);
});

test('a run recorded offline is pending, and syncs when the network returns', async ({
  page,
  runner,
}) => {
  await runner.openHome();
  await runner.setOffline(true);
  await setLocation(page, { course: 'lake' });
  await startRun(page, runner);
  await runner.advance(16 * 60);
  await holdStop(page, runner);
  await runner.press('Done');
  await runner.openTab('Runs');
  await expect(runner.button(/3\.00 km.*pending/i)).toBeVisible();

  await runner.setOffline(false);

  await expect(runner.button(/3\.00 km.*synced/i)).toBeVisible({ timeout: 60_000 });
  expect((await runner.api.getMe()).runs).toHaveLength(1);
});

test('with location denied, Outdoor explains why, offers Indoor and starts nothing', async ({
  page,
  runner,
}) => {
  await runner.openHome();
  await setLocation(page, { access: 'denied' });

  await runner.press('Start run');
  await page.getByRole('radio', { name: 'Outdoor' }).click();

  await expect(runner.text('Outdoor runs need your location')).toBeVisible();
  await expect(runner.button('Run indoors')).toBeVisible();
  await expect(runner.button('Go')).toBeDisabled();
});

test('a run carries on after the app is killed', async ({ page, runner }) => {
  await runner.openHome();
  await startRun(page, runner);
  await runner.advance(301);

  await runner.open();

  await expect(page.getByLabel('Distance 1.00 km')).toBeVisible();
  await expect(runner.button('Pause')).toBeVisible();
});

test('a short tap on Stop stops nothing, and says to hold', async ({ page, runner }) => {
  await page.clock.install();
  await runner.openHome();
  await startRun(page, runner);
  // Otherwise a busy machine could stretch the tap into a hold, or miss the hint.
  await page.clock.pauseAt(addMinutes(Date.now(), 1));

  await runner.press('Stop');

  await expect(runner.text('Hold to stop')).toBeVisible();
  await expect(runner.button('Pause')).toBeVisible();
});
