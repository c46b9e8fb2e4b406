import { millisecondsInDay as DAY } from 'date-fns/constants';

import {
  anImportingPhone,
  checkForImports,
  importStateOf,
  importWorkouts,
} from '@/test/support/health';
import { aPhone } from '@/test/support/phone';

import { ANSWER_TIMEOUT_MS } from './read-store';

const BROKEN_STORES = [
  ['missing', 'store-missing'],
  ['outdated', 'store-outdated'],
  ['locked', 'store-locked'],
  ['throwing', 'store-failed'],
] as const;

afterEach(() => {
  vi.useRealTimers();
});

describe('turning import on', () => {
  it('leaves it off when the runner refuses', async () => {
    const phone = await aPhone();
    phone.standIns.health.set({ willAllow: false });

    await phone.services.healthImport.turnOn();

    expect(phone.view().user.healthImport).toBe(false);
    expect(importStateOf(phone).problem).toBe('refused');
  });

  it.each(BROKEN_STORES)('leaves it off when the store is %s', async (condition, problem) => {
    const phone = await aPhone();
    phone.standIns.health.set({ condition });

    await phone.services.healthImport.turnOn();

    expect(phone.view().user.healthImport).toBe(false);
    expect(importStateOf(phone).problem).toBe(problem);
  });

  it('is left to the runner on a new phone, with no permission sheet at start-up', async () => {
    const phone = await aPhone({ account: { user: { healthImport: true } } });

    expect(importStateOf(phone).problem).toBe('not-granted');
    expect(phone.standIns.health.store.getState().access).toBe('unasked');
  });
});

describe('a check', () => {
  it.each(BROKEN_STORES)('says so when the store is %s', async (condition, problem) => {
    const phone = await anImportingPhone();
    phone.standIns.health.set({ condition });

    await checkForImports(phone);

    expect(importStateOf(phone)).toMatchObject({ problem, isChecking: false });
  });

  it('gives up on a store that never answers', async () => {
    const phone = await anImportingPhone();
    phone.standIns.health.set({ condition: 'silent' });
    vi.useFakeTimers();

    void phone.services.healthImport.check();
    await vi.advanceTimersByTimeAsync(ANSWER_TIMEOUT_MS);

    expect(importStateOf(phone)).toMatchObject({ problem: 'store-silent', isChecking: false });
  });

  it('catches up once the store works again', async () => {
    const phone = await anImportingPhone();
    phone.standIns.health.set({ condition: 'throwing' });
    await importWorkouts(phone, {});

    phone.standIns.health.set({ condition: 'working' });
    await checkForImports(phone);

    expect(phone.onServer().runs).toHaveLength(1);
    expect(importStateOf(phone).problem).toBeNull();
  });

  it('still uploads when the phone’s storage is full, and says that it is', async () => {
    const phone = await anImportingPhone();
    vi.spyOn(console, 'warn').mockReturnValue();
    phone.standIns.storage.setFull(true);

    await importWorkouts(phone, {});

    expect(phone.onServer().runs).toHaveLength(1);
    expect(importStateOf(phone).problem).toBe('not-saved');
  });
});

describe('where the store hides a refusal', () => {
  async function aPhoneThatRefused() {
    const phone = await aPhone();
    phone.standIns.health.set({ hidesAnswer: true, willAllow: false });
    phone.standIns.health.addWorkout();
    await phone.services.healthImport.turnOn();
    return phone;
  }

  it('takes an empty result as a sign to check access', async () => {
    expect(importStateOf(await aPhoneThatRefused()).problem).toBe('nothing-visible');
  });

  it('finds what it missed when access is allowed months later', async () => {
    const phone = await aPhoneThatRefused();
    phone.standIns.clock.advance(90 * DAY);
    await checkForImports(phone);

    phone.standIns.health.set({ access: 'allowed' });
    await checkForImports(phone);

    expect(phone.onServer().runs).toHaveLength(1);
  });
});
