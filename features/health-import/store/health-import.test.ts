import { anId, aPet, aRun, PET_ID } from '@kilopaw/rules/testing';
import { millisecondsInDay as DAY, millisecondsInHour as HOUR } from 'date-fns/constants';

import {
  anImportingPhone,
  checkForImports,
  importStateOf,
  importWorkouts,
} from '@/test/support/health';
import { aPhone, type Phone } from '@/test/support/phone';
import { reconnect } from '@/test/support/queued-runs';

const NOW = Date.parse('2026-07-01T08:00:00Z');

const totalMeters = (phone: Phone) => phone.onServer().user.totalMeters;
const uploads = (phone: Phone) => phone.server.requests.filter((line) => line.startsWith('PUT'));

describe('a workout', () => {
  it('becomes a run in whole metres and seconds, tagged with its app', async () => {
    const phone = await anImportingPhone();

    await importWorkouts(phone, { id: 'w1', meters: 10_000.4, activeSeconds: 3180.6 });

    expect(phone.onServer().runs).toMatchObject([
      {
        source: 'import',
        sourceName: 'Garmin Connect',
        externalId: 'w1',
        meters: 10_000,
        activeSeconds: 3181,
        counted: true,
      },
    ]);
  });

  it.each([0, -5, NaN, 3_600_000])(
    'takes its whole hour for an active time of %d s',
    async (activeSeconds) => {
      const phone = await anImportingPhone();

      await importWorkouts(phone, { startedAt: NOW - HOUR, endedAt: NOW, activeSeconds });

      expect(phone.onServer().runs).toMatchObject([{ activeSeconds: 3600, counted: true }]);
    },
  );

  it('is an indoor run when it was on a treadmill', async () => {
    const phone = await anImportingPhone();

    await importWorkouts(phone, { isIndoor: true });

    expect(phone.onServer().runs).toMatchObject([{ mode: 'indoor' }]);
  });

  it('keeps its own time zone, and takes the phone’s only when it has none', async () => {
    const phone = await anImportingPhone();
    phone.standIns.clock.setUtcOffset(-420);

    await importWorkouts(phone, { endedAt: NOW - DAY, utcOffsetMinutes: 540 }, {});

    expect(phone.onServer().runs.map((run) => run.utcOffsetMinutes)).toEqual([540, -420]);
  });

  it('goes to the pet that was active when it started', async () => {
    const newPet = aPet({ id: anId(), adoptedAt: '2026-07-01T07:00:00.000Z' });
    const phone = await anImportingPhone({ pets: [aPet({ form: 3 }), newPet] });

    await importWorkouts(phone, { endedAt: NOW - DAY });

    expect(phone.onServer().runs).toMatchObject([{ petId: PET_ID }]);
  });

  it('stays with its pet through a change of pet that a wrong clock dates before it', async () => {
    const newPet = aPet({ id: anId(), adoptedAt: '2026-06-01T07:00:00.000Z' });
    const phone = await anImportingPhone({ pets: [aPet({ form: 3 }), newPet] });
    phone.standIns.network.setOffline(true);
    await importWorkouts(phone, {});

    phone.standIns.clock.setBack(DAY);
    await phone.services.sync.updateSettings({ activePetId: PET_ID });

    expect(phone.view().runs).toMatchObject([{ petId: newPet.id }]);
  });

  describe('from after a change of pet that was made offline', () => {
    async function importedAfterTheChange() {
      const newPet = aPet({ id: anId(), adoptedAt: '2026-06-01T07:00:00.000Z' });
      const phone = await anImportingPhone({ pets: [aPet({ form: 3 }), newPet] });
      phone.standIns.network.setOffline(true);
      await phone.services.sync.updateSettings({ activePetId: PET_ID });
      phone.standIns.clock.advance(DAY);
      await importWorkouts(phone, {});
      return phone;
    }

    it('shows with the chosen pet at once', async () => {
      const phone = await importedAfterTheChange();

      expect(phone.view().runs).toMatchObject([{ petId: PET_ID }]);
    });

    it('goes to the chosen pet on the server', async () => {
      const phone = await importedAfterTheChange();

      await reconnect(phone);

      expect(phone.onServer().runs).toMatchObject([{ petId: PET_ID }]);
    });
  });

  it('earns gems once when it arrives from two apps at once', async () => {
    const phone = await anImportingPhone();

    await importWorkouts(phone, { sourceName: 'Garmin Connect' }, { sourceName: 'Strava' });

    expect(phone.onServer().user).toMatchObject({ totalMeters: 10_000, gems: 100 });
  });

  it('counts at the next check when its distance arrives late', async () => {
    const phone = await anImportingPhone();
    await importWorkouts(phone, { id: 'w1', meters: 0, startedAt: NOW - HOUR, endedAt: NOW });

    phone.standIns.health.changeWorkout('w1', { meters: 10_000 });
    await checkForImports(phone);

    expect(phone.onServer().runs).toMatchObject([{ meters: 10_000, counted: true }]);
  });

  it('is imported once when it reaches the store three days late', async () => {
    const phone = await anImportingPhone();
    await importWorkouts(phone, { id: 'today' });

    await importWorkouts(phone, { id: 'late', endedAt: NOW - 3 * DAY });
    await checkForImports(phone);

    expect(phone.onServer().runs.map((run) => run.externalId)).toEqual(['today', 'late']);
  });

  it('is found after the app has been closed for three months', async () => {
    const phone = await anImportingPhone();
    await importWorkouts(phone, { meters: 5000 });
    phone.kill();
    phone.standIns.health.addWorkout({ startedAt: NOW + DAY });
    phone.standIns.clock.advance(90 * DAY);

    await phone.open();

    expect(totalMeters(phone)).toBe(15_000);
  });

  it('counts alone as a marathon with a 300 m phone run inside it', async () => {
    const falseStart = aRun({ meters: 300, startedAt: '2026-07-01T05:00:00.000Z' });
    const phone = await anImportingPhone({ runs: [falseStart] });

    await importWorkouts(phone, { meters: 42_195 });

    expect(totalMeters(phone)).toBe(42_195);
  });

  it('stays hidden when it is found again', async () => {
    const phone = await anImportingPhone();
    await importWorkouts(phone, {});
    await phone.services.sync.editRun(phone.view().runs[0].id, { hidden: true });

    await checkForImports(phone);

    expect(phone.onServer().runs).toMatchObject([{ hidden: true, counted: false }]);
  });
});

