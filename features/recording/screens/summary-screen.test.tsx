import {
  anId,
  anOwnedItem,
  aPet,
  aRun,
  moving,
  type AccountChanges,
  type Leg,
} from '@kilopaw/rules/testing';
import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { queueRun } from '@/test/support/queued-runs';
import { aRecordingPhone, MINUTES } from '@/test/support/recording';
import { meanwhile, press, showApp } from '@/test/support/render-app';

async function summaryOf(legs: Leg[], account?: AccountChanges) {
  const phone = await aRecordingPhone({ account });
  await phone.goAlong(legs, { batchSize: 60 });
  await phone.stop();
  await showApp(phone);
  return phone;
}

it('shows the gems and badges that the run earned', async () => {
  await summaryOf([moving(5200)]);

  expect(screen.getByText('+52 gems')).toBeOnTheScreen();
  expect(screen.getByText('5K')).toBeOnTheScreen();
});

it('announces a new form', async () => {
  await summaryOf([moving(1000)], { runs: [aRun({ meters: 49_500 })] });

  expect(screen.getByText('Biscuit reached form 2!')).toBeOnTheScreen();
});

it('announces nothing when a pet passes 50 km for a second time', async () => {
  await summaryOf([moving(1000)], { runs: [aRun({ meters: 49_500 })], pets: [aPet({ form: 2 })] });

  expect(screen.queryByText(/reached form/)).toBeNull();
});

it('says how many gems made up a shortfall', async () => {
  await summaryOf([moving(1000)], { ownedItems: [anOwnedItem({ pricePaid: 4 })] });

  expect(screen.getByText(/^4 gems made up for/)).toBeOnTheScreen();
});

it('says why a run does not count', async () => {
  await summaryOf([moving(150)]);

  expect(screen.getByText(/A run counts once it reaches 200 m/)).toBeOnTheScreen();
});

it('says that a ride was left out', async () => {
  await summaryOf([moving(1000), moving(7500, 25)]);

  expect(screen.getByText(/ride was left out/)).toBeOnTheScreen();
});

it('uploads the run and returns Home at Done', async () => {
  const phone = await summaryOf([moving(1000)]);

  await press('Done');

  expect(screen.getByRole('button', { name: 'Start run' })).toBeOnTheScreen();
  expect(phone.onServer().runs).toHaveLength(1);
});

if (Platform.OS === 'android') {
  it('takes Back as Done', async () => {
    await summaryOf([moving(1000)]);

    await meanwhile(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByRole('button', { name: 'Start run' })).toBeOnTheScreen();
  });
}

it('discards nothing until it is confirmed', async () => {
  const phone = await summaryOf([moving(1000)]);

  await press('Discard');
  await press('Keep it');

  expect(phone.view()?.runs).toHaveLength(1);
});

it('changes no form when the run is discarded', async () => {
  const phone = await summaryOf([moving(1000)], { runs: [aRun({ meters: 49_500 })] });

  await press('Discard');
  await press('Discard run');

  expect(phone.onServer().pets).toMatchObject([{ form: 1, meters: 49_500 }]);
});

it('sets the stride from the treadmill, and leaves the run as it was', async () => {
  const phone = await aRecordingPhone();
  phone.standIns.steps.set({ stepsPerMinute: 200 });
  await phone.go('indoor');
  await phone.advance(30 * MINUTES, 60);
  await phone.stop();
  await showApp(phone);

  await press(/Match the treadmill/);
  fireEvent.changeText(screen.getByLabelText('Distance on the treadmill'), '5,1');
  await press('Save');
  await press('Done');

  expect(phone.onServer()).toMatchObject({
    user: { strideMeters: 0.85 },
    runs: [{ meters: 4680 }],
  });
});

it('waits for a watch that recorded the run alone', async () => {
  const phone = await aRecordingPhone();
  phone.standIns.location.set({ access: 'denied' });
  const startedAt = phone.standIns.clock.now();
  await phone.services.recorder.follow({ runId: anId(), mode: 'outdoor', startedAt });
  await phone.stop();

  await showApp(phone);

  expect(screen.getByText('Your watch’s recording is on its way')).toBeOnTheScreen();
});

it('says before a discard that another app’s recording will count', async () => {
  const phone = await summaryOf([moving(1000)]);
  const { startedAt } = phone.view().runs[0];
  const copy = {
    source: 'import',
    sourceName: 'Strava',
    externalId: 'copy',
    startedAt,
    meters: 1000,
  };
  await meanwhile(() => queueRun(phone, 1, copy));

  await press('Discard');

  expect(screen.getByText(/The Strava recording counts in its place/)).toBeOnTheScreen();
});
