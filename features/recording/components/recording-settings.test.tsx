import { fireEvent, screen } from '@testing-library/react-native';

import { openTab, press, renderApp } from '@/test/support/render-app';

async function openSettings() {
  const phone = await renderApp();
  await openTab('Profile');
  return phone;
}

async function typeStride(text: string) {
  await press(/^Stride/);
  fireEvent.changeText(screen.getByLabelText('Length of one step'), text);
  await press('Save');
}

it('saves a stride typed with a comma', async () => {
  const phone = await openSettings();

  await typeStride('0,85');

  expect(phone.onServer().user.strideMeters).toBe(0.85);
});

it('answers a stride in centimetres with the range', async () => {
  await openSettings();

  await typeStride('85');

  expect(screen.getByText('Enter a stride from 0.30 to 2.00 m.')).toBeOnTheScreen();
});

it.each([/^Spoken cues/, /^Auto-pause/])('has %s off until it is turned on', async (name) => {
  await openSettings();
  expect(screen.getByRole('switch', { name })).not.toBeChecked();

  await press(name, 'switch');

  expect(screen.getByRole('switch', { name })).toBeChecked();
});
