import { capture, expect, test } from '../support/capture';

test('Adopt', async ({ page, runner }) => {
  await runner.open();
  await runner.signIn();
  await expect(runner.button('Adopt')).toBeVisible();
  await capture(page, 'adopt');

  await runner.press('Adopt');
  await expect(runner.text('Give your pet a name.')).toBeVisible();
  await capture(page, 'adopt-no-name');

  await page.getByRole('textbox', { name: 'Name' }).fill('Wellington Wigglesby');
  await runner.setOffline(true);
  await runner.press('Adopt');
  await expect(runner.text(/needs a connection/)).toBeVisible();
  await capture(page, 'adopt-offline');

  await runner.setOffline(false);
  await runner.press('Adopt');
  await expect(runner.button('Continue')).toBeVisible();
  await capture(page, 'adopt-reveal');
});
