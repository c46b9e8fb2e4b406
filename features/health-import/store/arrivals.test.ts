import { anId, aRecording, aRun, USER_ID } from '@kilopaw/rules/testing';

import { anImportingPhone, importStateOf, importWorkouts } from '@/test/support/health';
import type { Phone } from '@/test/support/phone';

import { arrivalHeadline, describeGains } from './arrival-words';
import { newsOf } from './arrivals';

const YESTERDAY = Date.parse('2026-06-30T08:00:00Z');
const THIS_MORNING = { startedAt: '2026-07-01T07:00:00.000Z', meters: 10_000 };

function newsOn(phone: Phone) {
  const { arrivals } = importStateOf(phone).log;
  const news = arrivals && newsOf(arrivals, phone.view());
  return news ? `${arrivalHeadline(news.runs, 'km')}: ${describeGains(news.gains)}` : null;
}

it('tells the distance, gems and badges that an import brought', async () => {
  const phone = await anImportingPhone();

  await importWorkouts(phone, {});

  expect(newsOn(phone)).toBe(
    '10.00 km from Garmin Connect: +100 gems. New badges: First run, 5K, 10K.',
  );
});

it('tells of a new form, also after the server has stored it', async () => {
  const phone = await anImportingPhone({ runs: [aRun({ meters: 45_000 })] });

  await importWorkouts(phone, {});

  expect(newsOn(phone)).toContain('Biscuit reached form 2!');
});

it('tells of a new belt', async () => {
  const phone = await anImportingPhone({ runs: [aRun({ meters: 20_000 })] });

  await importWorkouts(phone, {});

  expect(newsOn(phone)).toContain('You reached the yellow belt!');
});

it('adds up the imports of several checks, across a restart', async () => {
  const phone = await anImportingPhone();
  await importWorkouts(phone, { endedAt: YESTERDAY, sourceName: 'Strava' });
  await phone.restart();

  await importWorkouts(phone, { meters: 5000 });

  expect(newsOn(phone)).toContain('15.00 km in 2 runs from 2 apps: +150 gems.');
});

it('tells of a run once when a second app’s copy follows it', async () => {
  const phone = await anImportingPhone();
  await importWorkouts(phone, {});

  await importWorkouts(phone, { sourceName: 'Strava' });

  expect(newsOn(phone)).toContain('10.00 km from Garmin Connect: +100 gems.');
});

it('says nothing of a run that the phone had already recorded', async () => {
  const phone = await anImportingPhone({ runs: [aRun(THIS_MORNING)] });

  await importWorkouts(phone, {});

  expect(newsOn(phone)).toBeNull();
});

it('takes the news back when the phone’s own recording replaces the import', async () => {
  const phone = await anImportingPhone();
  await importWorkouts(phone, {});

  await phone.services.sync.saveRecording({
    userId: USER_ID,
    runId: anId(),
    recording: aRecording(THIS_MORNING),
  });

  expect(newsOn(phone)).toBeNull();
});

it('stays dismissed after a restart', async () => {
  const phone = await anImportingPhone();
  await importWorkouts(phone, {});

  await phone.services.healthImport.dismissArrivals();
  await phone.restart();

  expect(newsOn(phone)).toBeNull();
});
