import { aRecording } from '@kilopaw/rules/testing';

import { startTestBackend } from '@/dev/server/test-backend';
import openApi from '@/packages/api-client/openapi.json';

import { send } from './support/http';
import { aRunnerWithBelongings, SIGNED_IN_REQUESTS } from './support/sample-requests';

const backend = await startTestBackend();
afterAll(backend.close);

const owner = await aRunnerWithBelongings(backend);
await owner.api.editRun(owner.runId, { title: 'Private title' });

async function everythingOfTheOwner() {
  const { token, runId } = owner;
  const paths = ['GET /me', `GET /runs/${runId}`];
  return Promise.all(paths.map(async (path) => (await send(backend, path, { token })).body));
}

it('has a sample request for every route behind sign-in', () => {
  const routes = Object.entries(openApi.paths).flatMap(([path, operations]) =>
    Object.entries(operations)
      .filter(([, operation]) => !('security' in operation))
      .map(([method]) => `${method.toUpperCase()} ${path}`),
  );

  expect(Object.keys(SIGNED_IN_REQUESTS).sort()).toEqual(routes.sort());
});

describe.each(Object.entries(SIGNED_IN_REQUESTS))('%s', (_route, requestFor) => {
  const { path, body } = requestFor(owner);

  async function sendAsAnotherRunner() {
    const { token } = await aRunnerWithBelongings(backend);
    return send(backend, path, { token, body });
  }

  it('needs a token', async () => {
    expect((await send(backend, path, { body })).status).toBe(401);
  });

  it("changes nothing in another runner's account", async () => {
    const before = await everythingOfTheOwner();

    await sendAsAnotherRunner();

    expect(await everythingOfTheOwner()).toEqual(before);
  });

  it("shows nothing of another runner's account", async () => {
    const secrets = ['Private title', owner.session.userId, owner.petId, owner.ownedId];

    const { status, text } = await sendAsAnotherRunner();

    expect([200, 204, 404, 422]).toContain(status);
    expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
  });
});

it("lets a runner use another's ids for a pet and a run of their own", async () => {
  const { api } = await backend.signIn();
  await api.adoptPet({ id: owner.petId, name: 'Twin' });

  await api.putRun(owner.runId, aRecording({ meters: 60_000 }));

  expect(await api.getRun(owner.runId)).not.toHaveProperty('route');
  expect((await api.getMe()).pets).toMatchObject([{ name: 'Twin', meters: 60_000 }]);
});
