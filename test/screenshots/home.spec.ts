import { capture, expect, holdRequests, test } from '../support/capture';

test('Welcome', async ({ page, runner }) => {
  await runner.open();
  await expect(runner.button('Sign in')).toBeVisible();
  await capture(page, 'welcome');

  await runner.setOffline(true);
  await runner.signIn();
  await expect(runner.button('Retry')).toBeVisible();
  await capture(page, 'welcome-error');
});

test('Restore', async ({ page, runner }) => {
  const dropRequest = await holdRequests(page, '**/me');
  await runner.open();
  await runner.signIn();
  await expect(runner.text('One moment')).toBeVisible();
  await capture(page, 'restore');

  await dropRequest();
  await expect(runner.button('Retry')).toBeVisible();
  await capture(page, 'restore-error');
});

test('Home', async ({ page, runner }) => {
  await runner.createAccount('seasoned');
  await runner.openHome();
  await capture(page, 'home');
});

test('Home, new and offline', async ({ page, runner }) => {
  await runner.adopt('Wolfgang Wigglesmore');
  await runner.openHome();
  await capture(page, 'home-new');

  await runner.setOffline(true);
  await runner.open();
  await expect(runner.button('Retry')).toBeVisible();
  await capture(page, 'home-offline');
});
