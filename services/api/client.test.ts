import type { AxiosAdapter } from 'axios';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { ApiError, isRetryable, isUnconfirmed } from './ApiError';
import { createApiClient } from './client';
import { fetchAllPages } from './fetchAllPages';

describe('createApiClient', () => {
  it('sends the token as a bearer header', async () => {
    const services = createFakeServices();

    await createApiClient(services, { token: 'token-9' }).get('/workspace');

    expect(services.api.getRequests('get', '/workspace')[0].token).toBe(
      'token-9',
    );
  });

  it('encodes path parameters', async () => {
    const services = createFakeServices();

    await createApiClient(services).get('/releases/{id}', {
      path: { id: '../workspace' },
    });

    expect(services.api.getRequests('get', '/releases/{id}')[0].path).toEqual({
      id: '..%2Fworkspace',
    });
  });

  it('times out after 15 seconds', async () => {
    const httpAdapter = jest
      .fn()
      .mockResolvedValue({ status: 204 }) satisfies AxiosAdapter;

    await createApiClient({
      apiUrl: 'https://api.example.test',
      httpAdapter,
    }).get('/healthz');

    expect(httpAdapter).toHaveBeenCalledWith(
      expect.objectContaining({ timeout: 15_000 }),
    );
  });

  it('rejects with the error body of the API', async () => {
    const services = createFakeServices();
    services.api.respondWithError('get', '/workspace', 403, {
      code: 'read_only',
    });

    const request = createApiClient(services).get('/workspace');

    await expect(request).rejects.toMatchObject({
      status: 403,
      body: { code: 'read_only' },
    });
  });
});

describe('ApiError', () => {
  it.each([
    {
      name: 'a timeout',
      status: undefined,
      code: undefined,
      expected: { unconfirmed: true, retryable: true },
    },
    {
      name: "a proxy's 504",
      status: 504,
      code: undefined,
      expected: { unconfirmed: true, retryable: true },
    },
    {
      name: "the API's 500",
      status: 500,
      code: 'internal_error',
      expected: { unconfirmed: false, retryable: true },
    },
    {
      name: 'a 429',
      status: 429,
      code: 'too_many_requests',
      expected: { unconfirmed: false, retryable: true },
    },
    {
      name: 'a 403',
      status: 403,
      code: 'read_only',
      expected: { unconfirmed: false, retryable: false },
    },
  ] as const)('classifies $name', ({ status, code, expected }) => {
    const error = new ApiError(
      'post /moves',
      status,
      code && { code, message: code },
    );

    expect({
      unconfirmed: isUnconfirmed(error),
      retryable: isRetryable(error),
    }).toEqual(expected);
  });
});

describe('fetchAllPages', () => {
  it('joins the items of every page', async () => {
    const items = await fetchAllPages(async ({ cursor }) =>
      cursor === 'page-2'
        ? { items: [3], nextCursor: null }
        : { items: [1, 2], nextCursor: 'page-2' },
    );

    expect(items).toEqual([1, 2, 3]);
  });
});
