import { randomUUID } from 'node:crypto';

import { aRecording } from '@kilopaw/rules/testing';

import { holdStop, setLocation } from '../support/browser-run';
import { capture, test } from '../support/capture';

test('an outdoor run', async ({ page, runner }) => {
  await runner.openHome();
  await runner.press('Start run');
  await capture(page, 'pre-run');
  await runner.press('Go');
  await runner.advance(9 * 60);
  await setLocation(page, { secondsPerKm: 322 });
  await runner.advance(8 * 60 + 12);
  await capture(page, 'live-run');
  await runner.press('Pause');
  await capture(page, 'live-run-paused');
  await runner.press('Resume');
  await setLocation(page, { secondsPerKm: 284 });
  await runner.advance(9 * 60);
  await holdStop(page, runner);
  await capture(page, 'summary');
  await capture(page, 'summary-splits', runner.text(/^Splits/));
});

test('an indoor run that changes the form of a pet with a long name', async ({ page, runner }) => {
  await runner.adopt('Sir Waffleton Wiggle');
  await runner.api.putRun(randomUUID(), aRecording({ meters: 42_000 }));
  await runner.openHome();
  await runner.press('Start run');
  await page.getByRole('radio', { name: 'Indoor' }).click();
  await capture(page, 'pre-run-indoor');
  await runner.press('Go');
  await runner.advance(82 * 60);
  await capture(page, 'live-run-indoor');
  await holdStop(page, runner);
  await capture(page, 'summary-form-change');
  await runner.press(/^Match the treadmill/);
  await page.getByLabel('Distance on the treadmill').fill('110');
  await runner.press('Save');
  await capture(page, 'summary-calibration');
});

test('a run with problems', async ({ page, runner }) => {
  await runner.openHome();
  await setLocation(page, { access: 'denied' });
  await runner.press('Start run');
  await capture(page, 'pre-run-denied');
  await setLocation(page, { access: 'granted', signal: 'weak' });
  await capture(page, 'pre-run-finding-gps');
  await runner.press('Go');
  await runner.advance(40);
  await capture(page, 'live-run-weak');
  await holdStop(page, runner);
  await capture(page, 'summary-uncounted');
  await runner.press('Discard');
  await capture(page, 'summary-discard');
});
