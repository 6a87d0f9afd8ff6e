import { savePhoto } from '@/storage/photoStorage';

import { buildGame, buildPlayer, PLAYER_ID } from '../support/testContext';
import { createSyncedPair, syncInOrder, TestDevice } from './TestDevice';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 2, 3);
const UPLOAD = 'POST /media';
const DOWNLOAD = 'GET /media/{id}';

/** The first device has a pending player with a photo, and a pending game. */
async function createPairWithPhoto(bytes = JPEG_BYTES) {
  const devices = await createSyncedPair();
  const photoUri = await savePhoto(devices.first.platform.files, bytes, 'jpg');
  await devices.first.saveRecords({
    player: [buildPlayer({ photoUri })],
    game: [buildGame()],
  });
  return { ...devices, photoUri };
}

async function getPhotoUri(device) {
  return (await device.findRecord('player', PLAYER_ID)).photoUri;
}

test('a photo is uploaded before its player is pushed', async () => {
  const { first } = await createPairWithPhoto();

  await first.syncNow();

  const routes = first.connection.requests.map(request => request.route);
  expect(routes.slice(0, 2)).toEqual([UPLOAD, 'POST /sync/push']);
});

test('a new phone receives the photo', async () => {
  const { server, first, photoUri } = await createPairWithPhoto();
  await first.syncNow();
  const device = await TestDevice.create(server);

  await device.signIn();

  expect(await device.platform.files.readFile(photoUri)).toEqual(JPEG_BYTES);
});

test('a failed upload holds back its player only, and is retried', async () => {
  const { first, second, photoUri } = await createPairWithPhoto();
  first.connection.failRequests('internal_error', { route: UPLOAD, count: 1 });

  await syncInOrder(first, second);
  expect(await second.listRecords('game')).toHaveLength(1);
  expect(await getPhotoUri(second)).toBeNull();
  await syncInOrder(first, second);

  expect(await getPhotoUri(second)).toBe(photoUri);
});

test('a failed download keeps the reference and is retried', async () => {
  const { first, second, photoUri } = await createPairWithPhoto();
  second.connection.loseResponses({ route: DOWNLOAD, count: 1 });

  await syncInOrder(first, second);
  expect(await getPhotoUri(second)).toBe(photoUri);
  await second.syncNow();

  expect(await second.platform.files.hasFile(photoUri)).toBe(true);
});

test('editing a player whose photo has not arrived keeps the photo', async () => {
  const { first, second, photoUri } = await createPairWithPhoto();
  second.connection.loseResponses({ route: DOWNLOAD });
  await syncInOrder(first, second);

  await second.saveRecords({ player: [buildPlayer({ photoUri, number: 7 })] });
  await syncInOrder(second, first);

  expect(await first.findRecord('player', PLAYER_ID)).toMatchObject({
    photoUri,
    number: 7,
  });
});

test('a photo that the server lacks is counted, and the sync succeeds', async () => {
  const { cloud, first, second } = await createPairWithPhoto();
  await first.syncNow();
  cloud.photos.clear();

  expect(await second.syncNow()).toBe(true);
  expect(second.status.missingPhotoCount).toBe(1);
});

test('a photo that the server refuses is reported with its player', async () => {
  const { first } = await createPairWithPhoto(Uint8Array.of(1, 2, 3));

  await first.syncNow();

  expect(first.status.rejections).toMatchObject([
    { record: { id: PLAYER_ID }, reason: 'photo_refused' },
  ]);
});

test('a photo that another device has removed is deleted', async () => {
  const { first, second, photoUri } = await createPairWithPhoto();
  await syncInOrder(first, second);

  await first.saveRecords({ player: [buildPlayer({ photoUri: null })] });
  await syncInOrder(first, second);

  expect(await second.platform.files.hasFile(photoUri)).toBe(false);
});
