import { readBackup } from '@/backup/readBackup';
import { photoUriSchema } from '@/domain/player';

import { PHOTO_BYTES, PHOTO_URI, toFile, zipEntries } from './backupSupport';
import { buildMinimalEntries, zipMinimalFile } from './minimalFile';

async function readZip(zip) {
  return readBackup(toFile(await zip));
}

function mapEntries(entries, mapEntry) {
  return Object.fromEntries(Object.entries(entries).map(mapEntry));
}

function setPhotoUri(photoUri) {
  return data => Object.assign(data.players[0], { photoUri });
}

const ENTRIES = {
  ...buildMinimalEntries(setPhotoUri(PHOTO_URI)),
  [PHOTO_URI]: PHOTO_BYTES,
};

test('absent optional fields get their defaults', async () => {
  const { records } = await readZip(zipMinimalFile());

  expect(records).toMatchObject({
    player: [{ number: null, photoUri: null, deletedAt: null }],
    team: [{ inningsPerGame: 9, shortName: null }],
    game: [
      {
        gameType: 'league',
        batting: { h: 2, sh: 0, cs: 0, plateAppearanceResults: [] },
        pitching: { outs: 19, hbp: 0, pitches: null },
      },
    ],
  });
});

test('a schedule is cancelled when its status says so', async () => {
  const { records } = await readZip(zipMinimalFile());

  expect(records.schedule).toMatchObject([{ cancelled: true }]);
});

test('unknown fields and arrays are ignored', async () => {
  const backup = await readZip(
    zipMinimalFile(data => {
      data.trophies = [{ name: 'MVP' }];
      data.games[0].weather = 'rain';
      data.battingLines[0].gidp = 1;
    }),
  );

  expect(backup).toEqual(await readZip(zipMinimalFile()));
});

test('a deleted record in the file is skipped', async () => {
  const { records } = await readZip(
    zipMinimalFile(data => (data.games[0].deletedAt = '2024-05-03T00:00:00Z')),
  );

  expect(records.game).toEqual([]);
});

test('a date far past the clock is valid', async () => {
  const { records } = await readZip(
    zipMinimalFile(data => (data.games[0].date = '2099-05-01')),
  );

  expect(records.game).toMatchObject([{ date: '2099-05-01' }]);
});

test.each([
  [
    'a wrapper directory and Finder metadata',
    {
      ...mapEntries(ENTRIES, ([name]) => [`__MACOSX/백업/${name}`, 'metadata']),
      ...mapEntries(ENTRIES, ([name, content]) => [`백업/${name}`, content]),
      '백업/.DS_Store': 'metadata',
    },
  ],
  [
    'backslashes',
    mapEntries(ENTRIES, ([name, content]) => [
      `backup/${name}`.replaceAll('/', '\\'),
      content,
    ]),
  ],
  [
    'a BOM',
    mapEntries(ENTRIES, ([name, content]) => [
      name,
      name.endsWith('.json') ? `\uFEFF${content}` : content,
    ]),
  ],
])('a file with %s reads like the original', async (_, entries) => {
  const backup = await readZip(zipEntries(entries));

  expect(backup).toEqual(await readZip(zipEntries(ENTRIES)));
});

test('multi-byte text survives across decoder blocks', async () => {
  const memo = '⚾야구'.repeat(300);
  const { records } = await readZip(
    zipMinimalFile(data => {
      const games = Array.from({ length: 99 }, (_, index) => ({
        ...data.games[0],
        id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
      }));
      data.games = [...data.games, ...games].map(game => ({ ...game, memo }));
    }),
  );

  expect(records.game.map(game => game.memo)).toEqual(Array(100).fill(memo));
});

test.each([
  'photos/me.jpg',
  'file:///var/mobile/Documents/me.jpg',
  '../../me.jpg',
  'photos\\..\\..\\me.jpg',
])('the photo at %s is stored under a uuid in photos/', async photoUri => {
  const { records, photos } = await readZip(
    zipMinimalFile(setPhotoUri(photoUri), { 'photos/me.jpg': PHOTO_BYTES }),
  );

  const storedUri = photoUriSchema.parse(records.player[0].photoUri);
  expect(photos).toEqual(new Map([[storedUri, PHOTO_BYTES]]));
});

test('an entry that no player references is not extracted', async () => {
  const { photos } = await readZip(
    zipMinimalFile(undefined, { 'photos/../../settings.jpg': PHOTO_BYTES }),
  );

  expect(photos.size).toBe(0);
});
