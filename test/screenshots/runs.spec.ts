import { randomUUID } from 'node:crypto';

import { aRecording, moving, recordingAlong } from '@kilopaw/rules/testing';
import { milliseconds } from 'date-fns/milliseconds';

import { holdStop, startRun } from '../support/browser-run';
import { capture, expect, holdRequests, test } from '../support/capture';

test('runs of a seasoned runner', async ({ page, runner }) => {
  await runner.createAccount('seasoned');
  await runner.openHome();
  await runner.openTab('Runs');
  await capture(page, 'runs');

  await runner.press(/^Personal best, 5K/);
  await expect(runner.text('Splits')).toBeVisible();
  await capture(page, 'run-detail');

  await capture(page, 'run-splits', runner.button('Delete run'));

  await runner.press('Trim the end');
  await page.getByRole('slider', { name: 'End of the run' }).click();
  await capture(page, 'run-trim');

  await runner.press('End it here');
  await runner.setOffline(true);
  await runner.press('Trim');
  await capture(page, 'run-trim-offline');

  await runner.press('Cancel');
  await runner.press('Delete run');
  await capture(page, 'run-delete');
});

test('no runs yet', async ({ page, runner }) => {
  await runner.adopt('Wolfgang Waffleworth');
  await runner.openHome();
  await runner.openTab('Runs');
  await capture(page, 'runs-empty');
});

test('long names, an uncounted run and no connection', async ({ page, runner }) => {
  const runId = randomUUID();
  await runner.adopt('Wolfgang Waffleworth');
  await runner.api.putRun(randomUUID(), aRecording({ meters: 150, mode: 'indoor', steps: 192 }));
  await runner.api.putRun(
    runId,
    recordingAlong([moving(102_400)], { source: 'watch', avgHeartRate: 148, rideMeters: 4200 }),
  );
  await runner.api.editRun(runId, {
    title: 'Along the whole canal and back with the Thursday club, in the rain',
  });
  await runner.openHome();
  await runner.openTab('Runs');
  await capture(page, 'runs-long', runner.button(/^Along the whole canal/));

  const dropRequest = await holdRequests(page, `**/runs/${runId}`);
  await runner.press(/^Along the whole canal/);
  await capture(page, 'run-loading');
  await expect(runner.text('Still loading the route')).toBeVisible();
  await capture(page, 'run-slow');

  await dropRequest();
  await expect(runner.button('Retry')).toBeVisible();
  await capture(page, 'run-error');

  await runner.press('Rename');
  await capture(page, 'run-rename');
});

test('a run that waits, and is then refused for its date', async ({ page, runner }) => {
  await runner.openHome();
  await page.evaluate((ms) => window.standIns.clock.advance(ms), milliseconds({ years: 2 }));
  await runner.setOffline(true);
  await startRun(page, runner);
  await runner.advance(15 * 60);
  await holdStop(page, runner);
  await runner.press('Done');
  await runner.openTab('Runs');
  await capture(page, 'runs-offline');

  await runner.setOffline(false);
  await capture(page, 'runs-failed', runner.text(/but not synced/));
});
