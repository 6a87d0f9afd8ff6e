// Starts the development API, or prints one line if its packages are missing.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

if (existsSync('server/node_modules')) {
  const { status } = spawnSync('npm run --silent dev --prefix server', {
    shell: true,
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
} else {
  console.error(
    'API not started: run `npm ci --prefix server`, then `npm run dev` again.',
  );
  process.exitCode = 1;
}
