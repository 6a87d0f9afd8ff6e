import { fileURLToPath, URL } from 'node:url';

import { defineConfig } from 'vitest/config';

const buildDirectory = fileURLToPath(new URL('build', import.meta.url));

export default defineConfig({
  resolve: {
    // The tests run the output of `npm run compile`, because a worker thread
    // cannot load TypeScript.
    alias: [
      { find: /^(?:\.\.\/)+(src|dev)\//, replacement: `${buildDirectory}/$1/` },
    ],
  },
  test: {
    include: ['test/**/*.test.ts'],
    // Each file holds a database and connection pools of its own.
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
