import { aRun } from '@kilopaw/rules/testing';
import { screen } from '@testing-library/react-native';

import { anImportingPhone, importWorkouts } from '@/test/support/health';
import { meanwhile, press, renderApp, showApp } from '@/test/support/render-app';

const HEADLINE = '10.00 km from Garmin Connect';
const OFFER = 'Keep importing on this phone?';
const ON_A_NEW_PHONE = { account: { user: { healthImport: true } } };

async function openHomeAfterAnImport() {
  const phone = await anImportingPhone({ runs: [aRun({ meters: 45_000 })] });
  await importWorkouts(phone, {});
  await showApp(phone);
}

it('names the gems and the form that an import brought', async () => {
  await openHomeAfterAnImport();

  expect(screen.getByText(/^\+100 gems · Form 2/)).toBeVisible();
});

it('plays the form change that an import brought', async () => {
  await openHomeAfterAnImport();

  await press(/^10.00 km from/);

  expect(screen.getByRole('heading', { name: 'Biscuit reached form 2!' })).toBeOnTheScreen();
});

it('leaves Home when it is dismissed', async () => {
  await openHomeAfterAnImport();

  await press('Dismiss imported runs');

  expect(screen.queryByText(HEADLINE)).toBeNull();
});

it('lets a run start while the store is not answering', async () => {
  const phone = await anImportingPhone();
  phone.standIns.health.set({ condition: 'silent' });
  await phone.restart();
  await showApp(phone);

  await press('Start run');

  expect(screen.getByRole('button', { name: 'Go' })).toBeVisible();
});

it('imports again on a new phone once access is allowed', async () => {
  const phone = await renderApp(ON_A_NEW_PHONE);
  phone.standIns.health.addWorkout();

  await press('Allow access');

  expect(screen.getByText(HEADLINE)).toBeVisible();
});

it('keeps a way to the settings after a refusal on a new phone', async () => {
  const phone = await renderApp(ON_A_NEW_PHONE);
  phone.standIns.health.set({ willAllow: false });

  await press('Allow access');
  await meanwhile(() => phone.standIns.lifecycle.setForeground(true));

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

it('does not offer access twice to a runner who said not now', async () => {
  const phone = await renderApp(ON_A_NEW_PHONE);
  await press('Not now');

  screen.unmount();
  await phone.restart();
  await showApp(phone);

  expect(screen.queryByText(OFFER)).toBeNull();
});
