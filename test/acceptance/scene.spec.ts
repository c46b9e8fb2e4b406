import { aRecording, anId } from '@kilopaw/rules/testing';
import type { Page } from '@playwright/test';

import { expect, test, type Runner } from '../support/browser';
import { startRun } from '../support/browser-run';

const GLANCE_MS = 700;
const GROUND_POINTS = 16;

/** Watches the strip of the scene below the pet, which its breathing and the clouds never reach. */
async function isGroundMoving(page: Page) {
  const box = await page.getByRole('img', { name: /by a lake/ }).boundingBox();
  const clip = { ...box, y: box.y + box.height - GROUND_POINTS, height: GROUND_POINTS };
  const before = await page.screenshot({ clip });
  await page.waitForTimeout(GLANCE_MS);
  return !before.equals(await page.screenshot({ clip }));
}

/** Every React renderer, Skia's included, reports its commits to the developer tools' hook. */
async function watchReactCommits(page: Page) {
  await page.addInitScript(() => {
    window.reactCommits = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: () => window.reactCommits++,
    };
  });
  return () => page.evaluate(() => window.reactCommits);
}

async function openHomeInRain(runner: Runner) {
  const pet = await runner.adopt();
  await runner.api.putRun(anId(), aRecording({ meters: 80_000 }));
  await runner.api.buyItem('weather-rain', pet.id);
  await runner.openHome();
}

test('the landscape scrolls during a run and stops at a pause', async ({ page, runner }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await runner.openHome();
  await startRun(page, runner);
  await runner.advance(120);
  await expect.poll(() => isGroundMoving(page)).toBe(true);

  await runner.press('Pause');

  await expect.poll(() => isGroundMoving(page)).toBe(false);
});

test('rain falls on Home until the app goes to the background', async ({ page, runner }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openHomeInRain(runner);
  await page.waitForLoadState('networkidle');
  await expect.poll(() => isGroundMoving(page)).toBe(true);

  await page.evaluate(() => window.standIns.lifecycle.setForeground(false));

  await expect.poll(() => isGroundMoving(page)).toBe(false);
});

test('rain stands still when motion is reduced', async ({ page, runner }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openHomeInRain(runner);
  await page.waitForLoadState('networkidle');

  await expect.poll(() => isGroundMoving(page)).toBe(false);
});

test('the scene animates without a React render', async ({ page, runner }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  const commitCount = await watchReactCommits(page);
  await openHomeInRain(runner);
  expect(await commitCount()).toBeGreaterThan(0);

  // Tried again until the images have loaded, which does render.
  await expect(async () => {
    const countBefore = await commitCount();
    expect(await isGroundMoving(page)).toBe(true);
    expect(await commitCount()).toBe(countBefore);
  }).toPass({ timeout: 30_000 });
});
