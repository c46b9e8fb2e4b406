import { screen } from '@testing-library/react-native';

import { meanwhile, press, renderApp } from '@/test/support/render-app';

describe('Welcome', () => {
  it('leads to Home for a runner with a pet', async () => {
    await renderApp({ signedIn: false });

    await press('Sign in');

    expect(screen.getByRole('heading', { name: 'Biscuit' })).toBeOnTheScreen();
  });

  it('leads to Adopt for a runner with no pet', async () => {
    await renderApp({ signedIn: false, account: { pets: [] } });

    await press('Sign in');

    expect(screen.getByRole('button', { name: 'Adopt' })).toBeOnTheScreen();
  });

  it('says why a sign-in failed', async () => {
    const { server } = await renderApp({ signedIn: false });
    server.switches.offline = true;

    await press('Sign in');

    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  });

  it('signs in on Retry after a failure', async () => {
    const { server } = await renderApp({ signedIn: false });
    server.switches.offline = true;
    await press('Sign in');
    server.switches.offline = false;

    await press('Retry');

    expect(screen.getByRole('button', { name: 'Start run' })).toBeOnTheScreen();
  });

  it('shows no error when the runner closes the sign-in page', async () => {
    const { standIns } = await renderApp({ signedIn: false });
    standIns.signIn.prompt = async () => null;

    await press('Sign in');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('comes back with an explanation when the sign-in expires', async () => {
    const { server, services } = await renderApp();
    server.expireSessions();

    await meanwhile(services.sync.refresh);

    expect(screen.getByText('Your sign-in has expired')).toBeOnTheScreen();
  });
});
