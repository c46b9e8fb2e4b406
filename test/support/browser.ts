import { randomUUID } from 'node:crypto';

import type { UserApi } from '@kilopaw/api-client';
import { test as base, expect, type Page } from '@playwright/test';

import { signInByName } from '@/dev/server/sign-in-by-name';

export { expect };

export type Runner = ReturnType<typeof runnerOn>;

export const test = base.extend<{ runner: Runner }>({
  runner: async ({ page }, provide) => {
    const crashes: Error[] = [];
    page.on('pageerror', (error) => crashes.push(error));
    await provide(runnerOn(page));
    expect(crashes).toEqual([]);
  },
});

/** A runner's hands on the dev entry. Its clock stands still until `advance`. */
export function runnerOn(page: Page) {
  const runner = {
    name: randomUUID() as string,
    /** The real backend, as this runner. */
    api: undefined as UserApi,

    /** Opens the app as it is: on a new phone, at Welcome. */
    async open() {
      // Edits must not reload a page that a running preview serves.
      await page.routeWebSocket(/\/(hot|message)/, () => {});
      await page.goto(`${process.env.APP_URL}/?speed=0&api=${process.env.TEST_API_URL}`);
      await page.waitForFunction(() => window.standIns, null, { timeout: 120_000 });
    },

    /** Makes the account, or finds it by name, without opening the app. */
    async createAccount(name = runner.name) {
      runner.name = name;
      runner.api = (await signInByName(process.env.TEST_API_URL, name)).api;
    },

    async adopt(name = 'Biscuit') {
      if (!runner.api) await runner.createAccount();
      return runner.api.adoptPet({ id: randomUUID(), name });
    },

    /** Goes through Welcome and the local issuer's page. */
    async signIn() {
      const popup = page.waitForEvent('popup');
      await runner.press('Sign in');
      const issuer = await popup;
      await issuer.getByRole('textbox').fill(runner.name);
      await issuer.getByRole('button', { name: 'Continue' }).click({ noWaitAfter: true });
    },

    /** Opens the app at Home, already signed in. A runner with no account yet gets a pet first. */
    async openHome() {
      if (!runner.api) await runner.adopt();
      const { session } = await signInByName(process.env.TEST_API_URL, runner.name);
      await page.addInitScript((text) => {
        if (localStorage.length === 0) localStorage.setItem('stand-in/keychain', text);
      }, JSON.stringify(session));
      await runner.open();
      await expect(runner.button('Start run')).toBeVisible();
    },

    button: (name: string | RegExp) => page.getByRole('button', { name, exact: true }),
    openTab: (name: string) => page.getByTestId(`tab-${name}`).click(),

    async press(name: string | RegExp) {
      // A sheet that is still fading out can hold a button of the same name.
      await expect(runner.button(name)).toHaveCount(1);
      await runner.button(name).click();
    },

    async closeSheet() {
      await runner.press('Close');
      await expect(runner.button('Close')).toBeHidden();
    },

    /** Text on the screen in front. Other tabs and the screens below it stay in the page. */
    text: (text: string | RegExp) =>
      page
        .getByText(text)
        .and(page.locator(':not([aria-hidden=true] *)'))
        .filter({ visible: true }),

    /** Lets time pass on the stand-in clock, so that the sensors deliver. */
    async advance(seconds: number) {
      await page.evaluate(async (totalSeconds) => {
        for (let left = totalSeconds; left > 0; left -= 30) {
          window.standIns.clock.advance(Math.min(left, 30) * 1000);
          await new Promise((resolve) => setTimeout(resolve));
        }
      }, seconds);
    },

    setOffline: (isOffline: boolean) =>
      page.evaluate((value) => window.standIns.network.setOffline(value), isOffline),
  };
  return runner;
}
