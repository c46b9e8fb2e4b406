import type { Page } from '@playwright/test';

import type { LocationConditions } from '@/dev/stand-ins/location';

import { expect, type Runner } from './browser';

/** From Home to Live run. */
export async function startRun(page: Page, runner: Runner, mode: 'Outdoor' | 'Indoor' = 'Outdoor') {
  await runner.press('Start run');
  await page.getByRole('radio', { name: mode }).click();
  await runner.press('Go');
  await expect(runner.button('Pause')).toBeVisible();
}

/** From Live run to Summary. */
export async function holdStop(page: Page, runner: Runner) {
  await runner.button('Stop').hover();
  await page.mouse.down();
  await expect(runner.button('Done')).toBeVisible();
  await page.mouse.up();
}

export function setLocation(page: Page, conditions: Partial<LocationConditions>) {
  return page.evaluate((value) => window.standIns.location.set(value), conditions);
}
