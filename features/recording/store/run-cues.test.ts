import { aRun, type AccountChanges } from '@kilopaw/rules/testing';

import { aRecordingPhone, MINUTES } from '@/test/support/recording';

async function runningWithCues(account?: AccountChanges) {
  const phone = await aRecordingPhone({ account });
  await phone.services.recorder.preferences.update({ spokenCues: true });
  await phone.go();
  phone.standIns.lifecycle.setForeground(false);
  return phone;
}

it('marks each split with a haptic', async () => {
  const phone = await aRecordingPhone();
  await phone.go();

  await phone.advance(11 * MINUTES);

  expect(phone.standIns.haptics.played).toEqual(['success', 'success']);
});

it('says nothing until cues are turned on', async () => {
  const phone = await aRecordingPhone();
  await phone.go();

  await phone.advance(11 * MINUTES);

  expect(phone.spoken()).toEqual([]);
});

it('speaks each kilometre with its own time', async () => {
  const phone = await runningWithCues();

  await phone.advance(300);
  phone.standIns.location.set({ secondsPerKm: 250 });
  await phone.advance(260);

  expect(phone.spoken()).toEqual([
    '1 kilometre. 5 minutes per kilometre.',
    '2 kilometres. 4 minutes 10 seconds per kilometre.',
  ]);
});

it('speaks miles to a runner who chose them', async () => {
  const phone = await runningWithCues({ user: { units: 'mi' } });

  await phone.advance(9 * MINUTES);

  expect(phone.spoken()).toEqual(['1 mile. 8 minutes 3 seconds per mile.']);
});

it('speaks a pause and a resume', async () => {
  const phone = await runningWithCues();

  await phone.pause();
  await phone.advance(10);
  await phone.resume();

  expect(phone.spoken()).toEqual(['Run paused.', 'Run resumed.']);
});

it('speaks once when the pet reaches a new form', async () => {
  const phone = await runningWithCues({ runs: [aRun({ meters: 49_500 })] });

  await phone.advance(4 * MINUTES);

  expect(phone.spoken()).toEqual(['Biscuit has grown into a Youngster!']);
});

it('does not repeat a split after a kill', async () => {
  const phone = await runningWithCues();
  await phone.advance(6 * MINUTES);

  await phone.restart();
  await phone.advance(1 * MINUTES);

  expect(phone.spoken()).toHaveLength(1);
});
