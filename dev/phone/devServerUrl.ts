import { getHost } from '../../model/url';

const DEV_SERVER_PORT = 8080;

/** The dev server runs on the machine that serves `bundleUrl`, or on localhost for an embedded bundle. */
export function getDevServerUrl(bundleUrl: string): string {
  const hostname = getHost(bundleUrl)?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${hostname}:${DEV_SERVER_PORT}`;
}
