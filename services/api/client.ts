import axios, { isAxiosError } from 'axios';
import type { Services } from '../types';
import { ApiError, type ErrorBody } from './ApiError';
import type { Method, RouteRequest } from './routeTypes';

const REQUEST_TIMEOUT_MS = 15_000;

/** Typed by route: `api.get('/releases/{id}', { path: { id } })`. Failures reject with `ApiError`. */
export type ApiClient = { [M in Method]: RouteRequest<M> };

interface ClientOptions {
  token?: string;
  onError?(error: ApiError): void;
}

interface UntypedRequestOptions {
  path?: Record<string, string>;
  query?: object;
  body?: object;
}

export function createApiClient(
  { apiUrl, httpAdapter }: Pick<Services, 'apiUrl' | 'httpAdapter'>,
  { token, onError }: ClientOptions = {},
): ApiClient {
  const http = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    // By default, axios resolves a body that is not JSON, such as a proxy's page, as a string.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  function createRouteRequest<M extends Method>(method: M): RouteRequest<M> {
    async function sendRequest(
      route: string,
      { path = {}, query, body }: UntypedRequestOptions = {},
    ): Promise<unknown> {
      try {
        const response = await http.request({
          method,
          url: fillRoute(route, path),
          params: query,
          data: body,
        });
        return response.data;
      } catch (error) {
        if (!isAxiosError<ErrorBody | undefined>(error)) {
          throw error;
        }
        const { status, data } = error.response ?? {};
        const apiError = new ApiError(
          `${method} ${route}`,
          status,
          data?.code ? data : undefined,
        );
        onError?.(apiError);
        throw apiError;
      }
    }
    return sendRequest as RouteRequest<M>;
  }

  return {
    get: createRouteRequest('get'),
    post: createRouteRequest('post'),
    patch: createRouteRequest('patch'),
    delete: createRouteRequest('delete'),
  };
}

function fillRoute(route: string, parameters: Record<string, string>): string {
  return Object.entries(parameters).reduce(
    (url, [name, value]) => url.replace(`{${name}}`, encodeURIComponent(value)),
    route,
  );
}
