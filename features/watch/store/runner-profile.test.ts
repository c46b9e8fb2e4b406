import { aPet, aRun, PET_ID, USER_ID } from '@kilopaw/rules/testing';

import { aPhoneWithWatch } from '@/test/support/watch-phone';
import example from '@/test/watch-protocol/messages/profile.json';

describe("the watch's profile", () => {
  it('has the owner, pet, look, units and stride, as in the example', async () => {
    const { phone, watch } = await aPhoneWithWatch({
      account: {
        user: { units: 'mi' },
        pets: [aPet({ coat: 'ember' })],
        runs: [aRun({ meters: 160_000, activeSeconds: 72_000 })],
      },
    });

    for (const code of ['satchel-canvas', 'flower-daisy', 'weather-snow'] as const) {
      await phone.services.sync.change((api) => api.buyItem(code, PET_ID));
    }
    await phone.settle();

    const { runner } = watch.store.getState();
    expect(runner).toEqual({ ...example.runner, ownerId: USER_ID, petId: PET_ID });
  });

  it('catches up on a change made out of reach', async () => {
    const pair = await aPhoneWithWatch();
    await pair.disconnect();
    await pair.phone.services.sync.updateSettings({ strideMeters: 0.9 });

    await pair.connect();

    expect(pair.watch.store.getState().runner.strideMeters).toBe(0.9);
  });

  it('is not sent again for a change that the watch does not show', async () => {
    const { phone, watch } = await aPhoneWithWatch();
    const publish = vi.spyOn(watch, 'publish');

    await phone.services.sync.updateSettings({ healthImport: true });
    await phone.settle();

    expect(publish).not.toHaveBeenCalled();
  });

  it('is cleared at sign-out', async () => {
    const { phone, watch } = await aPhoneWithWatch();

    await phone.services.auth.signOut();
    await phone.settle();

    expect(watch.store.getState().runner).toBeNull();
  });

  it('outlasts an expired sign-in, so that the watch can still record', async () => {
    const { phone, watch } = await aPhoneWithWatch();
    phone.server.expireSessions();
    await phone.services.sync.refresh();

    await phone.restart();

    expect(watch.store.getState().runner.ownerId).toBe(USER_ID);
  });
});
