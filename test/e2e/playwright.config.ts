import { defineConfig } from '@playwright/test';
import which from 'which';
import {
  API_URL,
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
} from './support/environment';

const ROOT_DIRECTORY = '../..';
const VITE_OPTIONS = '--config dev/preview/vite.config.mts';
/** Covers a Go build with an empty cache. */
const STARTUP_TIMEOUT_MS = 900_000;
const TEST_TIMEOUT_MS = 240_000;
const STEP_TIMEOUT_MS = 45_000;

export default defineConfig({
  outputDir: `${ROOT_DIRECTORY}/out/playwright/${SERVER_ENVIRONMENT.PORT}`,
  // Every test resets the one server.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: TEST_TIMEOUT_MS,
  expect: { timeout: STEP_TIMEOUT_MS },
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: STEP_TIMEOUT_MS,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    contextOptions: { reducedMotion: 'reduce' },
    // Chromium treats a page that a test serves itself as public, and would block its requests to localhost.
    permissions: ['local-network-access'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // An emulated GPU and two address bar renderers per test cost more CPU time than the app.
      args: [
        '--disable-gpu',
        '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup',
      ],
    },
  },
  webServer: [
    {
      name: 'server',
      command: 'go -C server run ./dev',
      url: `${API_URL}/readyz`,
    },
    {
      name: 'preview',
      command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS}`,
      url: PREVIEW_URL,
    },
  ].map(server => ({
    ...server,
    cwd: ROOT_DIRECTORY,
    env: SERVER_ENVIRONMENT,
    timeout: STARTUP_TIMEOUT_MS,
  })),
});

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ||
    ['chromium', 'chromium-browser', 'google-chrome']
      .map(name => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!path) {
    throw new Error(
      'Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable',
    );
  }
  return path;
}
