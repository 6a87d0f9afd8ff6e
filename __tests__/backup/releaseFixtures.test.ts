// Users hold files like these fixtures. Never regenerate one; add another beside it.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import initSqlJs from 'sql.js';

import { startApp } from '@/appContext';
import { readBackup } from '@/backup/readBackup';
import { replaceWithBackup } from '@/backup/restoreBackup';

import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { createSqlJsDriver } from '../../dev/fakes/sqlJsDriver';
import { createContextOnPlatform } from '../support/testContext';
import {
  createEmptyContext,
  dumpData,
  NOT_SYNCED,
  toFile,
} from './backupSupport';

const PHOTO_URI = 'photos/00000000-0000-4000-8000-000000000100.jpg';

const EXPECTED_RECORDS = {
  player: [{ name: 'Jiho', number: 17, photoUri: PHOTO_URI }],
  team: [{ name: 'Herons', inningsPerGame: 7 }],
  schedule: [{ cancelled: false }, { title: 'Bullpen', cancelled: true }],
  game: [
    {
      memo: '커브를 노려서 2루타',
      batting: { pa: 5, ab: 4, h: 2 },
      pitching: { outs: 19, er: 2, decision: 'W' },
    },
    { gameType: 'friendly', batting: { sh: 1, cs: 1 }, pitching: null },
  ],
  practice: [{ title: 'Batting cage', swings: 180 }],
};

function readFixture(name) {
  return new Uint8Array(
    readFileSync(path.join(__dirname, '../fixtures', name)),
  );
}

test('a format 1 backup restores', async () => {
  const context = await createEmptyContext();

  const backup = await readBackup(toFile(readFixture('format-1.zip')));
  await replaceWithBackup(context, backup, NOT_SYNCED);

  expect(await dumpData(context)).toMatchObject({
    ...EXPECTED_RECORDS,
    photos: { [PHOTO_URI]: expect.any(Array) },
  });
});

test('a database at the first schema version opens', async () => {
  const { Database } = await initSqlJs();
  const context = createContextOnPlatform({
    ...(await createFakePlatform()),
    sqlDriver: createSqlJsDriver(new Database(readFixture('schema-1.sqlite'))),
  });

  await startApp(context);

  expect(await dumpData(context)).toMatchObject(EXPECTED_RECORDS);
});
