import { fileURLToPath } from 'node:url';

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

// Libraries ship their browser implementations as `.web.*` files.
const sourceExtensions = ['.mjs', '.js', '.tsx', '.ts', '.jsx'];
const extensions = [
  ...sourceExtensions.map(extension => `.web${extension}`),
  ...sourceExtensions,
  '.json',
];

// react-native-calendars ships JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ command }) => ({
  root: resolvePath('.'),
  cacheDir: resolvePath('../../output/vite'),
  plugins: [react()],
  define: { global: 'globalThis', __DEV__: String(command === 'serve') },
  resolve: {
    extensions,
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^@\//, replacement: resolvePath('../../src/') },
    ],
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: resolvePath('../../output/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes },
  },
  server: { port: 5173, strictPort: true },
}));
