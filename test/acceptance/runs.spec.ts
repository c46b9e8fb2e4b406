import { randomUUID } from 'node:crypto';

import { moving, recordingAlong } from '@kilopaw/rules/testing';

import { expect, test } from '../support/browser';

/** 5 km in 25 minutes, and then half a minute of walking that was not meant to be recorded. */
const RECORDING = recordingAlong([moving(5000), moving(30, 1, 90)]);

let runId: string;

test.beforeEach(async ({ runner }) => {
  runId = randomUUID();
  await runner.adopt();
  await runner.api.putRun(runId, RECORDING);
  await runner.openHome();
  await runner.openTab('Runs');
  await runner.press(/^Morning run/);
});

test('a new title reaches the list and the server as typed', async ({ page, runner }) => {
  const title = 'Hills <&"> 坂 🦊';

  await runner.press('Rename');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await runner.press('Save');
  await runner.press('Back');

  await expect(runner.text(title)).toBeVisible();
  await expect.poll(async () => (await runner.api.getRun(runId)).title).toBe(title);
});

test('a trimmed run is stored as its preview showed', async ({ page, runner }) => {
  await runner.press('Trim the end');
  await runner.press('End earlier');
  await runner.press('End earlier');
  await expect(page.getByLabel('New distance 5.00 km')).toBeVisible();
  await runner.press('End it here');
  await runner.press('Trim');

  await expect(page.getByLabel('Time 25:00', { exact: true })).toBeVisible();
  expect(await runner.api.getRun(runId)).toMatchObject({ meters: 5000, activeSeconds: 1500 });
});

test('deleting a run takes away what the confirmation said', async ({ runner }) => {
  await runner.press('Delete run');
  await expect(runner.text('You lose 50 gems.')).toBeVisible();
  await runner.press('Delete');

  await expect(runner.text('No runs yet.')).toBeVisible();
  await expect.poll(() => runner.api.getMe()).toMatchObject({ runs: [], user: { gems: 0 } });
});
