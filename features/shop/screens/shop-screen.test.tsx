import { aPet, aRecording, aRun, anId, anOwnedItem, PET_ID, USER_ID } from '@kilopaw/rules/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { RUNNER, type Phone, type PhoneOptions } from '@/test/support/phone';
import { meanwhile, openTab, press, renderApp } from '@/test/support/render-app';

const MOCHI = aPet({ id: anId(), name: 'Mochi', adoptedAt: '2026-02-01T12:00:00.000Z' });
const TWO_PETS = [aPet({ form: 3 }), MOCHI];
const DAISY_ON = anOwnedItem({ itemCode: 'flower-daisy', equipped: true });
const POPPY_OFF = anOwnedItem({ itemCode: 'flower-poppy', equipped: false });

async function openShop(gemsEarned: number, account: PhoneOptions['account'] = {}) {
  const phone = await renderApp({
    account: { runs: [aRun({ meters: gemsEarned * 100 })], ...account },
  });
  await openTab('Shop');
  return phone;
}

async function goOffline(phone: Phone) {
  phone.standIns.network.setOffline(true);
  await meanwhile(() => phone.services.sync.refresh());
}

function chooseInSheet(name: string) {
  fireEvent.press(screen.getAllByRole('radio', { name }).at(-1));
}

const button = (name: string) => screen.getByRole('button', { name });
const toggle = (name: RegExp) => screen.getByRole('switch', { name });
const picture = (name: RegExp | string) => screen.queryByRole('img', { name });

describe('browsing', () => {
  it.each([300, 500, 800])('offers three items at %i gems', async (price) => {
    await openShop(10);

    expect(screen.getAllByText(String(price))).toHaveLength(3);
  });

  it("tries an item on the runner's own pet, even if it is out of reach", async () => {
    await openShop(10);

    await press(/^Try on Snowfall/);

    expect(picture(/^Biscuit.*Snow is falling/)).toBeOnTheScreen();
  });

  it('takes a tried item off at a second tap', async () => {
    await openShop(300, { ownedItems: [DAISY_ON] });

    await press(/^Try on Poppy/);
    await press(/^Try on Poppy/);

    expect(picture(/wearing a daisy/)).toBeOnTheScreen();
  });

  it('disables Buy on a low balance and says how much running is left', async () => {
    await openShop(450);

    expect(button('Buy Canvas satchel')).toBeDisabled();
    expect(screen.getByLabelText(/^Try on Canvas satchel/)).toHaveTextContent(/Run 5.00 km more/);
  });

  it('gives the running left in miles to a runner who chose them', async () => {
    await openShop(450, { user: { units: 'mi' } });

    expect(screen.getByLabelText(/^Try on Canvas satchel/)).toHaveTextContent(/Run 3.11 mi more/);
    expect(screen.queryByText(/\bkm\b/)).toBeNull();
  });

  it('says how many gems were spent from a deleted run', async () => {
    await openShop(100, { ownedItems: [DAISY_ON] });

    expect(screen.getByText(/first make up 200 gems/)).toBeOnTheScreen();
  });

  it('adds gems spent from a deleted run to the running left', async () => {
    await openShop(100, { ownedItems: [DAISY_ON] });

    expect(screen.getByLabelText(/^Try on Poppy/)).toHaveTextContent(/Run 50.00 km more/);
  });

  it('does not let gems be spent before their run has synced', async () => {
    const { services } = await openShop(280);
    const runId = anId();
    const recording = aRecording({ meters: 5000, startedAt: '2026-06-20T07:00:00.000Z' });

    services.sync.hold(runId);
    await meanwhile(() => services.sync.saveRecording({ userId: USER_ID, runId, recording }));

    expect(button('Buy Daisy')).toBeDisabled();
    expect(screen.getByLabelText(/^Try on Daisy/)).toHaveTextContent(/Ready once your runs sync/);
  });
});

