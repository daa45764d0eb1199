import { ApiError, isRetryable, isUnconfirmed } from './ApiError';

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
      name: "a proxy's 408",
      status: 408,
      code: undefined,
      expected: { unconfirmed: true, retryable: true },
    },
    {
      name: "a proxy's 413",
      status: 413,
      code: undefined,
      expected: { unconfirmed: true, retryable: false },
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
