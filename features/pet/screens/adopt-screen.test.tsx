import { COATS, TIER_NAMES } from '@kilopaw/rules';
import { aPet } from '@kilopaw/rules/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { meanwhile, openTab, press, renderApp } from '@/test/support/render-app';

const UNTIL_REVEALED = { timeout: 30_000 };

function openFirstAdoption() {
  return renderApp({ account: { pets: [] } });
}

async function openLaterAdoption() {
  const phone = await renderApp({ account: { pets: [aPet({ form: 3 })] } });
  await openTab('Profile');
  await press(/Adopt another/);
  return phone;
}

async function adopt(name: string) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await press('Adopt');
}

function reveal() {
  return screen.findByRole('heading', { name: /^Meet / }, UNTIL_REVEALED);
}

describe('Adopt', () => {
  it('states the odds of each tier', async () => {
    await openFirstAdoption();

    const odds = screen.getAllByText(/%$/).map((text) => text.props.children);

    expect(odds).toEqual(['60%', '30%', '10%']);
  });

  it('reveals the coat and tier that the server rolled', async () => {
    const phone = await openFirstAdoption();

    await adopt('Biscuit');
    await reveal();

    const [{ coat, tier }] = phone.onServer().pets;
    expect(screen.getByText(`${COATS[coat].name} · ${TIER_NAMES[tier]}`)).toBeOnTheScreen();
  });

  it('goes Home after the reveal', async () => {
    await openFirstAdoption();
    await adopt('Biscuit');
    await reveal();

    await press('Continue');

    expect(screen.getByRole('button', { name: 'Start run' })).toBeOnTheScreen();
  });

  it('takes a name in any script, without the spaces around it', async () => {
    const phone = await openFirstAdoption();

    await adopt('  こむぎ 🐾 ');

    expect(phone.onServer().pets[0].name).toBe('こむぎ 🐾');
  });

  it.each([
    ['   ', 'Give your pet a name.'],
    ['a'.repeat(21), /20 characters/],
  ])('says what is wrong with the name "%s"', async (name, message) => {
    await openFirstAdoption();

    await adopt(name);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('says that adopting needs a connection', async () => {
    const { server } = await openFirstAdoption();
    server.switches.offline = true;

    await adopt('Biscuit');

    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  });

  it('shows why the server refused', async () => {
    const { server } = await openFirstAdoption();
    server.switches.refusals = [
      { request: 'POST /pets', code: 'invalid-request', message: 'Not today.' },
    ];

    await adopt('Biscuit');

    expect(screen.getByText('Not today.')).toBeOnTheScreen();
  });

  it('reveals the same pet on a retry after the connection dropped', async () => {
    const { server } = await openFirstAdoption();
    server.switches.loseRepliesTo = 'GET /me';
    await adopt('Biscuit');
    server.switches.loseRepliesTo = null;

    await adopt('Second try');

    expect(await reveal()).toHaveTextContent('Meet Biscuit');
  });

  it('reveals a pet whose adoption got no reply', async () => {
    const { server } = await openFirstAdoption();
    server.switches.loseRepliesTo = 'POST /pets';

    await adopt('Biscuit');

    expect(await reveal()).toHaveTextContent('Meet Biscuit');
  });

  it('takes the units of the phone’s region at the first adoption', async () => {
    const phone = await openFirstAdoption();
    phone.standIns.system.state.regionUnits = 'mi';

    await adopt('Biscuit');
    await meanwhile(phone.services.sync.refresh);

    expect(phone.onServer().user.units).toBe('mi');
  });

  it('leaves the units alone at a later adoption', async () => {
    const phone = await openLaterAdoption();
    phone.standIns.system.state.regionUnits = 'mi';

    await adopt('Pepper');
    await reveal();

    expect(phone.view().user.units).toBe('km');
  });

  it('lets a runner with no pet sign out', async () => {
    await openFirstAdoption();

    await press('Sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('goes back to Profile from a later adoption', async () => {
    await openLaterAdoption();

    await press('Back');

    expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
  });
});
