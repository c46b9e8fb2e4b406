import { randomUUID } from 'node:crypto';

import { aRecording } from '@kilopaw/rules/testing';
import type { Page } from '@playwright/test';

import { capture, expect, test } from '../support/capture';

const LONGEST_NAME = 'Wilhelmina Woodwhisk';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const toggleImport = (page: Page) => page.getByRole('switch', { name: 'Import runs' }).click();

test('profile of a seasoned runner', async ({ page, runner }) => {
  await runner.createAccount('seasoned');
  await runner.openHome();
  await runner.openTab('Profile');
  await capture(page, 'profile');

  await capture(page, 'profile-settings', heading(page, 'Display'));

  await runner.press(/^Stride/);
  await page.getByRole('textbox').fill('85');
  await runner.press('Save');
  await capture(page, 'profile-stride');
  await runner.closeSheet();

  await runner
    .button(/’s story/)
    .first()
    .click();
  await capture(page, 'profile-story');
  await runner.closeSheet();

  await runner.press(/^Privacy/);
  await capture(page, 'privacy');
});

test('profile of a new runner when things go wrong', async ({ page, runner }) => {
  await runner.adopt(LONGEST_NAME);
  await runner.openHome();
  await runner.openTab('Profile');
  await capture(page, 'profile-new');

  await page.evaluate(() => window.standIns.health.set({ willAllow: false }));
  await toggleImport(page);
  await runner.setOffline(true);
  await runner.press(/^Export everything/);
  await expect(runner.text('The export did not finish')).toBeVisible();
  await capture(page, 'profile-problems', heading(page, 'Health import'));

  await runner.press('Delete account');
  await runner.press('Delete everything');
  await capture(page, 'profile-delete-offline');
});

test('imports', async ({ page, runner }) => {
  await runner.adopt(LONGEST_NAME);
  await runner.api.putRun(randomUUID(), aRecording({ meters: 45_000 }));
  await runner.api.updateMe({ healthImport: true });
  await runner.openHome();
  await capture(page, 'import-offer');

  await runner.setOffline(true);
  await page.evaluate(() => {
    const { health } = window.standIns;
    health.addWorkout();
    health.addWorkout({ sourceName: 'Strava' });
    health.addWorkout({ sourceName: 'Samsung Health', meters: 5000, isTypedIn: true });
  });
  await runner.press('Allow access');
  await capture(page, 'import-arrival');

  await runner.press(/^10.00 km from/);
  await capture(page, 'import-gains');
  await runner.press('Done');

  await runner.openTab('Runs');
  await runner.press(/Garmin Connect, Pending$/);
  await runner.press(/^Hide run/);
  await capture(page, 'import-hidden');
  await runner.press('Back');

  await runner.openTab('Profile');
  await capture(page, 'import-settings', heading(page, 'Health import'));

  await runner.press(/^Skipped workouts/);
  await capture(page, 'import-skipped');
  await runner.closeSheet();

  await runner.press(/^Sign out/);
  await capture(page, 'profile-sign-out-unsynced');
});
