import { expect, test } from '../support/browser';
import { holdStop } from '../support/browser-run';
import { pressOnWatch } from '../support/browser-watch';

test('a run starts on the watch, loses it, and merges into one', async ({ page, runner }) => {
  await runner.openHome();
  await pressOnWatch(runner, 'Pair watch', 'Start outdoor on watch');
  await runner.advance(5 * 60);
  await expect(page.getByLabel('Heart rate 150 bpm')).toBeVisible();

  await pressOnWatch(runner, 'Disconnect watch');
  await runner.advance(5 * 60);
  await holdStop(page, runner);
  await expect(runner.text('Your watch’s recording is on its way')).toBeVisible();

  await runner.advance(5 * 60);
  await pressOnWatch(runner, 'Reconnect watch');
  await expect(page.getByLabel('Distance 3.00 km')).toBeVisible();
  await runner.press('Done');

  const recordedBy = expect.arrayContaining(['phone', 'watch']);
  await expect.poll(runner.api.getMe).toMatchObject({
    user: { totalMeters: 3000, gems: 30 },
    runs: [{ source: 'watch', recordedBy, avgHeartRate: 150, hasRoute: true }],
  });
});

test('a treadmill run without the phone arrives with the watch tag', async ({ runner }) => {
  await runner.openHome();
  await pressOnWatch(runner, 'Pair watch', 'Disconnect watch', 'Start indoor on watch');
  await runner.advance(25 * 60);
  await pressOnWatch(runner, 'Stop on watch');
  await runner.open();

  await pressOnWatch(runner, 'Reconnect watch');

  await runner.openTab('Runs');
  await expect(runner.text(/^Watch$/)).toBeVisible();
  await expect.poll(runner.api.getMe).toMatchObject({
    runs: [{ mode: 'indoor', steps: 6410, meters: 5000, counted: true }],
  });
});
