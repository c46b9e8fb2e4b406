import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { routeMeters } from '@kilopaw/rules';

import { createMemoryStorage } from '@/dev/stand-ins/storage';

import { createFakeApi } from '../fake-api';
import { aPhone } from '../support/phone';

const SAMPLES = readdirSync(__dirname).filter((file) => file.endsWith('.json'));

describe.each(SAMPLES)('%s', (file) => {
  function storedDisk() {
    const disk = createMemoryStorage();
    const sample = JSON.parse(readFileSync(path.join(__dirname, file), 'utf8'));
    Object.entries(sample).forEach(([key, value]) => disk.values.set(key, value));
    return disk;
  }

  function openOffline() {
    const server = createFakeApi();
    server.switches.offline = true;
    return aPhone({ disk: storedDisk(), server, signedIn: false });
  }

  it('is still signed in', async () => {
    const { services } = await openOffline();

    expect(services.auth.store.getState().status).toBe('signed-in');
  });

  it('shows the cached account with everything that is queued', async () => {
    const phone = await openOffline();

    expect(phone.view()).toMatchObject({
      user: { units: 'mi', strideMeters: 0.85, healthImport: true, totalMeters: 62_300, gems: 323 },
      pets: [{ name: 'もち', coat: 'mint', form: 2 }],
      ownedItems: [{ itemCode: 'flower-daisy', equipped: true }],
      runs: [
        { title: 'Coast path 🌊', syncState: 'synced' },
        { title: 'Round the block', syncState: 'pending' },
        { sourceName: 'Garmin Connect', syncState: 'pending' },
      ],
    });
  });

  it('has the queued run’s route', async () => {
    const phone = await openOffline();

    const route = await phone.services.sync.loadRoute(phone.view().runs[1].id);

    expect(routeMeters(route)).toBeCloseTo(300, 0);
  });

  it('reopens the paused run', async () => {
    const { services } = await openOffline();

    expect(services.recorder.store.getState().live).toMatchObject({
      meters: 250,
      activeSeconds: 75,
      pausedBy: 'runner',
    });
  });

  it('keeps this phone’s own settings', async () => {
    const { appearance, recorder, watch } = (await openOffline()).services;

    expect(
      [appearance, recorder.preferences, watch].map(({ store }) => store.getState()),
    ).toMatchObject([
      { mode: 'dark' },
      { spokenCues: true, autoPause: true },
      { joinsPhoneRuns: false },
    ]);
  });

  it('remembers the import that Home has yet to announce', async () => {
    const phone = await openOffline();

    expect(phone.services.healthImport.store.getState().log.arrivals.runIds).toEqual([
      phone.view().runs[2].id,
    ]);
  });

  it('uploads its queue', async () => {
    const phone = await aPhone({ disk: storedDisk() });

    expect(phone.onServer().runs).toMatchObject([
      { title: 'Round the block', meters: 300, hasRoute: true },
      { meters: 10_000 },
    ]);
  });
});
