import { aRecording, anId, routeFor } from '@kilopaw/rules/testing';
import type { Page } from '@playwright/test';

import { expect, test, type Runner } from '../support/browser';
import { holdStop, startRun } from '../support/browser-run';

const KILOMETRES = /(?<![a-z])km\b|kilomet/i;
const THE_CHOICE_ITSELF = 'Kilometres';

test.beforeEach(async ({ page, runner }) => {
  const run = aRecording({ meters: 12_000 });
  await runner.adopt();
  await runner.api.putRun(anId(), { ...run, route: routeFor(run) });
  await runner.openHome();
  await runner.openTab('Profile');
  await page.getByRole('radio', { name: 'Miles' }).click();
});

/** Waits for the landmark, then reads all that is shown or said to a screen reader. */
async function expectNoKilometres(page: Page, runner: Runner, landmark: string | RegExp) {
  await expect(runner.text(landmark).first()).toBeVisible();
  const lines = await page.evaluate(() => [
    ...document.body.innerText.split('\n'),
    ...[...document.querySelectorAll('[aria-label]')].map((element) => element.ariaLabel),
  ]);
  expect(lines.filter((line) => KILOMETRES.test(line) && line !== THE_CHOICE_ITSELF)).toEqual([]);
}

test('miles leave no km in the tabs or in what they open', async ({ page, runner }) => {
  await page.evaluate(() => {
    window.standIns.health.addWorkout();
    window.standIns.health.addWorkout({ isTypedIn: true });
  });
  await page.getByRole('switch', { name: 'Import runs' }).click();
  await runner.press(/^Skipped workouts/);
  await expectNoKilometres(page, runner, 'typed in by hand');
  await runner.closeSheet();
  await runner.press(/^Biscuit’s story/);
  await expectNoKilometres(page, runner, 'Adopted');
  await runner.closeSheet();
  await runner.press(/^Privacy/);
  await expectNoKilometres(page, runner, 'Health data');
  await runner.press('Back');

  await runner.openTab('Home');
  await runner.press(/^6.21 mi from/);
  await expectNoKilometres(page, runner, 'Done');
  await runner.press('Done');

  await runner.openTab('Badges');
  await expectNoKilometres(page, runner, '13.1 mi');
  await runner.openTab('Shop');
  await expectNoKilometres(page, runner, 'Daisy');

  await runner.openTab('Runs');
  await expectNoKilometres(page, runner, 'June 2026');
  await runner.press(/^Morning run.*7\.45 mi/);
  await expectNoKilometres(page, runner, 'Splits');
  await runner.press(/^Trim the end/);
  await expectNoKilometres(page, runner, 'New distance');
  await runner.closeSheet();
  await runner.press(/^Delete run/);
  await expectNoKilometres(page, runner, /^Delete$/);
});

test('miles leave no km in recording a run', async ({ page, runner }) => {
  await runner.openTab('Home');
  await runner.press('Start run');
  await expectNoKilometres(page, runner, /^Go$/);
  await runner.press('Back');

  for (const mode of ['Outdoor', 'Indoor'] as const) {
    await startRun(page, runner, mode);
    await runner.advance(600);
    await expectNoKilometres(page, runner, '/mi');
    await holdStop(page, runner);
    await expectNoKilometres(page, runner, 'Average pace');
    await runner.press('Done');
  }
});