describe('what is skipped', () => {
  it.each([
    ['typed-in', { isTypedIn: true }],
    ['own-watch', { sourceId: 'app.kilopaw.watch' }],
    ['own-watch', { sourceId: 'app.kilopaw' }],
    ['unfinished', { endedAt: NOW + HOUR }],
    ['no-distance', { meters: 0 }],
    ['no-distance', { meters: NaN, startedAt: NOW - HOUR, endedAt: NOW }],
  ])('keeps a workout on the phone as %s for %o', async (reason, workout) => {
    const phone = await anImportingPhone();

    await importWorkouts(phone, workout);

    expect(importStateOf(phone).skipped).toMatchObject([{ reason }]);
    expect(uploads(phone)).toEqual([]);
  });

  it('leaves a new pet at 0 km with 300 old workouts in the store', async () => {
    const phone = await anImportingPhone({
      pets: [aPet({ adoptedAt: '2026-07-01T07:59:00.000Z' })],
    });
    const oldWorkouts = Array.from({ length: 300 }, (_, index) => ({
      endedAt: NOW - HOUR - index * DAY,
    }));

    await importWorkouts(phone, ...oldWorkouts);

    expect(phone.onServer()).toMatchObject({ pets: [{ meters: 0 }], runs: [] });
  });
});

