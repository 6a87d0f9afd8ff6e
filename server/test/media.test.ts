import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { createPlayer } from '../dev/sample-records.js';
import { MediaService } from '../src/media/media.service.js';
import { createErrorResponse } from './support/api-error.js';
import { createJpeg, PNG } from './support/images.js';
import { FUTURE_TIME } from './support/test-client.js';
import { queryRows, startServer } from './support/test-server.js';

const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

const server = await startServer();
const limitedServer = await startServer({ MAX_MEDIA_BYTES_PER_ACCOUNT: '250' });
const photoId = randomUUID();

test.each([
  ['image/png', PNG],
  ['image/jpeg', createJpeg()],
])('another instance serves an uploaded %s', async (type, content) => {
  const client = await server.signInSubscriber();

  await client.uploadPhoto(photoId, content).expect(204);

  expect(
    await client.connectTo(limitedServer.url).downloadPhoto(photoId),
  ).toMatchObject({ type, body: content });
});

test.each([
  ['text', Buffer.from('<svg></svg>')],
  ['a GIF', Buffer.from('GIF89a......')],
  ['a truncated PNG', PNG.subarray(0, 10)],
  ['an empty body', Buffer.alloc(0)],
])('%s is refused whatever its Content-Type', async (_description, content) => {
  const client = await server.signInSubscriber();

  expect(
    await client.uploadPhoto(photoId, content).type('image/png'),
  ).toMatchObject(createErrorResponse(415, 'unsupported_media_type'));
});

test.each([
  [MAX_PHOTO_BYTES, { status: 204 }],
  [MAX_PHOTO_BYTES + 1, createErrorResponse(413, 'body_too_large')],
])('a photo is at most 5 MiB: %i bytes', async (byteCount, expected) => {
  const client = await server.signInSubscriber();

  expect(
    await client.uploadPhoto(photoId, createJpeg(byteCount)),
  ).toMatchObject(expected);
});

test('an id that is not a UUID is refused', async () => {
  const client = await server.signInSubscriber();

  expect(await client.uploadPhoto('photo', PNG)).toMatchObject(
    createErrorResponse(400, 'invalid_request'),
  );
});

test('a repeated upload keeps the first content', async () => {
  const client = await server.signInSubscriber();
  await client.uploadPhoto(photoId, PNG);

  await client.uploadPhoto(photoId, createJpeg()).expect(204);

  expect((await client.downloadPhoto(photoId)).body).toEqual(PNG);
});

test("parallel uploads cannot exceed the account's byte limit", async () => {
  const client = await limitedServer.signInSubscriber();

  const responses = await Promise.all(
    [1, 2, 3].map(() => client.uploadPhoto(randomUUID(), createJpeg(100))),
  );

  expect(responses.filter(({ status }) => status !== 204)).toMatchObject([
    createErrorResponse(413, 'storage_limit_exceeded'),
  ]);
});

test('an account holds at most 1,000 photos', async () => {
  const client = await server.signInSubscriber();
  await queryRows(
    "insert into media (user_id, id, content_type, content) select $1, gen_random_uuid(), 'image/png', '' from generate_series(1, 999)",
    [client.userId],
  );
  await client.uploadPhoto(randomUUID(), PNG).expect(204);

  expect(await client.uploadPhoto(randomUUID(), PNG)).toMatchObject(
    createErrorResponse(413, 'storage_limit_exceeded'),
  );
});

describe('cleanup', () => {
  const player = createPlayer({ photoUri: `photos/${photoId}.png` });

  async function signInWithOldPhoto() {
    const client = await server.signInSubscriber();
    await client.uploadPhoto(photoId, PNG);
    await queryRows(
      "update media set uploaded_at = now() - interval '8 days' where user_id = $1",
      [client.userId],
    );
    return client;
  }

  function runCleanup() {
    return server.app.get(MediaService).deleteUnreferencedPhotos();
  }

  test('a photo that a player references is kept', async () => {
    const client = await signInWithOldPhoto();
    await client.pushRecords([player]);

    await runCleanup();

    expect((await client.downloadPhoto(photoId)).status).toBe(200);
  });

  test("a deleted player's photo is removed", async () => {
    const client = await signInWithOldPhoto();
    await client.pushRecords([player]).expect(200);
    await client.pushRecords([
      { ...player, updatedAt: FUTURE_TIME, deletedAt: FUTURE_TIME },
    ]);

    await runCleanup();

    expect((await client.downloadPhoto(photoId)).status).toBe(404);
  });

  test('an unreferenced photo is kept after a recent upload', async () => {
    const client = await signInWithOldPhoto();
    await client.uploadPhoto(photoId, PNG);

    await runCleanup();

    expect((await client.downloadPhoto(photoId)).status).toBe(200);
  });
});
