import type { UserApi } from '@kilopaw/api-client';
import { ITEM_CODES, sumOf } from '@kilopaw/rules';
import { anId, aRecording } from '@kilopaw/rules/testing';

import { createThrowAwayDatabase } from '@/dev/server/databases';
import { startLocalBackend } from '@/dev/server/local-backend';
import { connectAs, obtainGrant, type SignedInRunner } from '@/dev/server/sign-in-by-name';
import { startTestBackend } from '@/dev/server/test-backend';

import { send } from './support/http';
import { anImport, aRunner, aRunnerWithGems, daysFromNow, times } from './support/runners';

const backend = await startTestBackend({ settings: { DATABASE_POOL_SIZE: 5 } });
const second = await startLocalBackend({
  databaseUrl: backend.databaseUrl,
  settings: { DATABASE_POOL_SIZE: 5 },
});
afterAll(() => second.close().then(backend.close));

/** Sends the calls at the same moment, half to each instance. Gives each one's status. */
function twentyAtOnce(
  runner: SignedInRunner,
  call: (api: UserApi, index: number) => Promise<unknown>,
): Promise<number[]> {
  const otherApi = connectAs(second.url, runner.session);
  const calls = times(20, (index) => call(index % 2 ? runner.api : otherApi, index));
  return Promise.all(calls.map((sent) => sent.then(() => 200).catch((error) => error.status)));
}

describe('twenty simultaneous requests to two instances', () => {
  it('never overspend', async () => {
    const runner = await aRunnerWithGems(backend, 1000);

    const statuses = await twentyAtOnce(runner, (api, index) =>
      api.buyItem(ITEM_CODES[index % ITEM_CODES.length] ?? 'flower-daisy', runner.petId),
    );

    const { user, ownedItems } = await runner.api.getMe();
    expect(new Set(statuses)).toEqual(new Set([200, 422]));
    expect(user.gems + sumOf(ownedItems, (item) => item.pricePaid)).toBe(1000);
  });

  it('charge once for one item', async () => {
    const runner = await aRunnerWithGems(backend, 1000);

    const statuses = await twentyAtOnce(runner, (api) => api.buyItem('flower-daisy', runner.petId));

    expect(new Set(statuses)).toEqual(new Set([200]));
    expect((await runner.api.getMe()).user.gems).toBe(700);
  });

  it('roll one coat for one adoption', async () => {
    const runner = await backend.signIn();
    const adoption = { id: anId(), name: 'Biscuit' };
    const answers: unknown[] = [];

    await twentyAtOnce(runner, async (api) => answers.push(await api.adoptPet(adoption)));

    const { pets } = await runner.api.getMe();
    expect(answers).toEqual(times(20, () => pets[0]));
  });

  it('adopt only one of twenty different pets', async () => {
    const runner = await backend.signIn();

    await twentyAtOnce(runner, (api) => api.adoptPet({ id: anId(), name: 'Biscuit' }));

    expect((await runner.api.getMe()).pets).toHaveLength(1);
  });

  it('count one run once', async () => {
    const runner = await aRunner(backend);
    const runId = anId();

    const statuses = await twentyAtOnce(runner, (api) => api.putRun(runId, aRecording()));

    expect(new Set(statuses)).toEqual(new Set([200]));
    expect((await runner.api.getMe()).user.totalMeters).toBe(5000);
  });

  it('count each of twenty different runs', async () => {
    const runner = await aRunner(backend);

    await twentyAtOnce(runner, (api, day) =>
      api.putRun(anId(), aRecording({ startedAt: daysFromNow(day) })),
    );

    expect((await runner.api.getMe()).user.totalMeters).toBe(100_000);
  });

  it('store one workout once, whatever its run ids', async () => {
    const runner = await aRunner(backend);
    const workout = anImport();

    const statuses = await twentyAtOnce(runner, (api) => api.putRun(anId(), workout));

    expect(statuses.sort()).toEqual([200, ...times(19, () => 409)]);
  });

  it('award gems once for one outing that many apps recorded', async () => {
    const runner = await aRunner(backend);

    await twentyAtOnce(runner, (api) => api.putRun(anId(), anImport()));

    expect((await runner.api.getMe()).user.gems).toBe(50);
  });

  it('leave a run deleted that is uploaded and deleted at once', async () => {
    const runner = await aRunner(backend);
    const runId = anId();

    await twentyAtOnce(runner, (api, index) =>
      index === 10 ? api.deleteRun(runId) : api.putRun(runId, aRecording()),
    );

    expect((await runner.api.getMe()).runs).toEqual([]);
  });

  it('meet no server error when one of them deletes the account', async () => {
    const runner = await aRunner(backend);

    const statuses = await twentyAtOnce(runner, (api, index) =>
      index === 5 ? api.deleteMe() : api.putRun(anId(), aRecording()),
    );

    expect(statuses.filter((status) => status !== 200 && status !== 401)).toEqual([]);
  });
});

it("trades one instance's sign-in code at the other", async () => {
  const body = await obtainGrant(backend.url, 'runner');

  expect((await send(second, 'POST /auth/session', { body })).status).toBe(200);
});

it('starts and migrates two instances together on an empty database', async () => {
  const database = await createThrowAwayDatabase();
  const start = () => startLocalBackend({ databaseUrl: database.url }).then(({ close }) => close());

  const outcomes = await Promise.allSettled([start(), start()]).finally(database.drop);

  expect(outcomes).toMatchObject([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
});
