import { createFakeServices } from '../../test/fakes/createFakeServices';
import { buildPushMessage } from '../../test/fixtures/pushMessages';
import { buildWorkspace } from '../../test/fixtures/workspace';
import { queryKeys } from '../cache/queryKeys';
import { startRuntime, type Runtime } from '../runtime';
import type { Session } from './openSession';

let runtime: Runtime;

afterEach(() => runtime.stop());

function getSession() {
  return runtime.sessionManager.store.getState().session as Session;
}

function getCachedReleases() {
  return getSession().queryClient.getQueryData(queryKeys.releases('artist-1'));
}

async function startSessionWithCache() {
  const services = createFakeServices();
  runtime = await startRuntime(services);
  getSession().queryClient.setQueryData(queryKeys.releases('artist-1'), [
    'Undertow',
  ]);
  return services;
}

/** Ends the first account's session with a 401 to one queued write. */
async function expireSessionWithPendingWrite() {
  const services = await startSessionWithCache();
  services.api.respondWithError('patch', '/prefs', 401, {
    code: 'unauthorized',
  });
  getSession().writeQueue.enqueue({
    type: 'updatePrefs',
    changes: { theme: 'dark' },
  });
  await jest.advanceTimersByTimeAsync(0);
  services.api.respond('patch', '/prefs', buildWorkspace().prefs);
  return services;
}

/** Signs out while the first of two queued writes is in flight. */
async function signOutDuringReplay() {
  const services = await startSessionWithCache();
  const { writeQueue } = getSession();
  services.api.respond('patch', '/prefs', async () => {
    await runtime.sessionManager.signOut('user');
    return buildWorkspace().prefs;
  });
  writeQueue.enqueue({ type: 'updatePrefs', changes: { theme: 'dark' } });
  writeQueue.enqueue({ type: 'updatePrefs', changes: { pushOn: true } });
  await jest.advanceTimersByTimeAsync(0);
  return services;
}

async function signIn(accountId: string) {
  await runtime.sessionManager.signIn({ accountId, token: 'token-2' });
  await jest.advanceTimersByTimeAsync(0);
}

describe('after a 401', () => {
  it('signs out with the reason', async () => {
    await expireSessionWithPendingWrite();

    expect(runtime.sessionManager.store.getState()).toEqual({
      session: undefined,
      signOutReason: 'expired',
    });
  });

  it('removes the token', async () => {
    const services = await expireSessionWithPendingWrite();

    expect(services.tokenStorage.credentials).toBeNull();
  });

  it.each([
    { accountId: 'account-1', expectedReleases: ['Undertow'] },
    { accountId: 'account-2', expectedReleases: undefined },
  ])(
    'restores the cache only for the same account: $accountId',
    async ({ accountId, expectedReleases }) => {
      await expireSessionWithPendingWrite();

      await signIn(accountId);

      expect(getCachedReleases()).toEqual(expectedReleases);
    },
  );

  it.each([
    { accountId: 'account-1', expectedTokens: ['token-1', 'token-2'] },
    { accountId: 'account-2', expectedTokens: ['token-1'] },
  ])(
    'replays the write only for the same account: $accountId',
    async ({ accountId, expectedTokens }) => {
      const services = await expireSessionWithPendingWrite();

      await signIn(accountId);

      expect(
        services.api.getRequests('patch', '/prefs').map(({ token }) => token),
      ).toEqual(expectedTokens);
    },
  );

  it("erases the first account's data when another signs in", async () => {
    const services = await expireSessionWithPendingWrite();

    await signIn('account-2');

    expect(await services.keyValueStorage.getAllKeys()).not.toContainEqual(
      expect.stringContaining('account-1'),
    );
  });
});

describe('SessionManager', () => {
  it.each(['user', 'deleted'] as const)(
    'erases stored data on a sign-out with reason %s',
    async reason => {
      const services = await startSessionWithCache();

      await runtime.sessionManager.signOut(reason);

      expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
    },
  );

  it("removes the account's notifications on a sign-out", async () => {
    const { push } = await startSessionWithCache();
    await push.displayMessage(buildPushMessage());

    await runtime.sessionManager.signOut('user');

    expect(push.store.getState().displayedMessages).toEqual([]);
  });

  it('erases stored data although the keychain fails', async () => {
    const services = await startSessionWithCache();
    jest
      .spyOn(services.tokenStorage, 'clear')
      .mockRejectedValue(new Error('keychain unavailable'));

    await runtime.sessionManager.signOut('user');

    expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
  });

  it('signs in although storage fails', async () => {
    const services = await startSessionWithCache();
    jest
      .spyOn(services.keyValueStorage, 'removeMany')
      .mockRejectedValue(new Error('disk I/O error'));

    await signIn('account-2');

    expect(getSession().accountId).toBe('account-2');
  });

  it('sends no further write after a sign-out during replay', async () => {
    const services = await signOutDuringReplay();

    expect(services.api.getRequests('patch', '/prefs')).toHaveLength(1);
  });

  it('stores nothing when a write is answered after a sign-out', async () => {
    const services = await signOutDuringReplay();

    expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
  });

  it('stores nothing when a query is answered after a sign-out', async () => {
    const services = await startSessionWithCache();
    const { queryClient } = getSession();
    await runtime.sessionManager.signOut('user');

    queryClient.setQueryData(queryKeys.workspace(), buildWorkspace());

    expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
  });

  it('ignores a late 401 to an earlier session', async () => {
    const services = await startSessionWithCache();
    const earlierApi = getSession().api;
    await signIn('account-2');
    services.api.respondWithError('get', '/workspace', 401, {
      code: 'unauthorized',
    });

    await earlierApi.get('/workspace').catch(() => {});

    expect(getSession().token).toBe('token-2');
  });
});
