import { randomUUID } from 'node:crypto';

import { aRecording } from '@kilopaw/rules/testing';
import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import type { Workout } from '@/device/health/types';

import { expect, test, type Runner } from '../support/browser';

// The pet is adopted today, and only workouts after that count.
const TOMORROW = addDays(new Date(), 1).toISOString().slice(0, 10);
const tomorrowAt = (time: string) => `${TOMORROW}T${time}:00.000Z`;

const PHONE_RUN = aRecording({ startedAt: tomorrowAt('07:00'), activeSeconds: 2400, meters: 7000 });
const OVERLAPPING_WORKOUT = {
  startedAt: Date.parse(tomorrowAt('07:02')),
  endedAt: Date.parse(tomorrowAt('07:41')),
  meters: 7200,
};

test.beforeEach(async ({ page, runner }) => {
  await runner.openHome();
  await page.evaluate((at) => {
    const { clock } = window.standIns;
    clock.advance(Date.parse(at) - clock.now());
  }, tomorrowAt('09:00'));
  await runner.openTab('Profile');
  await page.getByRole('switch', { name: 'Import runs' }).click();
  await expect(runner.button('Check now')).toBeVisible();
});

function returnToApp(page: Page) {
  return page.evaluate(() => window.standIns.lifecycle.setForeground(true));
}

async function addWorkout(page: Page, workout: Partial<Workout>) {
  await page.evaluate((given) => window.standIns.health.addWorkout(given), workout);
  await returnToApp(page);
}

async function addPhoneRun(page: Page, runner: Runner) {
  await runner.api.putRun(randomUUID(), PHONE_RUN);
  await returnToApp(page);
}

function runsOnServer(runner: Runner) {
  return expect.poll(async () => (await runner.api.getMe()).runs);
}

async function expectPhoneRunAlone(runner: Runner) {
  await runner.openTab('Runs');
  await expect(runner.text('Phone')).toBeVisible();
  await expect(runner.text('Garmin Connect')).toBeHidden();
  await runner.text('Morning run').click();
  await expect(runner.text('Also recorded by Garmin Connect')).toBeVisible();
}

test('a 10 km workout from another app is tagged with it and counts once', async ({
  page,
  runner,
}) => {
  await addWorkout(page, { meters: 10_000, sourceName: 'Garmin Connect' });
  await runsOnServer(runner).toMatchObject([{ meters: 10_000, counted: true }]);

  await runner.advance(60);
  await runner.press('Check now');
  await expect(runner.text(/, 09:01$/)).toBeVisible();

  await expect(page.getByLabel('Total distance 10.00 km')).toBeVisible();
  await runsOnServer(runner).toHaveLength(1);
  await runner.openTab('Runs');
  await expect(runner.text('Garmin Connect')).toHaveCount(1);
});

test('an import that overlaps a stored phone run does not count', async ({ page, runner }) => {
  await addPhoneRun(page, runner);
  await addWorkout(page, OVERLAPPING_WORKOUT);

  await runsOnServer(runner).toMatchObject([
    { source: 'phone', counted: true },
    { source: 'import', counted: false },
  ]);
  await expectPhoneRunAlone(runner);
});

test('a phone run that arrives after the import takes its place', async ({ page, runner }) => {
  await addWorkout(page, OVERLAPPING_WORKOUT);
  await runsOnServer(runner).toHaveLength(1);
  await addPhoneRun(page, runner);

  await runsOnServer(runner).toMatchObject([
    { source: 'import', counted: false },
    { source: 'phone', counted: true },
  ]);
  await expectPhoneRunAlone(runner);
});
