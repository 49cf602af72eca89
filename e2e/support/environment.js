const API_PORT = process.env.E2E_API_PORT ?? '8010';
const APP_PORT = process.env.E2E_APP_PORT ?? '8092';

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///heirwell_dev');
databaseUrl.pathname += '_e2e';

/** The dev server and the browser preview, on ports and a database apart from `npm run dev`. */
export const WEB_SERVERS = [
  {
    command: 'npm run dev:server',
    url: `${API_URL}/health`,
    env: { PORT: API_PORT, DATABASE_URL: databaseUrl.href },
    stderr: 'ignore',
    reuseExistingServer: !process.env.CI,
  },
  {
    command: `npm run dev:browser -- --port ${APP_PORT}`,
    url: APP_URL,
    env: { EXPO_PUBLIC_API_URL: API_URL },
    timeout: 300_000,
    reuseExistingServer: !process.env.CI,
  },
];
