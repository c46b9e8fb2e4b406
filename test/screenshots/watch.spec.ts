import { holdStop } from '../support/browser-run';
import { pressOnWatch } from '../support/browser-watch';
import { capture, test } from '../support/capture';

test('a run that the phone only follows', async ({ page, runner }) => {
  await runner.openHome();
  await page.evaluate(() => window.standIns.lifecycle.setForeground(false));
  await pressOnWatch(runner, 'Pair watch', 'Start outdoor on watch');
  await page.evaluate(() => window.standIns.lifecycle.setForeground(true));
  await runner.advance(14 * 60);
  await capture(page, 'watch-live');

  await pressOnWatch(runner, 'Disconnect watch');
  await runner.advance(12 * 60);
  await capture(page, 'watch-out-of-reach');

  await holdStop(page, runner);
  await capture(page, 'watch-summary-waiting');

  await pressOnWatch(runner, 'Reconnect watch');
  await capture(page, 'watch-summary');
});

test('a run that waits for an update', async ({ page, runner }) => {
  await runner.openHome();
  await pressOnWatch(runner, 'Pair watch');
  await page.evaluate(() => window.standIns.watchLink.deliverToInbox('run.json', '{"version":2}'));
  await runner.openTab('Profile');
  await capture(page, 'watch-profile', runner.text(/^Watch$/));
});
