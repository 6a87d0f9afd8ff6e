import { spawn } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { listenOnLoopback, LOOPBACK_HOST } from '../dev/loopback-server.js';
import { createGame } from '../dev/sample-records.js';
import { productionConfigSchema } from '../src/config/production-config.js';
import { createErrorResponse } from './support/api-error.js';
import { createAppStoreSigner } from './support/app-store-signer.js';
import {
  connectToServer,
  databaseUrl,
  smtpUrl,
  startServer,
} from './support/test-server.js';
import { runWithUserLock, sendUntilBlocked } from './support/user-lock.js';

const secretsDirectory = mkdtempSync(join(tmpdir(), 'dugout-notes-'));
afterAll(() => rmSync(secretsDirectory, { recursive: true }));

function writeSecret(name: string, content: string | Buffer) {
  const path = join(secretsDirectory, name);
  writeFileSync(path, content);
  return path;
}

const privateKey = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
}).privateKey.export({ type: 'pkcs8', format: 'pem' });
// No test here makes the process call Apple or Google.
const validEnvironment = {
  HOST: LOOPBACK_HOST,
  DATABASE_URL: databaseUrl,
  TRUSTED_PROXY_COUNT: '0',
  SMTP_URL: smtpUrl,
  MAIL_FROM: 'no-reply@example.com',
  SIGN_IN_CODE_SECRET: 's'.repeat(32),
  APPLE_TEAM_ID: 'team',
  APPLE_SERVICES_ID: 'services',
  APPLE_REDIRECT_URI: 'https://localhost/apple',
  APPLE_SIGN_IN_KEY_ID: 'key',
  APPLE_SIGN_IN_KEY_FILE: writeSecret('sign-in.p8', privateKey),
  APP_STORE_APP_ID: '1',
  APP_STORE_ISSUER_ID: 'issuer',
  APP_STORE_KEY_ID: 'key',
  APP_STORE_KEY_FILE: writeSecret('app-store.p8', privateKey),
  APPLE_ROOT_CERTIFICATE_FILES: writeSecret(
    'root.cer',
    (await createAppStoreSigner()).rootCertificate,
  ),
  GOOGLE_SERVICE_ACCOUNT_FILE: writeSecret(
    'google.json',
    JSON.stringify({
      client_email: 'service@example.com',
      private_key: generateKeyPairSync('rsa', {
        modulusLength: 2048,
      }).privateKey.export({ type: 'pkcs8', format: 'pem' }),
    }),
  ),
};

function spawnEntry(environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['build/src/main.js'], {
    env: environment,
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const result = Promise.all([
    once(child, 'exit'),
    text(child.stdout),
    text(child.stderr),
  ]).then(([[exitCode], stdout, stderr]) => ({
    exitCode,
    output: stdout + stderr,
  }));
  return { child, result };
}

async function startEntry() {
  const portProbe = createServer();
  const port = await listenOnLoopback(portProbe);
  await once(portProbe.close(), 'close');
  const entry = spawnEntry({ ...validEnvironment, PORT: String(port) });
  const server = connectToServer(`http://${LOOPBACK_HOST}:${port}`);
  await expect
    .poll(() => server.http.get('/health'))
    .toMatchObject({ status: 200 });
  return { ...entry, ...server };
}

test('.env.example lists every variable', () => {
  const names = readFileSync('.env.example', 'utf8').match(/[A-Z_]+(?==)/g);

  expect(names?.sort()).toEqual(
    Object.keys(productionConfigSchema.shape).sort(),
  );
});

test('it refuses to start and names each invalid variable', async () => {
  const { result } = spawnEntry({
    ...validEnvironment,
    SMTP_URL: undefined,
    APP_STORE_KEY_FILE: writeSecret('invalid.p8', 'text'),
  });

  const { exitCode, output } = await result;

  expect(exitCode).toBe(1);
  expect(output).toMatch(/SMTP_URL.+APP_STORE_KEY_FILE/);
});

test.each([
  [
    'APPLE_SIGN_IN_KEY_FILE',
    generateKeyPairSync('ed25519').privateKey.export({
      type: 'pkcs8',
      format: 'pem',
    }),
  ],
  [
    'GOOGLE_SERVICE_ACCOUNT_FILE',
    JSON.stringify({
      client_email: 'service@example.com',
      private_key: 'text',
    }),
  ],
])(
  '%s with a key that cannot sign its requests is invalid',
  (name, content) => {
    const { error } = productionConfigSchema.safeParse({
      ...validEnvironment,
      [name]: writeSecret(name, content),
    });

    expect(error?.issues).toMatchObject([{ path: [name] }]);
  },
);

test('it has no development route', async () => {
  const entry = await startEntry();

  expect((await entry.http.post('/dev/apple-credential')).status).toBe(404);
});

test('it refuses a fake receipt', async () => {
  const client = await (await startEntry()).signIn();

  expect(await client.submitFakeReceipt('active')).toMatchObject(
    createErrorResponse(400, 'receipt_invalid'),
  );
});

test('SIGTERM lets a running push finish', async () => {
  const entry = await startEntry();
  const client = (await (await startServer()).signInSubscriber()).connectTo(
    entry.url,
  );

  const { response } = await runWithUserLock(client.userId, async () => {
    const push = await sendUntilBlocked(client.pushRecords([createGame()]));
    entry.child.kill('SIGTERM');
    await expect
      .poll(() => entry.http.get('/health').catch(error => error.message))
      .toMatch('ECONNREFUSED');
    return push;
  });

  expect((await response).status).toBe(200);
  await entry.result;
});

test('each log line is JSON', async () => {
  const entry = await startEntry();

  entry.child.kill('SIGTERM');

  const lines = (await entry.result).output.trim().split('\n');
  expect(lines.map(line => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      context: 'Request',
      message: expect.objectContaining({ path: '/health', status: 200 }),
    }),
  );
});
