import { USER_ID } from '@kilopaw/rules/testing';

import { aPhone, RUNNER } from '@/test/support/phone';
import { queueRun, reconnect, syncStatesOn } from '@/test/support/queued-runs';

const authStatusOf = (phone) => phone.services.auth.store.getState().status;
const tracesOfUser = (phone) =>
  [...phone.disk.values].filter((entry) => entry.join().includes(USER_ID)).map(([key]) => key);
const ONLY_THE_MARK = [`erased/${USER_ID}`];

async function anExpiredPhoneWithTwoRuns() {
  const phone = await aPhone();
  phone.standIns.network.setOffline(true);
  await queueRun(phone, 1);
  await queueRun(phone, 2);
  phone.server.expireSessions();
  await reconnect(phone);
  return phone;
}

describe('an expired sign-in', () => {
  it('is renewed unnoticed while the refresh token holds', async () => {
    const phone = await aPhone();
    phone.server.expireAccessTokens();

    await queueRun(phone);

    expect(syncStatesOn(phone)).toEqual(['synced']);
  });

  it('is still known as expired after a restart', async () => {
    const phone = await anExpiredPhoneWithTwoRuns();

    await phone.restart();

    expect(authStatusOf(phone)).toBe('expired');
  });

  it('is noticed once a keychain that was locked at the start opens', async () => {
    const phone = await anExpiredPhoneWithTwoRuns();
    phone.standIns.tokenStore.setLocked(true);
    await phone.restart();

    phone.standIns.tokenStore.setLocked(false);
    phone.standIns.lifecycle.setForeground(true);
    await phone.settle();

    expect(authStatusOf(phone)).toBe('expired');
  });

  it('uploads its pending runs when the runner signs in again', async () => {
    const phone = await anExpiredPhoneWithTwoRuns();

    await phone.signIn();

    expect(phone.onServer().runs).toHaveLength(2);
  });

  it('never gives its pending runs to whoever signs in next', async () => {
    const phone = await anExpiredPhoneWithTwoRuns();

    await phone.signIn('another');

    expect([...phone.view().runs, ...phone.server.accountOf('another').get().runs]).toEqual([]);
  });
});

it('does not take a locked keychain for a sign-out', async () => {
  const phone = await aPhone();
  phone.standIns.tokenStore.setLocked(true);

  await phone.restart();

  expect(authStatusOf(phone)).toBe('signed-in');
});

describe('signing out', () => {
  it('works offline', async () => {
    const phone = await aPhone();
    phone.standIns.network.setOffline(true);

    await phone.services.auth.signOut();
    await phone.restart();

    expect(authStatusOf(phone)).toBe('signed-out');
  });

  it('takes the cached account off the phone', async () => {
    const phone = await aPhone();

    await phone.services.auth.signOut();
    await phone.settle();

    expect([...phone.disk.values.values()].join()).not.toContain('Biscuit');
  });

  it('keeps a recording that arrives afterwards for its owner’s next sign-in', async () => {
    const phone = await aPhone();
    await phone.services.auth.signOut();
    await queueRun(phone);
    await phone.restart();

    await phone.signIn();

    expect(phone.onServer().runs).toHaveLength(1);
  });
});

describe('deleting the account', () => {
  it('erases it on the server', async () => {
    const phone = await aPhone();

    await phone.services.sync.deleteAccount();

    expect(phone.server.hasAccount(RUNNER)).toBe(false);
  });

  it('leaves only a mark on the phone', async () => {
    const phone = await aPhone();
    phone.server.switches.refusals = [{ request: 'PUT', code: 'invalid-request' }];
    await queueRun(phone);

    await phone.services.sync.deleteAccount();
    await phone.settle();

    expect(tracesOfUser(phone)).toEqual(ONLY_THE_MARK);
  });

  it('does not store a recording of theirs that arrives afterwards', async () => {
    const phone = await aPhone();
    await phone.services.sync.deleteAccount();

    await queueRun(phone);

    expect(tracesOfUser(phone)).toEqual(ONLY_THE_MARK);
  });

  it('clears the phone even if the server’s reply is lost', async () => {
    const phone = await aPhone();
    phone.server.switches.loseRepliesTo = 'DELETE /me';

    await phone.services.sync.deleteAccount();
    await phone.settle();

    expect(tracesOfUser(phone)).toEqual(ONLY_THE_MARK);
  });

  it('clears the phone even if the keychain is locked by then', async () => {
    const phone = await aPhone();
    vi.spyOn(phone.standIns.tokenStore, 'clear').mockRejectedValue(new Error('Locked'));

    await phone.services.sync.deleteAccount();
    await phone.settle();

    expect(tracesOfUser(phone)).toEqual(['stand-in/keychain', ...ONLY_THE_MARK]);
  });

  it('is finished at the next start if the app is killed halfway', async () => {
    const phone = await aPhone();
    phone.server.switches.refusals = [{ request: 'PUT', code: 'invalid-request' }];
    await queueRun(phone);
    vi.spyOn(phone.standIns.storage, 'remove').mockImplementationOnce(async () => phone.kill());
    void phone.services.sync.deleteAccount();
    await phone.settle();

    await phone.open();

    expect(tracesOfUser(phone)).toEqual(ONLY_THE_MARK);
  });

  it('keeps pending runs when the server cannot be reached', async () => {
    const phone = await aPhone();
    phone.standIns.network.setOffline(true);
    await queueRun(phone);

    await expect(phone.services.sync.deleteAccount()).rejects.toThrow();
    await phone.restart();

    expect(syncStatesOn(phone)).toEqual(['pending']);
  });
});
