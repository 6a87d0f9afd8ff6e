import { createServer } from 'node:net';

import { expect, test } from 'vitest';

import { listenOnLoopback, LOOPBACK_HOST } from '../dev/loopback-server.js';
import { SignInCodeService } from '../src/auth/sign-in-code.service.js';
import { createErrorResponse } from './support/api-error.js';
import {
  createEmailAddress,
  queryRows,
  smtpSink,
  startServer,
} from './support/test-server.js';

const server = await startServer();

function getIncorrectCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

async function guessIncorrectly(
  email: string,
  code: string,
  guessCount: number,
) {
  const responses = await Promise.all(
    Array.from({ length: guessCount }, () =>
      server.verifyCode(email, getIncorrectCode(code)),
    ),
  );
  return responses.map(response => response.body.code);
}

test('the mailed code signs in to an account without a subscription', async () => {
  const email = createEmailAddress();

  const client = await server.signIn(email);

  expect(await client.getAccount()).toEqual({
    userId: client.userId,
    email,
    provider: 'email',
    subscriptionStatus: 'none',
    expiresAt: null,
  });
});

test.each([
  ['en', /^Your Dugout Notes sign-in code: \d{6}$/],
  ['ko', /^더그아웃 노트 로그인 코드: \d{6}$/],
])('the mail is in the requested language: %s', async (language, subject) => {
  const email = createEmailAddress();

  await server.requestCode(email, language);

  expect(smtpSink.findLastMail(email)?.subject).toMatch(subject);
});

test('case and surrounding spaces do not change the account', async () => {
  const email = createEmailAddress();
  const first = await server.signIn(email);

  const second = await server.signIn(` ${email.toUpperCase()} `);

  expect(second.userId).toBe(first.userId);
});

test.each([
  '',
  'player',
  'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b@example.com',
])('the address %j is refused', async email => {
  expect(await server.requestCode(email)).toMatchObject(
    createErrorResponse(400, 'invalid_request'),
  );
});

test('the response is the same with and without an account', async () => {
  const knownEmail = createEmailAddress();
  await server.signIn(knownEmail);

  const responses = [
    await server.requestCode(knownEmail),
    await server.requestCode(createEmailAddress()),
  ];

  expect(responses).toMatchObject([
    { status: 204, text: '' },
    { status: 204, text: '' },
  ]);
});

test('the code is stored as a hash', async () => {
  const email = createEmailAddress();
  await server.receiveCode(email);

  const rows = await queryRows(
    'select code_hash from sign_in_codes where email = $1',
    [email],
  );

  expect(rows).toEqual([
    { code_hash: expect.stringMatching(/^[0-9a-f]{64}$/) },
  ]);
});

test('a code works once, also in parallel', async () => {
  const email = createEmailAddress();
  const code = await server.receiveCode(email);

  const responses = await Promise.all(
    [1, 2, 3].map(() => server.verifyCode(email, code)),
  );

  expect(responses.map(response => response.status).sort()).toEqual([
    200, 400, 400,
  ]);
});

test('a code does not work for another address', async () => {
  const otherEmail = createEmailAddress();
  await server.receiveCode(otherEmail);
  const code = await server.receiveCode(createEmailAddress());

  expect(await server.verifyCode(otherEmail, code)).toMatchObject(
    createErrorResponse(400, 'code_incorrect'),
  );
});

test('a new code replaces the previous one', async () => {
  const email = createEmailAddress();
  const previousCode = await server.receiveCode(email);

  await server.receiveCode(email);

  expect(await server.verifyCode(email, previousCode)).toMatchObject(
    createErrorResponse(400, 'code_incorrect'),
  );
});

test('the cleanup deletes only expired codes', async () => {
  const emails = [createEmailAddress(), createEmailAddress()];
  await Promise.all(emails.map(email => server.receiveCode(email)));
  await queryRows(
    'update sign_in_codes set expires_at = now() where email = $1',
    [emails[0]],
  );

  await server.app.get(SignInCodeService).deleteExpiredCodes();

  expect(
    await queryRows('select email from sign_in_codes where email = any($1)', [
      emails,
    ]),
  ).toEqual([{ email: emails[1] }]);
});

test.each([
  ['9 minutes', { status: 200 }],
  ['10 minutes', createErrorResponse(400, 'code_expired')],
])(
  'a code is valid for 10 minutes: entered after %s',
  async (age, expected) => {
    const email = createEmailAddress();
    const code = await server.receiveCode(email);
    await queryRows(
      'update sign_in_codes set expires_at = expires_at - $2::interval where email = $1',
      [email, age],
    );

    expect(await server.verifyCode(email, code)).toMatchObject(expected);
  },
);

test('the fifth guess can still succeed', async () => {
  const email = createEmailAddress();
  const code = await server.receiveCode(email);
  await guessIncorrectly(email, code, 4);

  expect((await server.verifyCode(email, code)).status).toBe(200);
});

test('the correct code is refused after five incorrect guesses', async () => {
  const email = createEmailAddress();
  const code = await server.receiveCode(email);
  await guessIncorrectly(email, code, 5);

  expect(await server.verifyCode(email, code)).toMatchObject(
    createErrorResponse(400, 'code_attempts_exceeded'),
  );
});

test('parallel guesses share the limit of five', async () => {
  const email = createEmailAddress();
  const code = await server.receiveCode(email);

  const errorCodes = await guessIncorrectly(email, code, 20);

  expect(errorCodes.sort()).toEqual([
    ...Array(16).fill('code_attempts_exceeded'),
    ...Array(4).fill('code_incorrect'),
  ]);
});

test('a new code has five new attempts', async () => {
  const email = createEmailAddress();
  await guessIncorrectly(email, await server.receiveCode(email), 5);

  const response = await server.verifyCode(
    email,
    await server.receiveCode(email),
  );

  expect(response.status).toBe(200);
});

test('an SMTP failure is reported', async () => {
  smtpSink.isRefusing = true;

  expect(await server.requestCode(createEmailAddress())).toMatchObject(
    createErrorResponse(503, 'email_delivery_failed'),
  );
});

test('an SMTP failure keeps the previous code valid', async () => {
  const email = createEmailAddress();
  const code = await server.receiveCode(email);
  smtpSink.isRefusing = true;
  await server.requestCode(email);

  expect((await server.verifyCode(email, code)).status).toBe(200);
});

test('an SMTP server that does not answer is reported', async () => {
  const port = await listenOnLoopback(createServer().unref());
  const instance = await startServer({
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${port}`,
  });

  const response = await instance
    .requestCode(createEmailAddress())
    .timeout(20_000);

  expect(response).toMatchObject(
    createErrorResponse(503, 'email_delivery_failed'),
  );
});
