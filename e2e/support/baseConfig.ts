import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const port = Number(process.env.E2E_PORT ?? 4173);
const apiPort = port - 1000;
export const API_URL = `http://127.0.0.1:${apiPort}`;

// One database for each port, so that parallel runs share nothing.
const databaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432',
);
databaseUrl.pathname = `/dugout_notes_e2e_${apiPort}`;

const viteOptions = '--config dev/preview/vite.config.mts --logLevel error';

/** Starts the development API and the built preview, for the installed Chromium. */
export const baseConfig = {
  outputDir: path.join(PROJECT_ROOT, 'output/playwright'),
  reporter: 'list',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    actionTimeout: 15_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  webServer: [
    {
      command: 'npm run --silent dev --prefix server',
      cwd: PROJECT_ROOT,
      env: { PORT: String(apiPort), DATABASE_URL: databaseUrl.href },
      url: `${API_URL}/health`,
      timeout: 180_000,
    },
    {
      command: `vite build ${viteOptions} && vite preview ${viteOptions} --host 127.0.0.1 --port ${port} --strictPort`,
      cwd: PROJECT_ROOT,
      env: { VITE_API_URL: API_URL },
      port,
      timeout: 180_000,
    },
  ],
} satisfies PlaywrightTestConfig;
