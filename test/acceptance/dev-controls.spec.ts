import { expect, test } from '../support/browser';
import { startRun } from '../support/browser-run';

test.use({ viewport: { width: 1280, height: 800 } });

test('Run to the finish returns to real time where the course ends', async ({ page, runner }) => {
  await runner.openHome();
  await startRun(page, runner);
  await runner.press('Skip 5 minutes');

  await runner.press('Run to the finish');

  await expect(page.getByRole('radio', { name: '1×', exact: true })).toBeChecked();
  await expect(page.getByLabel('Distance 5.20 km')).toBeVisible();
  await expect(page.getByLabel(/^Time 26:/)).toBeVisible();
});
