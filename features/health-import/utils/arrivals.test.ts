import { anId, aRecording, aRun, USER_ID } from '@kilopaw/rules/testing';

import { anImportingPhone, importStateOf, importWorkouts } from '@/test/support/health';
import type { Phone } from '@/test/support/phone';

import { arrivalHeadline, milestonesIn } from './arrival-words';
import { newsOf } from './arrivals';

const YESTERDAY = Date.parse('2026-06-30T08:00:00Z');
const THIS_MORNING = { startedAt: '2026-07-01T07:00:00.000Z', meters: 10_000 };

function newsOn(phone: Phone) {
  const { arrivals } = importStateOf(phone).log;
  const news = arrivals && newsOf(arrivals, phone.view());
  if (!news) return null;
  const { runs, gains } = news;
  return {
    headline: arrivalHeadline(runs, 'km'),
    gems: gains.gems,
    milestones: milestonesIn(gains),
  };
}

it('tells the distance, gems and badges that an import brought', async () => {
  const phone = await anImportingPhone();

  await importWorkouts(phone, {});

  expect(newsOn(phone)).toEqual({
    headline: '10.00 km from Garmin Connect',
    gems: 100,
    milestones: ['3 new badges'],
  });
});

it('tells of a new form, also after the server has stored it', async () => {
  const phone = await anImportingPhone({ runs: [aRun({ meters: 45_000 })] });

  await importWorkouts(phone, {});

  expect(newsOn(phone).milestones).toContain('Form 2');
});

it('tells of a new belt', async () => {
  const phone = await anImportingPhone({ runs: [aRun({ meters: 20_000 })] });

  await importWorkouts(phone, {});

  expect(newsOn(phone).milestones).toContain('Yellow belt');
});

it('adds up the imports of several checks, across a restart', async () => {
  const phone = await anImportingPhone();
  await importWorkouts(phone, { endedAt: YESTERDAY, sourceName: 'Strava' });
  await phone.restart();

  await importWorkouts(phone, { meters: 5000 });

  expect(newsOn(phone)).toMatchObject({ headline: '15.00 km in 2 runs from 2 apps', gems: 150 });
});

it('tells of a run once when a second app’s copy follows it', async () => {
  const phone = await anImportingPhone();
  await importWorkouts(phone, {});

  await importWorkouts(phone, { sourceName: 'Strava' });

  expect(newsOn(phone)).toMatchObject({ headline: '10.00 km from Garmin Connect', gems: 100 });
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
