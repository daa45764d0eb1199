import { AxiosError, type AxiosAdapter } from 'axios';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { createApiClient } from './client';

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

  it.each([200, 413])(
    "rejects a proxy's page with its status %d",
    async status => {
      const httpAdapter: AxiosAdapter = async config => {
        const response = {
          config,
          status,
          statusText: '',
          headers: {},
          data: '<html></html>',
        };
        if (status !== 200) {
          throw new AxiosError(
            'request failed',
            undefined,
            config,
            undefined,
            response,
          );
        }
        return response;
      };

      const request = createApiClient({
        apiUrl: 'https://api.example.test',
        httpAdapter,
      }).get('/workspace');

      await expect(request).rejects.toMatchObject({
        name: 'ApiError',
        status,
        body: undefined,
      });
    },
  );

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
