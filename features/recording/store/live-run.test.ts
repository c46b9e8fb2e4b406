import { anId } from '@kilopaw/rules/testing';

import { aRecordingPhone } from '@/test/support/recording';

const FIGURES = { meters: 3000, activeSeconds: 900, secondsPerKm: 290, heartRate: 152 };

async function followingAWatch() {
  const phone = await aRecordingPhone();
  const startedAt = phone.standIns.clock.now() - 1_000_000;
  phone.standIns.lifecycle.setForeground(false);
  await phone.services.recorder.follow({ runId: anId(), mode: 'outdoor', startedAt });
  phone.services.recorder.showWatchFigures(FIGURES);
  return phone;
}

it('shows a watch’s figures when the phone was locked at the start', async () => {
  const phone = await followingAWatch();

  expect(phone.live()).toMatchObject({ ...FIGURES, sensor: 'off', watch: 'connected' });
});

it('keeps the distance and drops the heart rate of a watch that has gone quiet', async () => {
  const phone = await followingAWatch();

  await phone.advance(20);
  phone.services.recorder.tick();

  expect(phone.live()).toMatchObject({ meters: 3000, heartRate: undefined });
});

it.each([
  [150, 'connected'],
  [200, 'out-of-reach'],
])('takes a watch that has been quiet for %i s as %s', async (seconds, watch) => {
  const phone = await followingAWatch();

  await phone.advance(seconds);
  phone.services.recorder.tick();

  expect(phone.live().watch).toBe(watch);
});

it('times its own recording from when it joined a watch’s run', async () => {
  const phone = await aRecordingPhone();
  const startedAt = phone.standIns.clock.now() - 1_000_000;
  await phone.services.recorder.follow({ runId: anId(), mode: 'outdoor', startedAt });

  await phone.advance(300);

  expect(await phone.finish()).toMatchObject({ meters: 1000, activeSeconds: 300 });
});

it('keeps its own time while a watch is only a little ahead', async () => {
  const phone = await aRecordingPhone();
  await phone.go();
  await phone.advance(890);

  phone.services.recorder.showWatchFigures(FIGURES);

  expect(phone.live()).toMatchObject({ meters: 3000, activeSeconds: 890 });
});
