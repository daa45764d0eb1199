import { onlineManager } from '@tanstack/react-query';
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

describe('after an unanswered request', () => {
  async function loseResponse(isServerDown: boolean) {
    const services = await startSessionWithCache();
    services.api.respondWithTimeout('get', '/workspace');
    if (isServerDown) {
      services.api.respondWithTimeout('get', '/healthz');
    }
    await getSession()
      .api.get('/workspace')
      .catch(() => {});
    await jest.advanceTimersByTimeAsync(0);
    return services;
  }

  it('stays online when the server answers the probe', async () => {
    await loseResponse(false);

    expect(onlineManager.isOnline()).toBe(true);
  });

  it('goes offline when the server is unreachable', async () => {
    await loseResponse(true);

    expect(onlineManager.isOnline()).toBe(false);
  });

  it('goes online again when the server returns', async () => {
    const services = await loseResponse(true);

    services.api.respond('get', '/healthz');
    await jest.advanceTimersByTimeAsync(5_000);

    expect(onlineManager.isOnline()).toBe(true);
  });
});
