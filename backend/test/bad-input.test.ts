import { anId, aRecording } from '@kilopaw/rules/testing';

import { startTestBackend } from '@/dev/server/test-backend';

import { LIMITS } from '../src/config/limits';
import { send } from './support/http';
import { aRunner, daysFromNow, times } from './support/runners';

const backend = await startTestBackend();
afterAll(backend.close);

const { api, token } = await aRunner(backend);
const point = { lat: 48.85, lng: 2.35, t: 1_781_074_800_000, acc: 5 };

function upload(body: unknown) {
  return send(backend, `PUT /runs/${anId()}`, { token, body });
}

function refusalOf(field: string, status = 400) {
  return { status, message: expect.stringMatching(`^${field}: `) };
}

describe('a recording is refused, naming the field,', () => {
  it.each([
    ['an impossible latitude', 'route.1.lat', { route: [point, { ...point, lat: 91 }] }],
    ['an impossible longitude', 'route.0.lng', { route: [{ ...point, lng: -181 }] }],
    ['points out of order', 'route', { route: [point, { ...point, t: point.t - 1 }] }],
    ['a point in the far future', 'route', { route: [{ ...point, t: 1e17 }] }],
    ['a point timed in seconds', 'route.0.t', { route: [{ ...point, t: point.t / 1000 }] }],
    ['a point with no accuracy', 'route.0.acc', { route: [{ ...point, acc: undefined }] }],
    ['a route indoors', 'route', { mode: 'indoor', route: [point] }],
    ['a distance that overflows', 'meters', { meters: 2 ** 31 }],
    ['a negative distance', 'meters', { meters: -1 }],
    ['a distance in text', 'meters', { meters: '5000' }],
    ['no distance', 'meters', { meters: undefined }],
    ['steps that overflow', 'steps', { steps: 2 ** 31 }],
    ['a heart rate that overflows', 'avgHeartRate', { avgHeartRate: 2 ** 15 }],
    ['an end before its start', 'endedAt', { endedAt: '2026-06-10T06:59:59Z' }],
    ['a date over a year ahead', 'endedAt', { endedAt: daysFromNow(367) }],
    ['the year 0', 'startedAt', { startedAt: '0000-01-01T00:00:00Z' }],
    ['30 February', 'startedAt', { startedAt: '2026-02-30T07:00:00Z' }],
    ['a NUL character', 'sourceName', { sourceName: 'Gar\0min' }],
    ['half a character', 'externalId', { externalId: '\ud83d' }],
    ['an unknown source', 'source', { source: 'bicycle' }],
  ])('for %s', async (_fault, field, changes) => {
    const answer = await upload({ ...aRecording(), ...changes });

    expect(answer.body).toMatchObject(refusalOf(field));
  });

  it('for one point too many', async () => {
    const answer = await upload(aRecording({ route: times(LIMITS.routePoints + 1, () => point) }));

    expect(answer.body).toMatchObject({ message: 'route: must have at most 200000 points' });
  });
});

it('names only the first of a million bad points', async () => {
  const answer = await upload({ ...aRecording(), route: times(1_000_000, () => 0) });

  expect(answer.body).toMatchObject({
    message: 'route.0: Invalid input: expected object, received number',
  });
});

it('stores nothing of a recording for an unknown pet', async () => {
  const answer = await upload(aRecording({ petId: anId() }));

  expect(answer.status).toBe(404);
  expect((await api.getMe()).runs).toEqual([]);
});

it.each([
  ['POST /pets', 'name', { id: anId(), name: 'Bis\0cuit' }],
  ['POST /pets', 'name', { id: anId(), name: 'x'.repeat(21) }],
  ['POST /pets', 'name', { id: anId(), name: '   ' }],
  ['POST /pets', 'body', { id: anId(), name: 'Biscuit', coat: 'snow' }],
  ['PATCH /me', 'strideMeters', { strideMeters: 85 }],
  ['PATCH /me', 'body', { gems: 9999 }],
  [`PATCH /runs/${anId()}`, 'title', { title: 'a\0b' }],
  ['PATCH /runs/7', 'id', { title: 'Hills' }],
  ['POST /items/crown/buy', 'code', { petId: anId() }],
])('%s names %s as the fault in %j', async (path, field, body) => {
  expect((await send(backend, path, { token, body })).body).toMatchObject(refusalOf(field));
});

describe('a body', () => {
  it('is refused when deeply nested', async () => {
    const answer = await upload('['.repeat(1_000_000));

    expect(answer.body).toMatchObject({ status: 400, message: expect.stringContaining('nested') });
  });

  it('is refused when it holds more values than any route needs', async () => {
    const answer = await upload(`[${'{},'.repeat(2_000_000)}{}]`);

    expect(answer.body).toMatchObject({ status: 400, message: expect.stringContaining('values') });
  });

  it('may hold brackets and quotes in its text', async () => {
    const { api: otherApi } = await backend.signIn();
    const name = '"[[[[[[[[[{{{{{\\';

    expect(await otherApi.adoptPet({ id: anId(), name })).toMatchObject({ name });
  });

  it('is refused when too large', async () => {
    const body = { id: anId(), name: 'x'.repeat(LIMITS.bodyBytes) };

    const answer = await send(backend, 'POST /pets', { token, body });

    expect(answer.body).toMatchObject(refusalOf('body', 413));
  });

  it('is refused when it is not JSON', async () => {
    const answer = await upload('{"meters":');

    expect(answer.body).toMatchObject({ status: 400, message: expect.stringContaining('JSON') });
  });

  it('is refused under another content type', async () => {
    const headers = { 'content-type': 'text/plain' };

    const answer = await send(backend, 'PATCH /me', { token, headers, body: '{}' });

    expect(answer.body).toMatchObject({
      ...refusalOf('Content-Type', 415),
      code: 'invalid-request',
    });
  });

  it('is refused in another encoding, which would garble its text', async () => {
    const body = Buffer.from(JSON.stringify({ id: anId(), name: 'Zoë' }), 'latin1');

    const answer = await send(backend, 'POST /pets', { token, body });

    expect(answer.body).toMatchObject({ status: 400, message: expect.stringContaining('UTF-8') });
  });

  it('is not needed by a DELETE that declares JSON', async () => {
    expect((await send(backend, `DELETE /runs/${anId()}`, { token })).status).toBe(204);
  });
});

it.each([
  ['GET /nowhere', 404],
  ['GET /runs/%E0%A4%A', 400],
])('answers %s with the usual error body', async (path, status) => {
  const answer = await send(backend, path, { token });

  expect(answer.body).toEqual({ status, code: expect.any(String), message: expect.any(String) });
});
