import { anId, aRecording, USER_ID } from '@kilopaw/rules/testing';

import { aPhone, RUNNER } from '@/test/support/phone';
import { queueRun, reconnect, syncStatesOn } from '@/test/support/queued-runs';

/** Three runs go up, and the server answers the first with that refusal every time. */
async function threeRunsWithFirstRefused(code) {
  const phone = await aPhone();
  phone.standIns.network.setOffline(true);
  const firstId = await queueRun(phone, 1);
  await queueRun(phone, 2);
  await queueRun(phone, 3);
  phone.server.switches.refusals = [
    { request: `PUT /runs/${firstId}`, code, message: 'Not this one.' },
  ];
  await reconnect(phone);
  return { phone, firstId, first: () => phone.view().runs.find((run) => run.id === firstId) };
}

describe('a refused run', () => {
  it.each(['invalid-request', 'internal'])('blocks no other, with %s', async (code) => {
    const { phone } = await threeRunsWithFirstRefused(code);

    expect(syncStatesOn(phone).filter((state) => state === 'synced')).toHaveLength(2);
  });

  it('is kept as failed, with its reason, across a restart', async () => {
    const { phone, first } = await threeRunsWithFirstRefused('invalid-request');

    await phone.restart();

    expect(first()).toMatchObject({ syncState: 'failed', failure: 'Not this one.' });
  });

  it('syncs on Retry once the server takes it', async () => {
    const { phone, first, firstId } = await threeRunsWithFirstRefused('invalid-request');
    phone.server.switches.refusals = [];

    await phone.services.sync.retryRun(firstId);

    expect(first().syncState).toBe('synced');
  });

  it('stays pending after a fault of the server’s', async () => {
    const { first } = await threeRunsWithFirstRefused('internal');

    expect(first().syncState).toBe('pending');
  });

  it.each(['already-stored', 'run-deleted'])('leaves the queue on %s', async (code) => {
    const { phone } = await threeRunsWithFirstRefused(code);

    expect(phone.services.sync.store.getState().changes).toEqual([]);
  });
});

it('tells the runner of an edit that the server refused', async () => {
  const phone = await aPhone();

  await phone.services.sync.updateSettings({ activePetId: anId() });
  await phone.settle();

  expect(phone.services.sync.store.getState().notice).toMatch(/not in your account/);
});

describe('a held run', () => {
  async function aPhoneHoldingARun() {
    const phone = await aPhone();
    const runId = anId();
    phone.services.sync.hold(runId);
    await phone.services.sync.saveRecording({ userId: USER_ID, runId, recording: aRecording() });
    await phone.settle();
    return { phone, runId };
  }

  it('is not uploaded', async () => {
    const { phone } = await aPhoneHoldingARun();

    expect(phone.onServer().runs).toEqual([]);
  });

  it('uploads when released', async () => {
    const { phone, runId } = await aPhoneHoldingARun();

    phone.services.sync.release(runId);
    await phone.settle();

    expect(phone.onServer().runs).toHaveLength(1);
  });

  it('uploads when the app restarts', async () => {
    const { phone } = await aPhoneHoldingARun();

    await phone.restart();

    expect(phone.onServer().runs).toHaveLength(1);
  });
});

it('fetches another phone’s run on coming to the front', async () => {
  const phone = await aPhone();
  phone.server.accountOf(RUNNER).putRun(anId(), aRecording());

  phone.standIns.lifecycle.setForeground(true);
  await phone.settle();

  expect(syncStatesOn(phone)).toEqual(['synced']);
});

describe('over time', () => {
  beforeEach(() => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'] });
  });
  afterEach(() => {
    vi.useRealTimers();
  });

  async function wait(phone, seconds) {
    for (let second = 0; second < seconds; second++) {
      await vi.advanceTimersByTimeAsync(1000);
      await phone.advance(1);
    }
  }

  const uploadCount = (phone) =>
    phone.server.requests.filter((line) => line.startsWith('PUT')).length;

  async function aPhoneRefusedWith(code) {
    const phone = await aPhone();
    phone.server.switches.refusals = [{ request: 'PUT', code }];
    await queueRun(phone);
    return phone;
  }

  it('backs off from a server that is down', async () => {
    const phone = await aPhoneRefusedWith('unavailable');

    await wait(phone, 120);

    expect(uploadCount(phone)).toBeLessThanOrEqual(13);
  });

  it('syncs within 30 s of a long outage’s end', async () => {
    const phone = await aPhoneRefusedWith('unavailable');
    await wait(phone, 600);
    phone.server.switches.refusals = [];

    await wait(phone, 30);

    expect(syncStatesOn(phone)).toEqual(['synced']);
  });

  it('sends nothing, even on demand, until a 429’s minute is over', async () => {
    const phone = await aPhoneRefusedWith('rate-limited');

    await wait(phone, 58);
    await phone.services.sync.refresh();

    expect(uploadCount(phone)).toBe(1);
  });

  it('carries on after a 429’s minute', async () => {
    const phone = await aPhoneRefusedWith('rate-limited');
    phone.server.switches.refusals = [];

    await wait(phone, 65);

    expect(syncStatesOn(phone)).toEqual(['synced']);
  });

  it('gives up on a request that hangs, and tries again', async () => {
    const phone = await aPhone();
    phone.server.switches.delayMs = 3_600_000;
    await queueRun(phone);
    phone.server.switches.delayMs = 0;

    await wait(phone, 20);

    expect(syncStatesOn(phone)).toEqual(['synced']);
  });

  it('uploads a run that is saved while another is on its way', async () => {
    const phone = await aPhone();
    phone.server.switches.delayMs = 1000;
    await queueRun(phone, 1);
    await queueRun(phone, 2);

    await wait(phone, 5);

    expect(syncStatesOn(phone)).toEqual(['synced', 'synced']);
  });

  it('does not upload a run that is discarded while another is on its way', async () => {
    const phone = await aPhone();
    const { sync } = phone.services;
    phone.standIns.network.setOffline(true);
    await queueRun(phone, 1);
    const runId = await queueRun(phone, 2, { meters: 50_000 });
    sync.hold(runId);
    phone.server.switches.delayMs = 1000;
    await reconnect(phone);

    await sync.deleteRun(runId);
    sync.release(runId);
    await wait(phone, 10);

    expect(phone.onServer().pets).toMatchObject([{ meters: 5000, form: 1 }]);
  });

  it('leaves the server alone once everything is synced', async () => {
    const phone = await aPhone();
    await queueRun(phone);
    phone.server.requests.length = 0;

    await wait(phone, 120);

    expect(phone.server.requests).toEqual([]);
  });
});
