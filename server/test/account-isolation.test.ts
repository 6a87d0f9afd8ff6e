import { randomUUID } from 'node:crypto';

import { afterEach, beforeEach, expect, test } from 'vitest';

import { createGame } from '../dev/sample-records.js';
import { createErrorResponse } from './support/api-error.js';
import { createJpeg, PNG } from './support/images.js';
import { FUTURE_TIME, type TestClient } from './support/test-client.js';
import { createEmailAddress, startServer } from './support/test-server.js';

const server = await startServer();
const game = createGame();
const photoId = randomUUID();
let owner: TestClient;
let other: TestClient;

beforeEach(async () => {
  owner = await server.signIn(createEmailAddress(), 'shared-device');
  other = await server.signIn(createEmailAddress(), 'shared-device');
  await owner.submitFakeReceipt('active').expect(200);
  await other.submitFakeReceipt('grace').expect(200);
  await owner.pushRecords([game]).expect(200);
  await owner.uploadPhoto(photoId, PNG).expect(204);
});

// Whatever the other account did in the test, the owner's state is unchanged.
afterEach(async () => {
  expect(await owner.getAccount()).toMatchObject({
    subscriptionStatus: 'active',
  });
  expect(await owner.pullRecords()).toEqual([game]);
  expect((await owner.downloadPhoto(photoId)).body).toEqual(PNG);
});

test("GET /account returns the caller's account", async () => {
  expect(await other.getAccount()).toMatchObject({
    userId: other.userId,
    subscriptionStatus: 'grace',
  });
});

test("DELETE /account deletes only the caller's rows, also with the same ids", async () => {
  await other.pushRecords([game]).expect(200);
  await other.uploadPhoto(photoId, PNG).expect(204);

  expect((await other.http.delete('/account')).status).toBe(204);
});

test("POST /auth/sign-out revokes only the caller's token, also with the same device id", async () => {
  expect((await other.http.post('/auth/sign-out')).status).toBe(204);
});

test("POST /subscription/receipt does not change the owner's subscription", async () => {
  const response = await other.submitFakeReceipt('expired', {
    ownerUserId: owner.userId,
  });

  expect(response).toMatchObject(
    createErrorResponse(409, 'subscription_owned_by_another_account'),
  );
});

test("GET /sync/pull returns none of the owner's records", async () => {
  expect(await other.pullRecords()).toEqual([]);
});

test("GET /sync/pull refuses the owner's cursor", async () => {
  expect(
    await other.pullPage({ since: await owner.getCursor() }),
  ).toMatchObject(createErrorResponse(409, 'cursor_invalid'));
});

test('POST /sync/push of the same id stores a separate record', async () => {
  const otherGame = { ...game, opponent: 'Other', updatedAt: FUTURE_TIME };

  await other.pushRecords([otherGame]);

  expect(await other.pullRecords()).toEqual([otherGame]);
});

test("POST /sync/push of a tombstone does not delete the owner's record", async () => {
  const response = await other.pushRecords([
    { ...game, updatedAt: FUTURE_TIME, deletedAt: FUTURE_TIME },
  ]);

  expect(response.body.accepted).toHaveLength(1);
});

test("GET /media/:id does not find the owner's photo", async () => {
  expect(await other.downloadPhoto(photoId)).toMatchObject(
    createErrorResponse(404, 'not_found'),
  );
});

test('POST /media with the same id stores a separate photo', async () => {
  await other.uploadPhoto(photoId, createJpeg());

  expect((await other.downloadPhoto(photoId)).body).toEqual(createJpeg());
});
