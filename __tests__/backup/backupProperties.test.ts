import fc from 'fast-check';

import { BackupFileError } from '@/backup/BackupFileError';
import { createBackup } from '@/backup/createBackup';
import { readBackup } from '@/backup/readBackup';
import { mergeBackup, replaceWithBackup } from '@/backup/restoreBackup';
import { RECORD_TYPES } from '@/domain/records';

import {
  generateGame,
  generatePractice,
} from '../../dev/sampleData/generateActivities';
import { SAMPLE_TEXT } from '../../dev/sampleData/sampleText';
import { SeededRandom } from '../../dev/sampleData/SeededRandom';
import {
  buildPlayer,
  buildSchedule,
  buildTeam,
  PLAYER_ID,
  seedRecords,
} from '../support/testContext';
import {
  createEmptyContext,
  deleteRecord,
  dumpData,
  dumpState,
  NOT_SYNCED,
  takeBackup,
  toFile,
} from './backupSupport';

const SEED = 20260915;

/** Few ids, so that two devices often hold versions of the same record. */
function getId(type, index) {
  const suffix = `${RECORD_TYPES.indexOf(type)}${index}`.padStart(12, '0');
  return `00000000-0000-4000-9000-${suffix}`;
}

const editArbitrary = fc.record({
  type: fc.constantFrom(...RECORD_TYPES),
  index: fc.nat(3),
  seed: fc.nat(),
  text: fc
    .string({ unit: 'grapheme', maxLength: 4 })
    .map(text => `"\\${text}%`),
  flag: fc.boolean(),
  delayMs: fc.nat(2),
  isDeleted: fc.nat(4).map(value => value === 0),
});
const historyArbitrary = fc.array(editArbitrary, {
  maxLength: 20,
  size: 'max',
});

function buildRecord({ type, index, seed, text, flag }) {
  const random = new SeededRandom(seed);
  const source = {
    random,
    text: SAMPLE_TEXT.ko,
    playerId: PLAYER_ID,
    date: '2026-05-01',
  };
  const scheduleId = flag ? getId('schedule', index) : null;
  const photoUri = seed % 2 ? `photos/${random.createId()}.jpg` : null;
  const records = {
    player: buildPlayer({
      name: `Player ${index % 2}`,
      isDefault: flag,
      photoUri,
    }),
    team: buildTeam({ league: text, archived: flag, inningsPerGame: 7 }),
    schedule: buildSchedule({ title: text, cancelled: flag }),
    game: { ...generateGame(source, null), memo: text, scheduleId },
    practice: { ...generatePractice(source), notes: text, scheduleId },
  };
  return { ...records[type], id: getId(type, index) };
}

async function createDevice(history) {
  const context = await createEmptyContext();
  const { clock, files } = context.platform;
  for (const edit of history) {
    const record = buildRecord(edit);
    clock.advanceTime(edit.delayMs);
    if (record.photoUri) {
      await files.writeFile(record.photoUri, Uint8Array.of(edit.seed, 0xff));
    }
    await seedRecords(context.database, { [edit.type]: [record] });
    if (edit.isDeleted) {
      await deleteRecord(context, edit.type, record.id);
    }
  }
  return context;
}

async function dumpLiveData(context) {
  const data = await dumpData(context);
  for (const type of RECORD_TYPES) {
    data[type] = data[type].filter(record => record.deletedAt === null);
  }
  const photos = Object.entries(data.photos).filter(([path]) =>
    data.player.some(player => player.photoUri === path),
  );
  return { ...data, photos: Object.fromEntries(photos) };
}

function assertOnTwoDevices(checkDevices) {
  return fc.assert(
    fc.asyncProperty(historyArbitrary, historyArbitrary, async (left, right) =>
      checkDevices(await createDevice(left), await createDevice(right)),
    ),
    { seed: SEED, numRuns: 25 },
  );
}

test('Replace all reproduces the backed-up data exactly', () =>
  assertOnTwoDevices(async (source, target) => {
    await replaceWithBackup(target, await takeBackup(source), NOT_SYNCED);

    expect(await dumpData(target)).toEqual(await dumpLiveData(source));
  }));

test('merging a file twice equals merging it once', () =>
  assertOnTwoDevices(async (source, target) => {
    const backup = await takeBackup(source);
    await mergeBackup(target, backup);
    const stateAfterOneMerge = await dumpState(target);

    await mergeBackup(target, backup);

    expect(await dumpState(target)).toEqual(stateAfterOneMerge);
  }));

test('a mutated archive is refused or yields the original records', async () => {
  const edits = fc.sample(editArbitrary, { seed: SEED, numRuns: 25 });
  const { bytes } = await createBackup(await createDevice(edits));
  const { records, photos } = await readBackup(toFile(bytes));
  // Half of the offsets are in the central directory, where most fields are unchecked.
  const offsetArbitrary = fc.oneof(
    fc.nat(bytes.length - 1),
    fc.nat(250).map(distance => bytes.length - 1 - distance),
  );
  const mutationArbitrary = fc.oneof(
    fc
      .tuple(offsetArbitrary, fc.nat(255))
      .map(([offset, byte]) => bytes.with(offset, byte)),
    offsetArbitrary.map(offset => bytes.filter((_, index) => index !== offset)),
    offsetArbitrary.map(offset => bytes.slice(0, offset)),
  );

  await fc.assert(
    fc.asyncProperty(mutationArbitrary, async mutatedBytes => {
      const outcome = await readBackup(toFile(mutatedBytes)).catch(
        error => error,
      );

      if (!(outcome instanceof BackupFileError)) {
        expect(outcome.records).toEqual(records);
        expect([...photos]).toEqual(
          expect.arrayContaining([...outcome.photos]),
        );
      }
    }),
    { seed: SEED, numRuns: 400 },
  );
});
