import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { ErrorBody } from '../../services/api/ApiError';
import type {
  Method,
  RequestOptions,
  ResponseBody,
  Route,
} from '../../services/api/routeTypes';

type Responder<M extends Method, R extends Route<M>> = (
  request: RequestOptions<M, R>,
) => ResponseBody<M, R> | Promise<ResponseBody<M, R>>;

interface RecordedRequest {
  path: object | undefined;
  query: object | undefined;
  body: unknown;
  token: string | undefined;
}

interface Endpoint {
  pattern: RegExp;
  requests: RecordedRequest[];
  respond(request: RecordedRequest): unknown;
}

/** Thrown by a responder to answer with an error. */
export class ErrorResponse {
  constructor(
    readonly status: number,
    readonly body: Omit<ErrorBody, 'message'>,
  ) {}
}

/** Thrown by a responder to lose the response. */
class NoResponse {}

/** Answers the app's requests in place of the network, typed by the OpenAPI contract. */
export class FakeApi {
  private readonly endpoints = new Map<string, Endpoint>();

  /** Sets the route's response: a body, or a function of the request. */
  respond<M extends Method, R extends Route<M>>(
    method: M,
    route: R,
    response?: ResponseBody<M, R> | Responder<M, R>,
  ) {
    const key = `${method} ${route}`;
    this.endpoints.set(key, {
      pattern: new RegExp(`^${key.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
      requests: this.endpoints.get(key)?.requests ?? [],
      respond:
        typeof response === 'function'
          ? (response as Endpoint['respond'])
          : () => response,
    });
  }

  respondWithError<M extends Method>(
    method: M,
    route: Route<M>,
    status = 500,
    body: ErrorResponse['body'] = { code: 'internal_error' },
  ) {
    this.respond(method, route, () =>
      Promise.reject(new ErrorResponse(status, body)),
    );
  }

  respondWithTimeout<M extends Method>(method: M, route: Route<M>) {
    this.respond(method, route, () => Promise.reject(new NoResponse()));
  }

  /** Leaves the route's requests pending, for loading and busy states. */
  withholdResponse<M extends Method>(method: M, route: Route<M>) {
    this.respond(method, route, () => new Promise<never>(() => {}));
  }

  getRequests<M extends Method>(method: M, route: Route<M>) {
    const endpoint = this.endpoints.get(`${method} ${route}`);
    if (!endpoint) {
      throw new Error(
        `${method} ${route} has no response, so its requests are not recorded`,
      );
    }
    return endpoint.requests;
  }

  readonly adapter: AxiosAdapter = async config => {
    try {
      return createResponse(config, 200, await this.handleRequest(config));
    } catch (error) {
      if (error instanceof NoResponse) {
        throw new AxiosError('timeout', AxiosError.ETIMEDOUT, config);
      }
      if (error instanceof ErrorResponse) {
        const response = createResponse(config, error.status, {
          message: error.body.code,
          ...error.body,
        });
        throw new AxiosError(
          'request failed',
          undefined,
          config,
          undefined,
          response,
        );
      }
      throw error;
    }
  };

  private handleRequest({
    method,
    url,
    params,
    data,
    headers,
  }: InternalAxiosRequestConfig) {
    for (const endpoint of this.endpoints.values()) {
      const match = endpoint.pattern.exec(`${method} ${url}`);
      if (match) {
        const request = {
          path: match.groups && { ...match.groups },
          query: params,
          body: data && JSON.parse(data),
          token: headers.Authorization?.toString().replace('Bearer ', ''),
        };
        endpoint.requests.push(request);
        return endpoint.respond(request);
      }
    }
    throw new ErrorResponse(404, { code: 'not_found' });
  }
}

function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  body: unknown,
): AxiosResponse {
  return {
    config,
    status,
    statusText: '',
    headers: {},
    data: JSON.stringify(body),
  };
}
