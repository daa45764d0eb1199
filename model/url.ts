// React Native's URL class is partial. The optional group skips credentials, which can imitate a host.
const WEB_URL_PATTERN = /^https?:\/\/(?:[^/\\?#]*@)?([^/\\?#\s]+)\S*$/i;
const GOOGLE_SIGN_IN_HOST = 'accounts.google.com';

/** Returns the host without "www.", or undefined unless `url` is an HTTP or HTTPS URL. */
export function getHost(url: string): string | undefined {
  return WEB_URL_PATTERN.exec(url)?.[1]
    ?.toLowerCase()
    .replace(/^www\./, '');
}

export function isSecureUrl(url: string): boolean {
  return url.startsWith('https://');
}

/** Google refuses to sign users in from a web view. */
export function isGoogleSignInUrl(url: string): boolean {
  return getHost(url) === GOOGLE_SIGN_IN_HOST;
}
