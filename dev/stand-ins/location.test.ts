import { distanceFigure } from '@kilopaw/rules';
import { fixesAlong, moving, ROUTE_STARTED_AT } from '@kilopaw/rules/testing';

import { aPhone } from '@/test/support/phone';

async function metersAfterAnHour(conditions: object) {
  const phone = await aPhone();
  phone.standIns.location.set(conditions);
  await phone.services.recorder.start('outdoor');
  await phone.settle();
  await phone.advance(3600, 30);
  return phone.services.recorder.store.getState().live.meters;
}

it.each([210, 300, 420])('runs 5.20 km at %i s/km, and then stands still', async (secondsPerKm) => {
  expect(distanceFigure(await metersAfterAnHour({ secondsPerKm }), 'km')).toBe('5.20');
});

it('plays an old recording from Go', async () => {
  const recording = { startedAt: ROUTE_STARTED_AT, pauses: [], fixes: fixesAlong([moving(2000)]) };

  expect(await metersAfterAnHour({ recording })).toBe(2000);
});
