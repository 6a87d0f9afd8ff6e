import { defineConfig } from '@playwright/test';

import { baseConfig } from './support/baseConfig';

export default defineConfig(baseConfig, {
  projects: [
    { name: 'acceptance', testDir: 'acceptance' },
    // The same requests, against the real server and the in-memory one.
    { name: 'contract', testDir: 'contract' },
    // Without a screenshot directory, each screen state is checked with axe.
    { name: 'accessibility', testDir: 'screens' },
  ],
});
