// The ports and the database differ from those of `npm run dev`, so that both can run at once.
export const SERVER_ENVIRONMENT = {
  PORT: '8180',
  DEV_CONSOLE_PORT: '8190',
  PREVIEW_PORT: '5183',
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
  url.pathname = '/stillspin_e2e';
  // This parameter would override the path.
  url.searchParams.delete('dbname');
  return url.href;
}
