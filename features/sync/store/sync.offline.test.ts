import { anOwnedItem, aRecording, aRun, routeFor, USER_ID } from '@kilopaw/rules/testing';

import { aPhone } from '@/test/support/phone';
import { queueRun, reconnect, syncStatesOn } from '@/test/support/queued-runs';

async function anOfflinePhone(options = {}) {
  const phone = await aPhone(options);
  phone.standIns.network.setOffline(true);
  return phone;
}

describe('with no network', () => {
  it('opens from its cache', async () => {
    const phone = await anOfflinePhone({
      account: { runs: [aRun()], ownedItems: [anOwnedItem()] },
    });

    await phone.restart();

    expect(phone.services.sync.store.getState().account).toEqual(phone.onServer());
  });

  it('shows a pending run’s growth, gems and badges', async () => {
    const phone = await anOfflinePhone();

    await queueRun(phone);

    expect(phone.view()).toMatchObject({
      runs: [{ syncState: 'pending' }],
      activePet: { meters: 5000 },
      user: { gems: 50 },
      badges: [{ code: 'first-run' }, { code: '5k' }],
    });
  });

  it('does not offer a pending run’s gems for spending', async () => {
    const phone = await anOfflinePhone();

    await queueRun(phone);

    expect(phone.view().settledGems).toBe(0);
  });

  it('gives back the route of an eight-hour run after a restart', async () => {
    const phone = await anOfflinePhone();
    const route = routeFor(aRecording({ meters: 80_000 }));
    const runId = await queueRun(phone, 10, { meters: 80_000, route });

    await phone.restart();

    expect(await phone.services.sync.loadRoute(runId)).toHaveLength(route.length);
  });

  it('shows a changed setting at once', async () => {
    const phone = await anOfflinePhone();

    await phone.services.sync.updateSettings({ units: 'mi' });

    expect(phone.view().user.units).toBe('mi');
  });
});

describe('when the network returns', () => {
  it('uploads a run that waited through a restart', async () => {
    const phone = await anOfflinePhone();
    await queueRun(phone);
    await phone.restart();

    await reconnect(phone);

    expect(syncStatesOn(phone)).toEqual(['synced']);
  });

  it('takes the synced route off the phone', async () => {
    const phone = await anOfflinePhone();
    await queueRun(phone, 10, { route: routeFor(aRecording()) });

    await reconnect(phone);

    expect([...phone.disk.values.values()].join()).not.toContain('"lat"');
  });

  it('loads the synced route from the server', async () => {
    const phone = await anOfflinePhone();
    const route = routeFor(aRecording());
    const runId = await queueRun(phone, 10, { route });

    await reconnect(phone);

    expect(await phone.services.sync.loadRoute(runId)).toEqual(route);
  });

  it('uploads a run without its route if that was damaged in storage', async () => {
    const phone = await anOfflinePhone();
    await queueRun(phone, 10, { route: routeFor(aRecording()) });
    const [routeKey] = [...phone.disk.values].find(([, value]) => value.includes('"lat"'));
    phone.disk.values.delete(routeKey);

    await reconnect(phone);

    expect(phone.onServer().runs).toMatchObject([{ meters: 5000, hasRoute: false }]);
  });

  it('gives a pending run the last title typed', async () => {
    const phone = await anOfflinePhone();
    const runId = await queueRun(phone);
    await phone.services.sync.editRun(runId, { title: 'Hils' });
    await phone.services.sync.editRun(runId, { title: 'Hills' });
    await phone.restart();

    await reconnect(phone);

    expect(phone.onServer().runs).toMatchObject([{ title: 'Hills' }]);
  });

  it('never uploads a run that was deleted while pending', async () => {
    const phone = await anOfflinePhone();
    const runId = await queueRun(phone);
    await phone.services.sync.deleteRun(runId);

    await reconnect(phone);

    expect(phone.server.requests.filter((line) => line.includes(runId))).toEqual([
      `DELETE /runs/${runId}`,
    ]);
  });
});

describe('with full storage', () => {
  const run = { userId: USER_ID, runId: aRun().id, recording: aRecording() };

  async function aPhoneThatFailedToSave() {
    const phone = await anOfflinePhone();
    phone.standIns.storage.setFull(true);
    await expect(phone.services.sync.saveRecording(run)).rejects.toThrow('full');
    return phone;
  }

  it('still uploads the run from memory', async () => {
    const phone = await aPhoneThatFailedToSave();

    await reconnect(phone);

    expect(phone.onServer().runs).toHaveLength(1);
  });

  it('stores the run when it is saved again with room', async () => {
    const phone = await aPhoneThatFailedToSave();
    phone.standIns.storage.setFull(false);

    await phone.services.sync.saveRecording(run);
    await phone.restart();

    expect(syncStatesOn(phone)).toEqual(['pending']);
  });

  it('stores the run by itself at the next attempt with room', async () => {
    const phone = await aPhoneThatFailedToSave();
    phone.standIns.storage.setFull(false);

    await phone.services.sync.refresh();
    await phone.restart();

    expect(syncStatesOn(phone)).toEqual(['pending']);
  });

  it('tells the runner', async () => {
    const phone = await aPhoneThatFailedToSave();

    await phone.settle();

    expect(phone.services.sync.store.getState().notice).toMatch(/storage is full/);
  });
});
