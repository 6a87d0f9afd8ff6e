import { randomUUID } from 'node:crypto';

import request from 'supertest';
import { afterAll, afterEach } from 'vitest';

import { createDevelopmentConfig } from '../../dev/development-config.js';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/development-database.js';
import { FakeAppleIdServer } from '../../dev/fake-apple-id-server.js';
import { FakeStoreVerifier } from '../../dev/fake-store-verifier.js';
import { LOOPBACK_HOST } from '../../dev/loopback-server.js';
import { SmtpSink } from '../../dev/smtp-sink.js';
import { createApp } from '../../src/create-app.js';
import { runWithClient } from '../../src/database/run-with-client.js';
import type { StoreVerifiers } from '../../src/subscription/store-verifier.js';
import { TestClient } from './test-client.js';

// Vitest evaluates this module once for each test file, so each has its own database.
export const databaseUrl = await createTemporaryDatabase();
export const smtpSink = new SmtpSink();
export const appleIdServer = new FakeAppleIdServer();
export const logLines: string[] = [];

export const smtpUrl = await smtpSink.listen();
const runningApps: { close(): Promise<void> }[] = [];
const appleIdClient = await appleIdServer.listen();

afterEach(() => {
  smtpSink.isRefusing = false;
  appleIdServer.isUnavailable = false;
});

afterAll(async () => {
  await Promise.all(runningApps.map(app => app.close()));
  smtpSink.close();
  appleIdServer.close();
  await dropDatabase(databaseUrl);
});

export function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}

export async function queryRows(statement: string, values: unknown[] = []) {
  const { rows } = await runWithClient(databaseUrl, client =>
    client.query(statement, values),
  );
  return rows;
}

function collectLogLine(...values: unknown[]) {
  logLines.push(JSON.stringify(values));
}

/** The calls of a device without a token to the instance at `url`. */
export function connectToServer(url: string) {
  const http = request(url);

  function requestCode(email: string, language = 'en') {
    return http.post('/auth/email/request').send({ email, language });
  }

  function verifyCode(
    email: string,
    code: string,
    deviceId: string = randomUUID(),
  ) {
    return http.post('/auth/email/verify').send({ email, code, deviceId });
  }

  async function receiveCode(email: string) {
    await requestCode(email).expect(204);
    return smtpSink.findLastMail(email)!.code!;
  }

  async function signIn(email = createEmailAddress(), deviceId?: string) {
    const { body } = await verifyCode(
      email,
      await receiveCode(email),
      deviceId,
    ).expect(200);
    return new TestClient(url, body.token, body.account.userId);
  }

  async function signInSubscriber(email?: string) {
    const client = await signIn(email);
    await client.submitFakeReceipt('active').expect(200);
    return client;
  }

  return {
    url,
    http,
    requestCode,
    verifyCode,
    receiveCode,
    signIn,
    signInSubscriber,
  };
}

/** Starts an instance on this file's database. It stops after the file's last test. */
export async function startServer(
  environment: NodeJS.ProcessEnv = {},
  storeVerifiers: Partial<StoreVerifiers> = {},
) {
  const app = await createApp(
    createDevelopmentConfig({
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '5',
      SMTP_URL: smtpUrl,
      ...environment,
    }),
    {
      appleIdClient,
      storeVerifiers: {
        apple: new FakeStoreVerifier(),
        google: new FakeStoreVerifier(),
        ...storeVerifiers,
      },
    },
    { log: collectLogLine, warn: collectLogLine, error: collectLogLine },
  );
  runningApps.push(app);
  await app.listen(0, LOOPBACK_HOST);
  return { app, ...connectToServer(await app.getUrl()) };
}

/** Moves the time of the next store read into the past. */
export async function makeRefreshDue(userId: string) {
  await queryRows(
    "update subscriptions set refresh_at = now() - interval '1 second' where user_id = $1",
    [userId],
  );
}