describe('a workout that the server refuses', () => {
  async function afterARefusal() {
    const phone = await anImportingPhone();
    phone.server.switches.refusals = [{ request: 'PUT', code: 'invalid-request' }];
    await importWorkouts(phone, {});
    await checkForImports(phone);
    return phone;
  }

  it('is not counted on the phone either', async () => {
    expect((await afterARefusal()).view().runs).toEqual([]);
  });

  it('is listed as skipped', async () => {
    expect(importStateOf(await afterARefusal()).skipped).toMatchObject([{ reason: 'refused' }]);
  });

  it('is not sent again by each check', async () => {
    expect(uploads(await afterARefusal())).toHaveLength(1);
  });

  it('is offered again at the next start', async () => {
    const phone = await afterARefusal();
    phone.server.switches.refusals = [];

    await phone.restart();

    expect(totalMeters(phone)).toBe(10_000);
  });
});

describe('a check', () => {
  it('happens when the app opens', async () => {
    const phone = await anImportingPhone();
    phone.standIns.health.addWorkout();

    await phone.restart();

    expect(totalMeters(phone)).toBe(10_000);
  });

  it('waits for the foreground after a start in the background', async () => {
    const phone = await anImportingPhone();
    phone.standIns.lifecycle.setForeground(false);
    phone.standIns.health.addWorkout();
    await phone.restart();
    expect(totalMeters(phone)).toBe(0);

    phone.standIns.lifecycle.setForeground(true);
    await phone.settle();

    expect(totalMeters(phone)).toBe(10_000);
  });

  it('sends nothing when it finds nothing new', async () => {
    const phone = await anImportingPhone();
    await importWorkouts(phone, {});
    phone.server.requests.length = 0;

    await checkForImports(phone);

    expect(phone.server.requests).toEqual([]);
  });

  it('uploads a workout once when two start together', async () => {
    const phone = await anImportingPhone();
    phone.standIns.health.addWorkout();

    await Promise.all([checkForImports(phone), checkForImports(phone)]);

    expect(uploads(phone)).toHaveLength(1);
  });

  it('queues a workout once while offline, across a restart', async () => {
    const phone = await anImportingPhone();
    phone.standIns.network.setOffline(true);

    await importWorkouts(phone, {});
    await phone.restart();

    expect(phone.view().runs).toMatchObject([{ syncState: 'pending', counted: true }]);
  });

  it('does not touch the store while import is off', async () => {
    const phone = await anImportingPhone();
    await phone.services.healthImport.turnOff();
    const permissionState = vi.spyOn(phone.standIns.health, 'permissionState');

    await importWorkouts(phone, {});

    expect(permissionState).not.toHaveBeenCalled();
  });

  it('imports nothing again on a second phone with the same store', async () => {
    const first = await anImportingPhone();
    await importWorkouts(first, { id: 'w1' });
    const second = await aPhone({ server: first.server });
    await second.services.healthImport.turnOn();

    await importWorkouts(second, { id: 'w1' });

    expect(uploads(second)).toHaveLength(1);
  });

  it('gives this phone’s workouts to no guest who has import on at home', async () => {
    const phone = await anImportingPhone();
    const guest = phone.server.seed('guest', { user: { healthImport: true } });
    await importWorkouts(phone, {});

    await phone.services.auth.signOut();
    await phone.signIn('guest');

    expect(guest.get().runs).toEqual([]);
  });

  it('gives nothing to the next runner who signs in while the store is answering', async () => {
    const phone = await anImportingPhone();
    const neighbour = phone.server.seed('neighbour', {});
    const workout = phone.standIns.health.addWorkout();
    vi.spyOn(phone.standIns.health, 'listWorkouts').mockImplementationOnce(async () => {
      await phone.services.auth.signOut();
      await phone.signIn('neighbour');
      return [workout];
    });

    await checkForImports(phone);

    expect(neighbour.get().runs).toEqual([]);
    expect(importStateOf(phone).log).toEqual({});
  });
});
