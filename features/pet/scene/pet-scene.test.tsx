import { screen } from '@testing-library/react-native';

import { meanwhile, press, renderApp } from '@/test/support/render-app';

const HOUR_MS = 3_600_000;

it('describes the pet and its surroundings to a screen reader', async () => {
  await renderApp({ now: '2026-07-01T12:00:00.000Z' });

  const name = 'Biscuit, a cub with Cocoa fur. Standing by a lake in daylight.';
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

it("takes its light from the phone's own hour when the app comes back", async () => {
  const { standIns } = await renderApp({ now: '2026-07-01T12:00:00.000Z' });
  await meanwhile(() => standIns.lifecycle.setForeground(false));

  standIns.clock.setUtcOffset(120);
  standIns.clock.advance(5 * HOUR_MS);
  await meanwhile(() => standIns.lifecycle.setForeground(true));

  expect(screen.getByRole('img', { name: /at dusk/ })).toBeOnTheScreen();
});

it('answers a tap with a haptic', async () => {
  const phone = await renderApp();

  await press(/^Biscuit, a cub/, 'img');

  expect(phone.standIns.haptics.played).toEqual(['select']);
});

it('earns nothing for a tap, on the phone or from the server', async () => {
  const phone = await renderApp();
  const requestCount = phone.server.requests.length;

  await press(/^Biscuit, a cub/, 'img');

  expect(phone.view().activePet.meters).toBe(0);
  expect(phone.server.requests).toHaveLength(requestCount);
});
