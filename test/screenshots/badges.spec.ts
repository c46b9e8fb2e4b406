import { capture, test } from '../support/capture';

test('badges', async ({ page, runner }) => {
  await runner.createAccount('seasoned');
  await runner.openHome();
  await runner.openTab('Badges');
  await capture(page, 'badges');
});

test('badges before the first run', async ({ page, runner }) => {
  await runner.openHome();
  await runner.openTab('Badges');
  await capture(page, 'badges-locked');
});
