import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import {
  APPLE_CLIENT_SETTINGS,
  FakeAppleIdServer,
} from '../dev/fake-apple-id-server.js';
import { createErrorResponse } from './support/api-error.js';
import { appleIdServer, startServer } from './support/test-server.js';

const server = await startServer();
const invalidCredential = createErrorResponse(400, 'apple_credential_invalid');

function issueCredential(claims = {}) {
  return appleIdServer.issueCredential({ sub: randomUUID(), ...claims });
}

function signInWithApple(credential: object) {
  return server.http
    .post('/auth/apple')
    .send({ ...credential, deviceId: 'phone' });
}

function deleteAccount(token: string) {
  return server.http.delete('/account').auth(token, { type: 'bearer' });
}

test('a valid credential signs in', async () => {
  const response = await signInWithApple(
    await issueCredential({ email: 'relay@example.com' }),
  );

  expect(response.body.account).toMatchObject({
    provider: 'apple',
    email: 'relay@example.com',
  });
});

test('a credential from the Android web flow signs in', async () => {
  const response = await signInWithApple(
    await issueCredential({ aud: APPLE_CLIENT_SETTINGS.servicesId }),
  );

  expect(response.status).toBe(200);
});

test('a later token without an e-mail address opens the same account', async () => {
  const sub = randomUUID();
  const first = await signInWithApple(
    await issueCredential({ sub, email: 'relay@example.com' }),
  );

  const second = await signInWithApple(await issueCredential({ sub }));

  expect(second.body.account).toEqual(first.body.account);
});

test('the address in a token does not open the e-mail account', async () => {
  const emailClient = await server.signIn('shared@example.com');

  const response = await signInWithApple(
    await issueCredential({ email: 'shared@example.com' }),
  );

  expect(response.body.account.userId).not.toBe(emailClient.userId);
});

test.each([
  ['another issuer', { iss: 'https://example.com' }],
  ['another audience', { aud: 'com.example.other' }],
  ['another nonce', { nonce: 'other' }],
  ['no nonce', { nonce: undefined }],
  ['a past expiry', { exp: 1 }],
  ['no expiry', { exp: undefined }],
  ['no subject', { sub: undefined }],
])('a token with %s is refused', async (_description, claims) => {
  expect(await signInWithApple(await issueCredential(claims))).toMatchObject(
    invalidCredential,
  );
});

test('a token signed with another key is refused', async () => {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const credential = await appleIdServer.issueCredential(
    { sub: randomUUID() },
    privateKey,
  );

  expect(await signInWithApple(credential)).toMatchObject(invalidCredential);
});

test('a malformed token is refused', async () => {
  const credential = { ...(await issueCredential()), identityToken: 'text' };

  expect(await signInWithApple(credential)).toMatchObject(invalidCredential);
});

test('a credential works once', async () => {
  const credential = await issueCredential();
  await signInWithApple(credential);

  expect(await signInWithApple(credential)).toMatchObject(invalidCredential);
});

test("another user's authorization code is refused", async () => {
  const { authorizationCode } = await issueCredential();

  expect(
    await signInWithApple({ ...(await issueCredential()), authorizationCode }),
  ).toMatchObject(invalidCredential);
});

test('an outage of the token endpoint is reported', async () => {
  await signInWithApple(await issueCredential());
  appleIdServer.isUnavailable = true;

  expect(await signInWithApple(await issueCredential())).toMatchObject(
    createErrorResponse(503, 'apple_unavailable'),
  );
});

test('an unreachable key set is not reported as an invalid credential', async () => {
  const stoppedServer = new FakeAppleIdServer();
  const client = await stoppedServer.listen();
  stoppedServer.close();

  await expect(
    client.verifyCredential(await issueCredential()),
  ).rejects.toMatchObject({ code: 'apple_unavailable' });
});

test('account deletion revokes the refresh token', async () => {
  const credential = await issueCredential();
  const { body } = await signInWithApple(credential);

  await deleteAccount(body.token);

  expect(appleIdServer.revokedTokens).toContain(
    `refresh-${credential.authorizationCode}`,
  );
});

test('account deletion succeeds when revocation fails', async () => {
  const { body } = await signInWithApple(await issueCredential());
  appleIdServer.isUnavailable = true;

  expect((await deleteAccount(body.token)).status).toBe(204);
});
