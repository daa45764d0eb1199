import Config from 'react-native-config';

const HTTPS_ORIGIN_PATTERN = /^https:\/\/[a-z0-9.-]+$/;

export interface BuildConfig {
  apiUrl: string;
  sentryDsn?: string;
}

/** Returns the values of phone.env that the native build compiled in. */
export function readBuildConfig(): BuildConfig {
  const { API_URL: apiUrl = '', SENTRY_DSN: sentryDsn } = Config;
  if (!HTTPS_ORIGIN_PATTERN.test(apiUrl)) {
    throw new Error(
      `API_URL in phone.env must have the form https://host, got "${apiUrl}"`,
    );
  }
  return { apiUrl, sentryDsn };
}
