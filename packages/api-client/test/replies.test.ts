import { anAccount, anId, aRecording, routeFor, USER_ID } from '@kilopaw/rules/testing';
import { vi } from 'vitest';

import type { UserApi } from '../src';
import { aClient, noNetwork, portalPage, problem } from './scripted-server';

const JSON_TYPE = { 'content-type': 'application/json' };

it('returns the same account object when the server answers 304 to its ETag', async () => {
  const { api } = aClient(({ headers }) =>
    headers.get('if-none-match') === 'W/"1"'
      ? new Response(null, { status: 304 })
      : Response.json(anAccount(), { headers: { etag: 'W/"1"' } }),
  );
  const first = await api.asUser(USER_ID).getMe();

  expect(await api.asUser(USER_ID).getMe()).toBe(first);
});

it("throws the server's refusal with its status, code and message", async () => {
  const { user } = aClient(() => problem(422, 'not-enough-gems'));

  await expect(user.buyItem('weather-rain', anId())).rejects.toMatchObject({
    status: 422,
    code: 'not-enough-gems',
    message: 'The server says not-enough-gems.',
  });
});

it('passes on how long a 429 asks to wait', async () => {
  const { user } = aClient(() => problem(429, 'rate-limited', { 'retry-after': '42' }));

  await expect(user.getMe()).rejects.toMatchObject({ status: 429, retryAfterSeconds: 42 });
});

it('gives status 0 when there is no network', async () => {
  const { user } = aClient(noNetwork);

  await expect(user.getMe()).rejects.toMatchObject({ status: 0, code: 'offline' });
});

it("keeps the status of a proxy's error page", async () => {
  const { user } = aClient(() => portalPage(502));

  await expect(user.getMe()).rejects.toMatchObject({ status: 502, code: 'unavailable' });
});

describe.each([
  ['an upload', (user: UserApi) => user.putRun(anId(), aRecording())],
  ['a deletion', (user: UserApi) => user.deleteRun(anId())],
  ['a download', (user: UserApi) => user.downloadGpx(anId())],
])('%s neither succeeds nor is refused', (_call, call) => {
  it.each([
    ['a page with 200', () => portalPage(200)],
    ['a page with 403', () => portalPage(403)],
    ['a page with 410', () => portalPage(410)],
    ['other JSON with 200', () => Response.json({ loggedIn: false })],
    ['other JSON with 409', () => Response.json({ loggedIn: false }, { status: 409 })],
    ['an empty 200', () => new Response('', { headers: { ...JSON_TYPE, 'content-length': '0' } })],
  ])('when a captive portal sends %s', async (_reply, answer) => {
    await expect(call(aClient(answer).user)).rejects.toMatchObject({
      status: 0,
      code: 'bad-reply',
    });
  });
});

describe('time-outs', () => {
  const neverAnswer = () => new Promise<Response>(() => undefined);

  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  async function outcomeAfter(seconds: number, call: Promise<unknown>) {
    let outcome = 'still waiting';
    call.catch((error) => (outcome = error.code));
    await vi.advanceTimersByTimeAsync(seconds * 1000);
    return outcome;
  }

  it('end a call that gets no answer', async () => {
    const { user } = aClient(neverAnswer);

    expect(await outcomeAfter(15, user.deleteRun(anId()))).toBe('timeout');
  });

  it('abort the request', async () => {
    const { user, requests } = aClient(neverAnswer);

    await outcomeAfter(15, user.deleteRun(anId()));

    expect(requests[0]?.signal.aborted).toBe(true);
  });

  it('end a call whose body stalls', async () => {
    const { user } = aClient(() => new Response(new ReadableStream(), { headers: JSON_TYPE }));

    expect(await outcomeAfter(30, user.getMe())).toBe('timeout');
  });

  it("leave a marathon's upload over a minute", async () => {
    const { user } = aClient(neverAnswer);
    const marathon = aRecording({ meters: 42_195 });

    const upload = user.putRun(anId(), { ...marathon, route: routeFor(marathon) });

    expect(await outcomeAfter(60, upload)).toBe('still waiting');
  });
});
