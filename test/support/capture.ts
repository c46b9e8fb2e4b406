import type { Locator, Page, Route } from '@playwright/test';

import { test as base } from './browser';

export { expect } from './browser';

const MORNING_HOUR = 9;
const DEV_STRIP_HEIGHT = 28;
const REDRAW_MS = 600;
const PHONES = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
  { width: 390, height: 844 },
];

/** Scenes are lit by the hour, so the phone is taken to wherever it is morning now. */
export const test = base.extend({ timezoneId: zoneWhereTheHourIs(MORNING_HOUR) });

function zoneWhereTheHourIs(hour: number) {
  const hoursWest = (new Date().getUTCHours() - hour + 24) % 24;
  return hoursWest <= 12 ? `Etc/GMT+${hoursWest}` : `Etc/GMT-${24 - hoursWest}`;
}

/** Leaves these requests unanswered, for a loading state. The returned function makes them fail. */
export async function holdRequests(page: Page, url: string) {
  const held: Route[] = [];
  await page.route(url, (route) => held.push(route));
  return () => Promise.all(held.map((route) => route.abort()));
}

/** Writes screenshots/<name>-<width>-<scheme>.png for three phones, in light and dark. */
export async function capture(page: Page, name: string, scrolledTo?: Locator) {
  for (const { width, height } of PHONES) {
    await page.setViewportSize({ width, height: height + DEV_STRIP_HEIGHT });
    await scrolledTo?.evaluate((element) => element.scrollIntoView());
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.mouse.move(0, 0);
      await page.waitForTimeout(REDRAW_MS);
      await page.screenshot({
        path: `screenshots/${name}-${width}-${colorScheme}.png`,
        clip: { x: 0, y: DEV_STRIP_HEIGHT, width, height },
      });
    }
  }
}
