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

  expect(phone.live()).toMatchObject({ meters: 3000, heartRate: undefined, watch: 'out-of-reach' });
});

it('keeps its own time while a watch is only a little ahead', async () => {
  const phone = await aRecordingPhone();
  await phone.go();
  await phone.advance(890);

  phone.services.recorder.showWatchFigures(FIGURES);

  expect(phone.live()).toMatchObject({ meters: 3000, activeSeconds: 890 });
});
