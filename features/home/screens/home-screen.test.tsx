import { aRun } from '@kilopaw/rules/testing';
import { screen } from '@testing-library/react-native';

import { aPhone } from '@/test/support/phone';
import { queueRun } from '@/test/support/queued-runs';
import { meanwhile, press, renderApp, showApp } from '@/test/support/render-app';

describe('Home', () => {
  it('invites a first run', async () => {
    await renderApp();

    expect(screen.getByText('Your first run starts the bar.')).toBeOnTheScreen();
  });

  it('shows the distance to the next form', async () => {
    await renderApp({ account: { runs: [aRun({ meters: 12_500 })] } });

    expect(screen.getByText(/37\.50 km/)).toBeOnTheScreen();
  });

  it('says that a fully grown pet leaves room for another', async () => {
    await renderApp({ account: { runs: [aRun({ meters: 200_000 })] } });

    expect(screen.getByText(/adopt again in Profile/)).toBeOnTheScreen();
  });

  it('opens with no network', async () => {
    const phone = await aPhone({ account: { runs: [aRun()] } });
    phone.standIns.network.setOffline(true);
    await phone.restart();

    await showApp(phone);

    expect(screen.getByLabelText('50 gems')).toBeOnTheScreen();
  });

  it('gives way to the privacy page when Health Connect links to it', async () => {
    const { standIns } = await renderApp();

    await meanwhile(() => standIns.system.openLink('kilopaw://privacy'));

    expect(screen.getByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
  });
});

describe('the connection banner', () => {
  async function runWithNoServer() {
    const phone = await renderApp();
    phone.server.switches.offline = true;
    await meanwhile(() => queueRun(phone));
    return phone;
  }

  it('says how many runs are waiting', async () => {
    await runWithNoServer();

    expect(screen.getByText('Offline. 1 run will sync later.')).toBeOnTheScreen();
  });

  it('goes when Retry reaches the server', async () => {
    const phone = await runWithNoServer();
    phone.server.switches.offline = false;

    await press('Retry');

    expect(screen.queryByText(/Offline/)).toBeNull();
  });
});
