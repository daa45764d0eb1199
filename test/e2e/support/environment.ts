// Runs with different offsets, such as Playwright shards, get their own ports and database.
const PORT_OFFSET = Number(process.env.E2E_PORT_OFFSET ?? 0);

// The ports and the database differ from those of `npm run dev`, so that both can run at once.
export const SERVER_ENVIRONMENT = {
  PORT: String(8180 + PORT_OFFSET),
  DEV_CONSOLE_PORT: String(8190 + PORT_OFFSET),
  PREVIEW_PORT: String(5183 + PORT_OFFSET),
  DATABASE_URL: getTestDatabaseUrl(),
  // Selects miniredis, because a shared Redis would hand jobs to another server.
  REDIS_URL: '',
  // Only the checks that a test starts may run.
  CHECK_INTERVAL: '1h',
  CONFIRMATION_DELAY: '10m',
};

export const API_URL = `http://localhost:${SERVER_ENVIRONMENT.PORT}`;
export const DEV_CONSOLE_URL = `http://localhost:${SERVER_ENVIRONMENT.DEV_CONSOLE_PORT}`;
export const PREVIEW_URL = `http://localhost:${SERVER_ENVIRONMENT.PREVIEW_PORT}`;

function getTestDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres:///');
  url.pathname = `/stillspin_e2e_${PORT_OFFSET}`;
  // This parameter would override the path.
  url.searchParams.delete('dbname');
  return url.href;
}
