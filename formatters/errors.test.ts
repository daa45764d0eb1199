import { ApiError } from '../services/api/ApiError';
import { formatWriteError } from './errors';

describe('formatWriteError', () => {
  it.each([
    {
      name: 'says that nothing was changed after a definite failure',
      error: new ApiError('post', 500, { code: 'internal_error', message: '' }),
      expected: "Couldn't request deletion. Nothing was changed. Try again.",
    },
    {
      name: 'gives the next step for a known code',
      error: new ApiError('post', 403, { code: 'read_only', message: '' }),
      expected:
        "Couldn't request deletion. Nothing was changed. Renew your plan on the website first.",
    },
    {
      name: 'says that the result is unconfirmed after a timeout',
      error: new ApiError('post'),
      expected:
        "We tried to request deletion but got no answer, so it's unconfirmed. Check your connection and try again.",
    },
  ])('$name', ({ error, expected }) => {
    expect(formatWriteError('request deletion', error)).toBe(expected);
  });
});
