import fc from 'fast-check';

import { createMemoryStorage } from '@/dev/stand-ins/storage';

import { aPhone, type Phone } from './support/phone';

// The stand-in runner covers 10 m in 3 s, and a kill may cost 5 s of that.
const RUN_SECONDS = 90;
const RUN_METERS = 300;
const METERS_A_KILL_MAY_COST = 17;

const FATES = ['arrives', 'request-lost', 'reply-lost', 'repeated', 'request-late', 'reply-late'];
const anyNetwork = fc.array(fc.constantFrom(...FATES), { minLength: 12, maxLength: 12 });

/** Gives each request the next fate. Returns a function that mends the network. */
function makeUnreliable(phone: Phone, fates: string[]) {
  const deliver = phone.server.fetch;
  const fatesLeft = [...fates];
  const lateRequests: Request[] = [];

  phone.server.fetch = async (request) => {
    const fate = fatesLeft.shift() ?? 'arrives';
    if (fate === 'request-late') lateRequests.push(request);
    if (fate === 'request-late' || fate === 'request-lost') throw new TypeError('No answer');
    if (fate === 'repeated') await deliver(request.clone());

    const response = await deliver(request);
    if (fate === 'reply-lost') throw new TypeError('No answer');
    if (fate === 'reply-late')
      await new Promise((resolve) => phone.standIns.clock.onAdvance(resolve));
    return response;
  };

  return async () => {
    phone.server.fetch = deliver;
    await phone.advance(1);
    await phone.services.sync.refresh();
    for (const request of lateRequests) await deliver(request);
  };
}

/** Two runs on a bad network, with the app killed in place of one write to storage. */
async function runTwice(fates: string[], fatalWrite: number) {
  const memory = createMemoryStorage();
  let writeCount = 0;
  let isKilled = false;
  let phone: Phone | undefined = undefined;

  function unlessFatal(key: string, write: () => Promise<void>) {
    if (!phone || key.startsWith('stand-in/')) return write();
    writeCount += 1;
    if (writeCount !== fatalWrite) return write();

    isKilled = true;
    phone.kill();
    return new Promise<void>(() => {});
  }

  phone = await aPhone({
    disk: {
      ...memory,
      set: (key, value) => unlessFatal(key, () => memory.set(key, value)),
      remove: (keys) => unlessFatal(keys.join(), () => memory.remove(keys)),
    },
  });
  const mendNetwork = makeUnreliable(phone, fates);
  const recorder = () => phone.services.recorder;
  const isLive = () => recorder().store.getState().live !== null;

  // A killed app never answers, so the runner does not wait for it: they open it again.
  async function attempt(action: () => unknown) {
    action();
    await phone.settle();
    if (isKilled) await phone.open();
    isKilled = false;
  }

  const stoppedRunIds = [];
  for (let run = 0; run < 2; run++) {
    while (!isLive()) await attempt(() => recorder().start('outdoor'));
    stoppedRunIds.push(recorder().store.getState().live.runId);
    for (let second = 0; second < RUN_SECONDS; second += 3) {
      await attempt(() => phone.standIns.clock.advance(3000));
    }
    while (isLive()) await attempt(() => recorder().stop());
    await attempt(() => recorder().keep());
  }

  const provisional = phone.view();
  await attempt(mendNetwork);
  await attempt(() => phone.services.sync.refresh());
  phone.kill();
  return { onServer: phone.onServer(), stoppedRunIds, provisional, writeCount };
}

describe('killed at any write, on a network that drops, repeats and delays', () => {
  const outcomes: Awaited<ReturnType<typeof runTwice>>[] = [];

  beforeAll(async () => {
    for (const fates of fc.sample(anyNetwork, { seed: 2027, numRuns: 6 })) {
      const unharmed = await runTwice(fates, Infinity);
      outcomes.push(unharmed);
      for (let write = 1; write <= unharmed.writeCount; write++) {
        outcomes.push(await runTwice(fates, write));
      }
    }
  });

  it('tries hundreds of kills', () => {
    expect(outcomes.length).toBeGreaterThan(200);
  });

  it('each stopped run reaches the server exactly once', () => {
    for (const { onServer, stoppedRunIds } of outcomes) {
      expect(onServer.runs.map((run) => run.id).sort()).toEqual(stoppedRunIds.sort());
    }
  });

  it('no more than five seconds of distance is lost', () => {
    for (const { onServer } of outcomes) {
      const metersLost = 2 * RUN_METERS - onServer.user.totalMeters;

      expect(Math.abs(metersLost)).toBeLessThanOrEqual(METERS_A_KILL_MAY_COST);
    }
  });

  it('the provisional totals equal the server’s', () => {
    for (const { onServer, provisional } of outcomes) {
      const { user, pets, badges } = onServer;

      expect(provisional).toMatchObject({ user, pets, badges });
    }
  });
});
