import { aRun } from '@kilopaw/rules/testing';
import { screen } from '@testing-library/react-native';

import type { PhoneOptions } from '@/test/support/phone';
import { meanwhile, openTab, press, renderApp } from '@/test/support/render-app';

async function openBadges(account: PhoneOptions['account'] = {}) {
  const phone = await renderApp({ account });
  await openTab('Badges');
  return phone;
}

it('shows all 30 badges locked before the first run', async () => {
  await openBadges();

  expect(screen.getAllByLabelText(/, locked\./)).toHaveLength(30);
  expect(screen.getByText('Your first run earns the first one.')).toBeOnTheScreen();
});

it('shows what a locked badge requires, and no progress towards a streak', async () => {
  const days = ['2026-06-29T07:00:00.000Z', '2026-06-30T07:00:00.000Z'];
  await openBadges({ runs: days.map((startedAt) => aRun({ startedAt })) });

  expect(screen.getByLabelText(/^Three days, locked/)).toHaveTextContent(
    /^Three days\s*Run on three days in a row$/,
  );
});

it('counts the earned badges', async () => {
  await openBadges({ runs: [aRun({ meters: 5000 })] });

  expect(screen.getByText('2 of 30 earned')).toBeOnTheScreen();
});

it('dates a badge by the day where its run started', async () => {
  const tokyoMorning = aRun({ startedAt: '2026-06-09T22:00:00.000Z', utcOffsetMinutes: 540 });
  await openBadges({ runs: [tokyoMorning] });

  expect(screen.getByRole('button', { name: /^5K, earned/ })).toHaveTextContent(/10 Jun 2026/);
});

it('opens the run that earned a badge', async () => {
  const later = aRun({
    meters: 10_000,
    title: 'Harbour loop',
    startedAt: '2026-06-12T07:00:00.000Z',
  });
  await openBadges({ runs: [aRun({ meters: 5000 }), later] });

  await press(/^10K, earned/);

  expect(screen.getByRole('heading', { name: 'Harbour loop' })).toBeOnTheScreen();
});

it('locks a badge again when its run is deleted', async () => {
  const run = aRun();
  const phone = await openBadges({ runs: [run] });

  await meanwhile(() => phone.services.sync.deleteRun(run.id));

  expect(screen.getByLabelText(/^First run, locked/)).toBeOnTheScreen();
});

it('gives every requirement in miles to a runner who chose them', async () => {
  await openBadges({ user: { units: 'mi' } });

  expect(screen.getByText('Run 13.1 mi in one go')).toBeOnTheScreen();
  expect(screen.queryByText(/\bkm\b/)).toBeNull();
});
