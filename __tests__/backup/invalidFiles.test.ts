import {
  MAX_ENTRY_COUNT,
  MAX_EXPANDED_BYTES,
  MAX_FILE_BYTES,
  MAX_RECORD_COUNT,
} from '@/backup/backupFormat';
import { readBackup } from '@/backup/readBackup';
import { createI18n } from '@/i18n/createI18n';
import { describeReadError } from '@/screens/backup/describeErrors';

import { toFile, zipEntries } from './backupSupport';
import { buildMinimalEntries, zipMinimalFile } from './minimalFile';

const { t } = createI18n('en');

/** Field offsets in a zip central directory header. */
const FLAGS_OFFSET = 8;
const EXPANDED_SIZE_OFFSET = 24;

async function getMessage(zip) {
  return readBackup(toFile(await zip)).then(
    () => 'accepted',
    error => describeReadError(error, t),
  );
}

/** Overwrites a field in the central header of the last entry, `data.json`. */
async function patchHeader(zip, offset, value, byteCount = 4) {
  const bytes = Buffer.from(await zip);
  bytes.writeUIntLE(value, bytes.lastIndexOf('PK\x01\x02') + offset, byteCount);
  return new Uint8Array(bytes);
}

test.each([
  ['text', Uint8Array.from(Buffer.from('date,opponent'))],
  ['an empty file', new Uint8Array()],
])('%s is not a zip', async (_, bytes) => {
  expect(await getMessage(bytes)).toMatch("isn't a zip file");
});

test.each([
  ['no manifest', { 'notes.txt': 'hello' }],
  ['the manifest of another program', { 'manifest.json': '{"name":"x"}' }],
])('a zip with %s is not a backup', async (_, entries) => {
  expect(await getMessage(zipEntries(entries))).toMatch(
    'not a Dugout Notes backup',
  );
});

test('a zip of two backups is ambiguous', async () => {
  const entries = Object.entries(buildMinimalEntries()).flatMap(
    ([name, content]) => [
      [`may/${name}`, content],
      [`june/${name}`, content],
    ],
  );

  expect(await getMessage(zipEntries(Object.fromEntries(entries)))).toMatch(
    'more than one backup',
  );
});

test('a truncated file is reported as such', async () => {
  const bytes = await zipMinimalFile();

  expect(await getMessage(bytes.slice(0, -40))).toMatch('end of the file');
});

test('a changed byte that leaves valid JSON fails the CRC check', async () => {
  const bytes = Buffer.from(await zipEntries(buildMinimalEntries(), 'STORE'));
  bytes.write('L', bytes.indexOf('River Cats'));

  expect(await getMessage(new Uint8Array(bytes))).toMatch('damaged');
});

test('an encrypted file is reported as such', async () => {
  const bytes = patchHeader(zipMinimalFile(), FLAGS_OFFSET, 1, 2);

  expect(await getMessage(bytes)).toMatch('password');
});

test('a format above 1 asks for an update, whatever else changed', async () => {
  const bytes = zipEntries({ 'manifest.json': '{"format":2}' });

  expect(await getMessage(bytes)).toMatch('Update the app');
});

test.each([
  ['malformed JSON', '{"players":['],
  ['invalid UTF-8', Buffer.from('{"name":"\xb1\xe8"}', 'latin1')],
])('%s names the entry', async (_, content) => {
  const bytes = zipMinimalFile(undefined, { 'data.json': content });

  expect(await getMessage(bytes)).toMatch("data.json inside it isn't valid");
});

test.each([
  [
    "Batting line 1 isn't valid. Hits can't be more than at-bats.",
    data => (data.battingLines[0].h = 5),
  ],
  ['Game 1 has an invalid "date".', data => (data.games[0].date = '2024-2-30')],
  ["Team 2 isn't valid.", data => data.teams.push(null)],
  ['Game 2 is in the file twice.', data => data.games.push(data.games[0])],
  [
    'Pitching line 2 is in the file twice.',
    data => data.pitchingLines.push(data.pitchingLines[0]),
  ],
  [
    "Batting line 1 belongs to a game that's missing.",
    data => (data.games = []),
  ],
  ['Part of the backup is missing: practices.', data => delete data.practices],
])('invalid data is named: %s', async (expectedMessage, editData) => {
  expect(await getMessage(zipMinimalFile(editData))).toBe(expectedMessage);
});

describe('limits', () => {
  test('a file above the size limit is refused unread', async () => {
    const file = { byteCount: MAX_FILE_BYTES + 1, readBytes: jest.fn() };

    await expect(readBackup(file)).rejects.toThrow('fileTooLarge');
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test.each([MAX_EXPANDED_BYTES + 1, 0xf0000000])(
    'a declared size of %d bytes is refused',
    async size => {
      const bytes = patchHeader(zipMinimalFile(), EXPANDED_SIZE_OFFSET, size);

      expect(await getMessage(bytes)).toMatch('96 MB limit');
    },
  );

  test('an entry that inflates past its declared size is refused', async () => {
    const bytes = patchHeader(zipMinimalFile(), EXPANDED_SIZE_OFFSET, 100);

    expect(await getMessage(bytes)).toMatch('damaged');
  });

  test('an entry that is shorter than declared is refused', async () => {
    const bytes = patchHeader(zipMinimalFile(), EXPANDED_SIZE_OFFSET, 100_000);

    expect(await getMessage(bytes)).toMatch('damaged');
  });

  test('too many entries are refused', async () => {
    const entries = { ...Array(MAX_ENTRY_COUNT + 1).fill('') };

    expect(await getMessage(zipEntries(entries, 'STORE'))).toMatch(
      'more than 2,000 files',
    );
  });

  test('too many records are refused before any is validated', async () => {
    const bytes = zipMinimalFile(
      data => (data.practices = Array(MAX_RECORD_COUNT).fill(0)),
    );

    expect(await getMessage(bytes)).toMatch('more than 100,000 records');
  });
});
