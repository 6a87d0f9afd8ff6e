import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const port = Number(process.env.E2E_PORT ?? 4173);
const viteOptions = '--config dev/preview/vite.config.mts --logLevel error';

/** Builds the preview, serves it, and drives it in the installed Chromium. */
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
      command: `vite build ${viteOptions} && vite preview ${viteOptions} --host 127.0.0.1 --port ${port} --strictPort`,
      cwd: PROJECT_ROOT,
      port,
      timeout: 180_000,
    },
  ],
} satisfies PlaywrightTestConfig;
