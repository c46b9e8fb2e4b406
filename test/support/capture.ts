import type { Page } from '@playwright/test';

const DEV_STRIP_HEIGHT = 28;
const REDRAW_MS = 600;
const PHONES = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
  { width: 390, height: 844 },
];

/** Writes screenshots/<name>-<width>-<scheme>.png for three phones, in light and dark. */
export async function capture(page: Page, name: string) {
  for (const { width, height } of PHONES) {
    await page.setViewportSize({ width, height: height + DEV_STRIP_HEIGHT });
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
