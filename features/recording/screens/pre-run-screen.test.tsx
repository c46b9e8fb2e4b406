import { screen } from '@testing-library/react-native';

import type { LocationConditions } from '@/dev/stand-ins/location';
import { meanwhile, press, renderApp } from '@/test/support/render-app';

async function openPreRun(conditions: Partial<LocationConditions> = {}) {
  const phone = await renderApp();
  phone.standIns.location.set(conditions);
  await press('Start run');
  return phone;
}

it('asks for location, and starts the run at Go', async () => {
  await openPreRun({ access: 'undetermined' });
  await screen.findByText('GPS ready');

  await press('Go');

  expect(screen.getByText('Outdoor run')).toBeOnTheScreen();
});

it('says that GPS is ready only once a good fix arrives', async () => {
  const phone = await openPreRun({ signal: 'weak' });
  await screen.findByText('Finding GPS…');

  phone.standIns.location.set({ signal: 'good' });
  await meanwhile(() => phone.advance(1));

  expect(screen.getByText('GPS ready')).toBeOnTheScreen();
});

it.each([
  ['denied', 'Outdoor runs need your location'],
  ['approximate', 'Outdoor runs need your precise location'],
  ['switched-off', 'Location is switched off'],
] as const)('explains %s location, and keeps Go disabled', async (access, explanation) => {
  await openPreRun({ access });

  expect(await screen.findByText(explanation)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Go' })).toBeDisabled();
});

it('offers an indoor run when location is denied', async () => {
  await openPreRun({ access: 'denied' });
  await screen.findByText('Run indoors');

  await press('Run indoors');

  expect(await screen.findByText('Each step counts as 0.78 m.')).toBeOnTheScreen();
});

it('links to Settings', async () => {
  const phone = await openPreRun({ access: 'denied' });
  await screen.findByText('Open Settings');

  await press('Open Settings');

  expect(phone.standIns.system.state.settingsOpenedCount).toBe(1);
});

it('notices a permission given in Settings', async () => {
  const phone = await openPreRun({ access: 'denied' });
  await screen.findByText('Open Settings');

  phone.standIns.location.set({ access: 'granted' });

  expect(await screen.findByText('GPS ready', {}, { timeout: 10_000 })).toBeOnTheScreen();
});

it('explains the motion permission in its own words', async () => {
  const phone = await openPreRun();
  phone.standIns.steps.set({ access: 'denied' });

  await press('Indoor', 'radio');

  expect(await screen.findByText('Indoor runs need your steps')).toBeOnTheScreen();
});

it('says so when the sensor does not start', async () => {
  const phone = await openPreRun();
  await screen.findByText('GPS ready');
  jest.spyOn(phone.standIns.location, 'start').mockRejectedValue(new Error('Not allowed'));

  await press('Go');

  expect(await screen.findByText('The run did not start')).toBeOnTheScreen();
});