describe('buying', () => {
  it('asks which pet before it spends anything', async () => {
    const phone = await openShop(300);

    await press('Buy Daisy');

    expect(screen.getByText('Which pet is it for?')).toBeOnTheScreen();
    expect(phone.onServer().user.gems).toBe(300);
  });

  it('deducts the price and puts the item on the pet', async () => {
    await openShop(320);

    await press('Buy Daisy');
    await press('Buy for 300 gems');

    expect(picture('20 gems')).toBeOnTheScreen();
    expect(picture(/^Biscuit.*wearing a daisy/)).toBeOnTheScreen();
  });

  it('buys for the pet that was chosen, not the active one', async () => {
    const phone = await openShop(300, { pets: TWO_PETS });

    await press('Buy Daisy');
    chooseInSheet('Biscuit');
    await press('Buy for 300 gems');

    expect(phone.onServer().ownedItems).toMatchObject([{ petId: PET_ID }]);
  });

  it('does not sell a pet an item that it already has', async () => {
    await openShop(600, { pets: TWO_PETS, ownedItems: [DAISY_ON] });

    await press('Buy Daisy');
    chooseInSheet('Biscuit');

    expect(screen.getByText('Biscuit already has this.')).toBeOnTheScreen();
    expect(button('Buy for 300 gems')).toBeDisabled();
  });

  describe('with gems that another phone has spent', () => {
    async function tryToBuy() {
      const phone = await openShop(350);
      phone.server.accountOf(RUNNER).buyItem('flower-poppy', PET_ID);
      await press('Buy Daisy');
      await press('Buy for 300 gems');
    }

    it('says how much running is left', async () => {
      await tryToBuy();

      expect(screen.getByText('Not enough gems yet. Run 25.00 km more.')).toBeOnTheScreen();
    });

    it('disables Buy on the shelf again', async () => {
      await tryToBuy();

      await press('Close');

      expect(button('Buy Daisy')).toBeDisabled();
    });
  });

  it('disables Buy after a refusal even before a lower balance arrives', async () => {
    const phone = await openShop(300);
    phone.server.switches.refusals = [{ request: 'POST /items', code: 'not-enough-gems' }];

    await press('Buy Daisy');
    await press('Buy for 300 gems');

    expect(button('Buy for 300 gems')).toBeDisabled();
  });

  it('offers another try when the connection drops during a purchase', async () => {
    const phone = await openShop(300);
    await press('Buy Daisy');

    phone.standIns.network.setOffline(true);
    await press('Buy for 300 gems');

    expect(screen.getByText(/could not be reached/)).toBeOnTheScreen();
    expect(button('Buy for 300 gems')).toBeEnabled();
  });

  it('says that buying needs a connection while offline', async () => {
    const phone = await openShop(300);

    await goOffline(phone);

    expect(screen.getByText(/Buying and equipping need a connection/)).toBeOnTheScreen();
    expect(button('Buy Daisy')).toBeDisabled();
  });

  it('enables Buy when the connection returns', async () => {
    const phone = await openShop(300);
    await goOffline(phone);

    await meanwhile(() => phone.standIns.network.setOffline(false));

    expect(button('Buy Daisy')).toBeEnabled();
  });
});

describe('equipping', () => {
  it('takes an item off the pet', async () => {
    const phone = await openShop(300, { ownedItems: [DAISY_ON] });

    await press(/Daisy/, 'switch');

    expect(picture(/wearing/)).toBeNull();
    expect(phone.onServer().ownedItems).toMatchObject([{ equipped: false }]);
  });

  it('keeps one item of a kind on a pet', async () => {
    await openShop(600, { ownedItems: [DAISY_ON, POPPY_OFF] });

    await press(/Poppy/, 'switch');

    expect(toggle(/Poppy/)).toBeChecked();
    expect(toggle(/Daisy/)).not.toBeChecked();
  });

  it('answers a toggle before the server does', async () => {
    const phone = await openShop(600, { ownedItems: [DAISY_ON, POPPY_OFF] });
    phone.server.switches.delayMs = 1000;

    await press(/Poppy/, 'switch');

    expect(picture(/wearing a poppy/)).toBeOnTheScreen();
  });

  it('puts a toggle back and says so when the change fails', async () => {
    const phone = await openShop(300, { ownedItems: [DAISY_ON] });
    phone.standIns.network.setOffline(true);

    await press(/Daisy/, 'switch');

    expect(screen.getByText('That change was not saved')).toBeOnTheScreen();
    expect(toggle(/Daisy/)).toBeChecked();
  });

  it("shows each pet's own items", async () => {
    await openShop(300, { pets: TWO_PETS, ownedItems: [DAISY_ON] });
    expect(screen.queryByRole('switch')).toBeNull();

    await press('Biscuit', 'radio');

    expect(toggle(/Daisy/)).toBeChecked();
  });
});
