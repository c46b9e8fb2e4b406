import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

function findChromium(): string {
  const onPath = CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true }));
  const found = process.env.CHROMIUM_PATH ?? onPath.find((path) => path !== null);
  if (!found) throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  return found;
}

export default defineConfig({
  globalSetup: './test/setup/preview.ts',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    // A 390 × 844 phone below the strip that opens the dev controls.
    viewport: { width: 390, height: 872 },
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
    // Without a graphics card, scenes that never rest would take all the processor.
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] },
  },
  projects: [
    { name: 'acceptance', testDir: 'test/acceptance' },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
