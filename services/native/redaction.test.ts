import { redactBreadcrumb, redactEvent, redactText } from './redaction';

describe('redactText', () => {
  it.each([
    ['no account for ana+music@example.test', 'no account for [redacted]'],
    ['code 482913 expired', 'code [redacted] expired'],
    ['header Bearer token-1', 'header [redacted]'],
    ['token eyJhbGc.eyJzdWI.c2ln', 'token [redacted]'],
    [
      'https://example.test/web/links/ABCDEFGHIJKLMNOPQRSTUV2345',
      'https://example.test/web/links/[redacted]',
    ],
    [
      'open https://example.test/a?token=1 failed',
      'open https://example.test/a failed',
    ],
    ['https://example.test/a#token', 'https://example.test/a'],
    ['open mailto:?subject=Hi&body=My%20report', 'open [redacted]'],
    ['get /releases/{id} failed: 503', 'get /releases/{id} failed: 503'],
  ])('turns %p into %p', (text, expected) => {
    expect(redactText(text)).toBe(expected);
  });
});

describe('redactBreadcrumb', () => {
  it.each(['console', 'touch', 'ui.click'])(
    'drops a %s breadcrumb',
    category => {
      expect(redactBreadcrumb({ category, message: 'My report' })).toBeNull();
    },
  );

  it('keeps only the method, path and status of a request', () => {
    const breadcrumb = redactBreadcrumb({
      type: 'http',
      message: 'My report',
      data: {
        method: 'POST',
        url: 'https://example.test/reports?cursor=1',
        status_code: 500,
        body: 'My report',
      },
    });

    expect(breadcrumb).toEqual({
      type: 'http',
      data: {
        method: 'POST',
        url: 'https://example.test/reports',
        status_code: 500,
      },
    });
  });
});

describe('redactEvent', () => {
  it('removes the user, the request and extra data', () => {
    const event = redactEvent({
      type: undefined,
      release: '1.0',
      user: { email: 'ana@example.test' },
      request: { headers: { Authorization: 'Bearer token-1' } },
      extra: { body: 'My report' },
    });

    expect(event).toEqual({ release: '1.0' });
  });

  it('redacts the text of the message and of each exception', () => {
    const event = redactEvent({
      type: undefined,
      message: 'code 482913',
      exception: { values: [{ type: 'Error', value: 'ana@example.test' }] },
    });

    expect(event).toEqual({
      message: 'code [redacted]',
      exception: { values: [{ type: 'Error', value: '[redacted]' }] },
    });
  });

  it('drops the native breadcrumbs that were merged into the event', () => {
    const event = redactEvent({
      type: undefined,
      breadcrumbs: [{ type: 'user', data: { title: 'ana@example.test' } }],
    });

    expect(event.breadcrumbs).toEqual([]);
  });
});
