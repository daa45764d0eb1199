import type { Breadcrumb, ErrorEvent } from '@sentry/react-native';

const PLACEHOLDER = '[redacted]';

/** Holds a whole report. `Linking` quotes the URL in its errors. */
const MAILTO_URL_PATTERN = /mailto:\S+/gi;
const URL_QUERY_PATTERN = /(:\/\/[^\s?#]*)[?#]\S*/g;
const EMAIL_ADDRESS_PATTERN = /[^\s@]+@[^\s@]+/g;
const BEARER_TOKEN_PATTERN = /Bearer \S+|eyJ[\w.-]+/g;
/** The base32 token of a link that signs in to the website. */
const WEB_LINK_TOKEN_PATTERN = /[A-Z2-7]{26,}/g;
const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/g;

export function redactText(text: string): string {
  return text
    .replace(MAILTO_URL_PATTERN, PLACEHOLDER)
    .replace(URL_QUERY_PATTERN, '$1')
    .replace(EMAIL_ADDRESS_PATTERN, PLACEHOLDER)
    .replace(BEARER_TOKEN_PATTERN, PLACEHOLDER)
    .replace(WEB_LINK_TOKEN_PATTERN, PLACEHOLDER)
    .replace(SIGN_IN_CODE_PATTERN, PLACEHOLDER);
}

/** Keeps only requests: console and touch breadcrumbs can hold any text that the user typed. */
export function redactBreadcrumb(breadcrumb: Breadcrumb): Breadcrumb | null {
  const { type, category, level, timestamp, data } = breadcrumb;
  if (type !== 'http' || !data?.url) {
    return null;
  }
  return {
    type,
    category,
    level,
    timestamp,
    data: {
      method: data.method,
      url: redactText(data.url),
      status_code: data.status_code,
    },
  };
}

export function redactEvent(event: ErrorEvent): ErrorEvent {
  const { message, exception, breadcrumbs } = event;
  return {
    ...event,
    user: undefined,
    request: undefined,
    extra: undefined,
    message: message && redactText(message),
    exception: exception && {
      values: exception.values?.map(error => ({
        ...error,
        value: error.value && redactText(error.value),
      })),
    },
    // Native breadcrumbs join an event without passing through `beforeBreadcrumb`.
    breadcrumbs: breadcrumbs?.flatMap(
      breadcrumb => redactBreadcrumb(breadcrumb) ?? [],
    ),
  };
}
