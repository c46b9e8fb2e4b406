import type { RunFacts } from '@kilopaw/rules';
import { anId, aRecording, aRun } from '@kilopaw/rules/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { aPhone, RUNNER } from '@/test/support/phone';
import { queueRun, reconnect } from '@/test/support/queued-runs';
import { meanwhile, openTab, press, renderApp, showApp } from '@/test/support/render-app';

async function openRuns(runs: RunFacts[], user = {}) {
  const phone = await renderApp({ account: { runs, user } });
  await openTab('Runs');
  return phone;
}

function row(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

function pullDown() {
  return meanwhile(screen.getByTestId('run-list').props.refreshControl.props.onRefresh);
}

it('says so when there are no runs', async () => {
  await openRuns([]);

  expect(screen.getByText('No runs yet.')).toBeOnTheScreen();
});

it('shows a run’s title, start, figures, source and sync state', async () => {
  await openRuns([aRun({ source: 'import', sourceName: 'Strava' })]);

  expect(
    row('Morning run, Wed 10 Jun, 07:00, 5.00 km, 30:00, 6:00 /km, Strava, Synced'),
  ).toBeOnTheScreen();
});

it('shows a month’s totals', async () => {
  await openRuns([aRun(), aRun({ startedAt: '2026-06-12T07:00:00.000Z', meters: 7250 })]);

  expect(screen.getByText('2 runs · 12.25 km')).toBeOnTheScreen();
});

it('shows a 07:00 run in Tokyo at 07:00 on the Tokyo date in Los Angeles', async () => {
  const run = aRun({ startedAt: '2026-06-09T22:00:00.000Z', utcOffsetMinutes: 540 });
  const phone = await aPhone({ account: { runs: [run] } });
  phone.standIns.clock.setUtcOffset(-420);

  await showApp(phone);
  await openTab('Runs');

  expect(screen.getByText('Wed 10 Jun, 07:00')).toBeOnTheScreen();
});

it('shows 359.6 s/km as 6:00 /km', async () => {
  await openRuns([aRun({ meters: 5000, activeSeconds: 1798 })]);

  expect(screen.getByText('29:58 · 6:00 /km')).toBeOnTheScreen();
});

it('shows 5:00 /km as 8:03 /mi', async () => {
  await openRuns([aRun({ meters: 5000, activeSeconds: 1500 })], { units: 'mi' });

  expect(screen.getByText('25:00 · 8:03 /mi')).toBeOnTheScreen();
});

it('marks a run as pending until it has synced', async () => {
  const phone = await openRuns([]);
  phone.standIns.network.setOffline(true);

  await meanwhile(() => queueRun(phone));
  expect(row(/Pending$/)).toBeOnTheScreen();

  await meanwhile(() => reconnect(phone));
  expect(row(/Synced$/)).toBeOnTheScreen();
});

describe('a run that the server refuses', () => {
  async function openWithRefusedRun() {
    const phone = await openRuns([]);
    phone.server.switches.refusals = [
      { request: 'PUT /runs', code: 'invalid-request', message: 'That date is too far ahead.' },
    ];
    await meanwhile(() => queueRun(phone));
    return phone;
  }

  it('says what happened and what to do', async () => {
    await openWithRefusedRun();

    expect(screen.getByText(/^The server would not take this run\. Retry later/)).toBeOnTheScreen();
  });

  it('quotes the server’s reason', async () => {
    await openWithRefusedRun();

    expect(screen.getByText(/The server said: “That date is too far ahead\.”$/)).toBeOnTheScreen();
  });

  it('syncs on Retry', async () => {
    const phone = await openWithRefusedRun();
    phone.server.switches.refusals = [];

    await press('Retry');

    expect(row(/Synced$/)).toBeOnTheScreen();
  });
});

it('fetches another phone’s run when pulled down', async () => {
  const phone = await openRuns([]);
  phone.server.accountOf(RUNNER).putRun(anId(), aRecording());

  await pullDown();

  expect(row(/^Morning run/)).toBeOnTheScreen();
});

it('imports a new workout when pulled down', async () => {
  const phone = await openRuns([]);
  await meanwhile(phone.services.healthImport.turnOn);
  phone.standIns.health.addWorkout();

  await pullDown();

  expect(row(/Garmin Connect, Synced$/)).toBeOnTheScreen();
});

it('lets a screen reader step back through the weeks', async () => {
  await openRuns([aRun({ startedAt: '2026-06-24T07:00:00.000Z' })]);
  const chart = screen.getByLabelText('Distance by week');

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: '22 Jun – 28 Jun, 1 run, 5.00 km' });
});

it('gives a week’s distance in miles', async () => {
  const run = aRun({ meters: 10_000, startedAt: '2026-06-30T07:00:00.000Z' });
  await renderApp({ account: { runs: [run], user: { units: 'mi' } } });

  await openTab('Runs');

  expect(screen.getByLabelText('Distance by week')).toHaveAccessibilityValue({
    text: 'This week, 1 run, 6.21 mi',
  });
});

it('opens the run that set a personal best', async () => {
  await openRuns([aRun({ title: 'Park race', bestSeconds: { '5k': 1800 } })]);

  await press('Personal best, 5K, 30:00');

  expect(screen.getByRole('heading', { name: 'Park race' })).toBeOnTheScreen();
});

it('shows bests and weeks without asking the server for anything', async () => {
  const run = aRun({ hasRoute: true, bestSeconds: { '1k': 300 } });
  const phone = await renderApp({ account: { runs: [run] } });
  phone.server.requests.length = 0;

  await openTab('Runs');

  expect(row('Personal best, 1K, 5:00')).toBeOnTheScreen();
  expect(phone.server.requests).toEqual([]);
});

it('mounts no more rows for 3,000 runs than for 300', async () => {
  async function mountedRows(runCount: number) {
    const runs = Array.from({ length: runCount }, (_, daysAgo) =>
      aRun({ startedAt: new Date(Date.UTC(2026, 5, 30 - daysAgo, 7)).toISOString() }),
    );
    await openRuns(runs);
    const count = screen.getAllByTestId('run-row').length;
    screen.unmount();
    return count;
  }

  expect(await mountedRows(3000)).toBeLessThanOrEqual(await mountedRows(300));
});
