import { open } from '@op-engineering/op-sqlite';

import { createSqlDriver } from '@/platform/native/sqlDriver';
import { DiskFullError } from '@/platform/storageServices';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

const openDatabase = open as jest.Mock;
const executeRaw = jest.fn();
const executeSync = jest.fn();

beforeEach(() => {
  openDatabase.mockReset().mockReturnValue({ executeRaw, executeSync });
  executeSync.mockClear();
  executeRaw.mockImplementation(async (_sql, parameters) => ({
    rowsAffected: 0,
    columnNames: ['value'],
    rawRows: [parameters],
  }));
});

test('returns the rows as arrays', async () => {
  expect(await createSqlDriver().executeStatement('select ?', [7])).toEqual([
    [7],
  ]);
});

test('runs every statement on one connection', async () => {
  const driver = createSqlDriver();

  await driver.executeStatement('begin', []);
  await driver.executeStatement('commit', []);

  expect(openDatabase).toHaveBeenCalledTimes(1);
});

test('keeps temporary data in memory', async () => {
  await createSqlDriver().executeStatement('vacuum', []);

  expect(executeSync).toHaveBeenCalledWith('pragma temp_store = memory');
});

test('opens the database again after a failed open', async () => {
  openDatabase.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  const driver = createSqlDriver();
  await expect(driver.executeStatement('select ?', [1])).rejects.toThrow();

  expect(await driver.executeStatement('select ?', [1])).toEqual([[1]]);
});

test('reports SQLITE_FULL as a full disk', async () => {
  executeRaw.mockRejectedValue(Object.assign(new Error('full'), { code: 13 }));

  await expect(
    createSqlDriver().executeStatement('commit', []),
  ).rejects.toThrow(DiskFullError);
});

test('passes on other SQLite errors', async () => {
  const error = Object.assign(new Error('constraint failed'), { code: 19 });
  executeRaw.mockRejectedValue(error);

  await expect(createSqlDriver().executeStatement('commit', [])).rejects.toBe(
    error,
  );
});
