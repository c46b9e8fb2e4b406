import { anAccount } from '@kilopaw/rules/testing';

import {
  aClient,
  expiredOnce,
  noNetwork,
  portalPage,
  problem,
  sessionNumber,
} from './scripted-server';

const refuseRefresh = () => problem(401, 'session-expired');

describe('an expired access token', () => {
  it('is refreshed, and the call is made again', async () => {
    const { user } = aClient(expiredOnce());

    expect(await user.getMe()).toEqual(anAccount());
  });

  it('is replaced in the keychain', async () => {
    const { user, keychain } = aClient(expiredOnce());

    await user.getMe();

    expect(keychain.session).toEqual(sessionNumber(2));
  });

  it('is refreshed once for calls at the same moment', async () => {
    const { user, refreshCount } = aClient(expiredOnce());

    await Promise.all([user.getMe(), user.getMe(), user.getMe()]);

    expect(refreshCount()).toBe(1);
  });

  it('is not refreshed again for a 401 that arrives after the refresh', async () => {
    const server = expiredOnce();
    const { user, requests, refreshCount } = aClient(async (request) => {
      if (requests.length === 1) await user.getMe();
      return server(request);
    });

    await user.getMe();

    expect(refreshCount()).toBe(1);
  });

  it('is refreshed only once a call, even if the new token is refused too', async () => {
    const { user, refreshCount } = aClient(({ url }) =>
      url.endsWith('/refresh') ? Response.json(sessionNumber(2)) : problem(401, 'unauthorized'),
    );

    await expect(user.getMe()).rejects.toMatchObject({ status: 401 });
    expect(refreshCount()).toBe(1);
  });
});

describe('the session', () => {
  it('expires, once, when the server refuses the refresh', async () => {
    const { user, onSessionExpired } = aClient(expiredOnce(refuseRefresh));

    await Promise.allSettled([user.getMe(), user.getMe()]);

    expect(onSessionExpired).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['no network', noNetwork, 0],
    ['a server error', () => problem(500, 'internal'), 500],
    ['the rate limit', () => problem(429, 'rate-limited'), 429],
    ["a captive portal's 401", () => portalPage(401), 0],
    ["a captive portal's 200", () => portalPage(200), 0],
  ])('outlives a refresh that meets %s', async (_trouble, answerRefresh, status) => {
    const { user, onSessionExpired } = aClient(expiredOnce(answerRefresh));

    await expect(user.getMe()).rejects.toMatchObject({ status });
    expect(onSessionExpired).not.toHaveBeenCalled();
  });

  it('outlives a keychain that cannot be read', async () => {
    const { user, keychain, onSessionExpired } = aClient(expiredOnce());
    keychain.canRead = false;

    await expect(user.getMe()).rejects.toMatchObject({ status: 0, code: 'keychain' });
    expect(onSessionExpired).not.toHaveBeenCalled();
  });

  it('is not brought back by a refresh that ends after signing out', async () => {
    const { user, keychain } = aClient(
      expiredOnce(() => {
        keychain.session = null;
        return Response.json(sessionNumber(2));
      }),
    );

    await Promise.allSettled([user.getMe()]);

    expect(keychain.session).toBeNull();
  });

  it('of a new sign-in is not ended by a late refusal of the old one', async () => {
    const { user, keychain, onSessionExpired } = aClient(
      expiredOnce(() => {
        keychain.session = sessionNumber(7);
        return refuseRefresh();
      }),
    );

    await user.getMe();

    expect(onSessionExpired).not.toHaveBeenCalled();
  });
});

describe('tokens that the keychain fails to store', () => {
  it('are used from memory', async () => {
    const { user, keychain, refreshCount } = aClient(expiredOnce());
    keychain.canWrite = false;

    await user.getMe();
    await user.getMe();

    expect(refreshCount()).toBe(1);
  });

  it('are stored at the first call after it recovers', async () => {
    const { user, keychain } = aClient(expiredOnce());
    keychain.canWrite = false;
    await user.getMe();
    keychain.canWrite = true;

    await user.getMe();

    expect(keychain.session).toEqual(sessionNumber(2));
  });
});

it("sends nothing for one runner with another's session", async () => {
  const { api, requests } = aClient(expiredOnce());

  await expect(api.asUser('someone-else').getMe()).rejects.toMatchObject({ status: 401 });
  expect(requests).toEqual([]);
});
