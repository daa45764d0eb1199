import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from './crashReporter';
import { redactBreadcrumb, redactEvent } from './redaction';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));

const DSN = 'https://key@sentry.example.test/1';

beforeEach(() => jest.clearAllMocks());

describe('createCrashReporter', () => {
  it.each([undefined, ''])('does not start Sentry when the DSN is %p', dsn => {
    createCrashReporter(dsn);

    expect(Sentry.init).not.toHaveBeenCalled();
  });

  it('starts Sentry with redaction', () => {
    createCrashReporter(DSN);

    expect(Sentry.init).toHaveBeenCalledWith(
      expect.objectContaining({
        dsn: DSN,
        beforeSend: redactEvent,
        beforeBreadcrumb: redactBreadcrumb,
        enableNetworkBreadcrumbs: false,
      }),
    );
  });

  it('reports an error to Sentry', () => {
    const error = new Error('render failed');

    createCrashReporter(DSN).reportError(error);

    expect(Sentry.captureException).toHaveBeenCalledWith(error);
  });
});
