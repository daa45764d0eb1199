import type { Schemas } from '../../model/schemas';

export type ErrorBody = Schemas['ErrorBody'];
export type ErrorCode = Schemas['ErrorCode'];

/** A failed request. It holds no header or request body, so it is safe to report. */
export class ApiError extends Error {
  /**
   * @param status Absent after a network error or a timeout.
   * @param body Absent unless the response came from the API itself, not from a proxy.
   */
  constructor(
    operation: string,
    readonly status?: number,
    readonly body?: ErrorBody,
  ) {
    super(`${operation} failed: ${body?.code ?? status ?? 'no response'}`);
    this.name = 'ApiError';
  }
}

export function getErrorBody(error: unknown): ErrorBody | undefined {
  return error instanceof ApiError ? error.body : undefined;
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return getErrorBody(error)?.code === code;
}

/** A rejection handler for the deletion of a resource that may not exist. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
}

/** Whether the API gave no answer, so that the request may or may not have taken effect. */
export function isUnconfirmed(error: unknown): boolean {
  return error instanceof ApiError && error.body === undefined;
}

export function isRetryable(error: unknown): boolean {
  if (!(error instanceof ApiError)) {
    return false;
  }
  const { status = 0 } = error;
  const isClientError = status >= 400 && status < 500;
  return !isClientError || status === 408 || status === 429;
}
