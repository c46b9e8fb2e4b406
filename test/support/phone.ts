import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers';

import { USER_ID, type AccountChanges } from '@kilopaw/rules/testing';

import { createServices } from '@/app/create-services';
import { createStandIns } from '@/dev/stand-ins';
import { createMemoryStorage, type MemoryStorage } from '@/dev/stand-ins/storage';
import type { Services } from '@/hooks/use-services';

import { createFakeApi, FAKE_API_URL, type FakeApi } from '../fake-api';
import { mortalDevice } from './mortal-device';
import { openPhones } from './open-phones';

export const RUNNER = 'runner';

export type Phone = Awaited<ReturnType<typeof aPhone>>;

export type PhoneOptions = {
  /** What the server holds for the runner. By default one pet, Biscuit, and no runs. */
  account?: AccountChanges;
  signedIn?: boolean;
  now?: string;
  /** Another phone's server, for a second device. */
  server?: FakeApi;
  disk?: MemoryStorage;
};

/** Lets everything finish that waits for no timer: storage, the fake API and their listeners. */
export async function settle() {
  for (let turn = 0; turn < 10; turn++) await new Promise((resolve) => setImmediate(resolve));
}

/** The app's real services on stand-ins and the fake API, started and settled. */
export async function aPhone(options: PhoneOptions = {}) {
  const {
    signedIn = true,
    now = '2026-07-01T08:00:00.000Z',
    disk = createMemoryStorage(),
  } = options;
  const server = options.server ?? createFakeApi(() => standIns.clock.now());
  const standIns = createStandIns({
    apiUrl: FAKE_API_URL,
    startAt: Date.parse(now),
    disk,
    fetch: (request) => server.fetch(request),
    signIn: { prompt: async () => ({ code: RUNNER, codeVerifier: 'verifier' }) },
    newId: randomUUID,
  });
  let life: ReturnType<typeof mortalDevice> | undefined;

  const phone = {
    standIns,
    server,
    disk,
    services: undefined as Services,
    settle,
    /** The provisional view that the screens show. */
    view: () => phone.services.account.store.getState().view,
    /** The runner's account as the server has it. */
    onServer: () => server.accountOf(RUNNER).get(),

    kill() {
      life?.kill();
    },
    async open() {
      life = mortalDevice(standIns);
      phone.services = createServices(life.device);
      await settle();
    },
    async restart() {
      phone.kill();
      await phone.open();
    },
    /** Lets time pass on the stand-in clock, so that the sensors deliver. */
    async advance(seconds: number, stepSeconds = 5) {
      for (let left = seconds; left > 0; left -= stepSeconds) {
        standIns.clock.advance(Math.min(left, stepSeconds) * 1000);
        await settle();
      }
    },
    async signIn(name = RUNNER) {
      standIns.signIn.prompt = async () => ({ code: name, codeVerifier: 'verifier' });
      await phone.services.auth.signIn();
      await settle();
    },
  };

  standIns.clock.setUtcOffset(0);
  if (!options.server) {
    server.seed(RUNNER, { ...options.account, user: { id: USER_ID, ...options.account?.user } });
  }
  if (signedIn) await standIns.tokenStore.write(server.openSession(RUNNER));
  openPhones.add(phone);
  await phone.open();
  return phone;
}
