import { aRun } from '@kilopaw/rules/testing';
import { screen } from '@testing-library/react-native';

import { press, renderApp } from '@/test/support/render-app';

async function dropConnectionWhile500RunsRestore() {
  const runs = Array.from({ length: 500 }, (_, day) =>
    aRun({ startedAt: new Date(Date.UTC(2025, 0, day, 7)).toISOString() }),
  );
  const phone = await renderApp({ signedIn: false, account: { runs } });
  phone.server.switches.loseRepliesTo = 'GET /me';
  await press('Sign in');
  return phone;
}

describe('a restore whose connection drops', () => {
  it('shows an error, never Adopt', async () => {
    await dropConnectionWhile500RunsRestore();

    expect(screen.getByText('Couldn’t fetch your account')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Adopt' })).toBeNull();
  });

  it('says so when signing out fails too', async () => {
    const { standIns } = await dropConnectionWhile500RunsRestore();
    jest.spyOn(standIns.tokenStore, 'clear').mockRejectedValue(new Error('Locked'));

    await press('Sign out');

    expect(screen.getByText(/could not sign you out/)).toBeOnTheScreen();
  });

  it('brings everything back on Retry', async () => {
    const { server } = await dropConnectionWhile500RunsRestore();
    server.switches.loseRepliesTo = null;

    await press('Retry');

    expect(screen.getByLabelText('25,000 gems')).toBeOnTheScreen();
  });
});
