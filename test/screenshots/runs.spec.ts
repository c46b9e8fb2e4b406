import { randomUUID } from 'node:crypto';

import { aRecording, moving, recordingAlong } from '@kilopaw/rules/testing';

import { expect, test } from '../support/browser';
import { capture } from '../support/capture';

test('runs of a seasoned runner', async ({ page, runner }) => {
  await runner.createAccount('seasoned');
  await runner.openHome();
  await runner.openTab('Runs');
  await capture(page, 'runs');

  await runner.press(/^Personal best, 5K/);
  await expect(runner.text('Splits')).toBeVisible();
  await capture(page, 'run-detail');

  await runner.button('Delete run').scrollIntoViewIfNeeded();
  await capture(page, 'run-splits');

  await runner.press('Trim the end');
  await page.getByRole('slider', { name: 'End of the run' }).click();
  await capture(page, 'run-trim');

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
  await capture(page, 'runs-long');

  await runner.setOffline(true);
  await runner.press(/^Along the whole canal/);
  await capture(page, 'run-offline');

  await runner.press('Rename');
  await capture(page, 'run-rename');
});
