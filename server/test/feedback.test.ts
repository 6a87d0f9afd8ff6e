import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createErrorResponse } from './support/api-error.js';
import { queryRows, startServer } from './support/test-server.js';

const server = await startServer();

function createFeedback(overrides = {}) {
  return {
    id: randomUUID(),
    category: 'idea',
    message: "도루 성공률도 보고 싶어요. It's handy.",
    appVersion: '1.0.0',
    deviceModel: 'iPhone 17',
    ...overrides,
  };
}

function sendFeedback(feedback: object) {
  return server.http.post('/feedback').send(feedback);
}

function findFeedback(id: string) {
  return queryRows(
    'select id, category, message, app_version as "appVersion", device_model as "deviceModel" from feedback where id = $1',
    [id],
  );
}

test('feedback is stored without an account', async () => {
  const feedback = createFeedback();

  await sendFeedback(feedback).expect(204);

  expect(await findFeedback(feedback.id)).toEqual([feedback]);
});

test('a resend with the same id is stored once', async () => {
  const feedback = createFeedback();
  await sendFeedback(feedback);

  await sendFeedback({ ...feedback, message: 'Another message' }).expect(204);

  expect(await findFeedback(feedback.id)).toEqual([feedback]);
});

test.each([
  ['a short message', { message: 'a'.repeat(9) }],
  ['a long message', { message: 'a'.repeat(2001) }],
  ['U+0000', { message: 'A message with \0 in it' }],
  ['an unknown category', { category: 'praise' }],
])('feedback with %s is refused', async (_description, overrides) => {
  expect(await sendFeedback(createFeedback(overrides))).toMatchObject(
    createErrorResponse(400, 'invalid_request'),
  );
});

test('a body over 32 KiB is refused', async () => {
  expect(
    await sendFeedback(createFeedback({ deviceModel: 'a'.repeat(32 * 1024) })),
  ).toMatchObject(createErrorResponse(413, 'body_too_large'));
});
