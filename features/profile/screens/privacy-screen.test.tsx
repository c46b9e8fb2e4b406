import { screen } from '@testing-library/react-native';

import { meanwhile, press, renderApp } from '@/test/support/render-app';

async function followHealthConnectLinkSignedOut() {
  const { standIns } = await renderApp({ signedIn: false });
  await meanwhile(() => standIns.system.openLink('kilopaw://privacy'));
}

it('explains the use of health data to someone with no account', async () => {
  await followHealthConnectLinkSignedOut();

  expect(screen.getByText(/reads workouts and distance/)).toBeVisible();
});

it('goes back to Welcome', async () => {
  await followHealthConnectLinkSignedOut();

  await press('Back');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
