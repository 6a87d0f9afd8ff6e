import { sql } from 'drizzle-orm';
import initSqlJs from 'sql.js';

import { mergeBackup, replaceWithBackup } from '@/backup/restoreBackup';
import { RECORD_TYPES } from '@/domain/records';
import { savePlayer } from '@/storage/playerRepository';
import { RECORD_TABLES } from '@/storage/recordTables';

import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import {
  buildGame,
  buildPlayer,
  buildPractice,
  buildSchedule,
  buildTeam,
} from '../support/testContext';
import { createServer, EMAIL, TestDevice } from './TestDevice';

export const DEVICE_COUNT = 3;

const BUILD_RECORD = {
  player: (id, text) => buildPlayer({ id, name: text }),
  team: (id, text) => buildTeam({ id, name: text }),
  schedule: (id, text) => buildSchedule({ id, opponent: text }),
  game: (id, text) => buildGame({ id, opponent: text }),
  practice: (id, text) => buildPractice({ id, title: text }),
};

/**
 * Three devices of one account. Beside them it keeps what they must end with:
 * the versions that each device has held and that its user has not discarded.
 */
export class Simulation {
  readonly server = createServer();
  readonly cloud = this.server.getUser(EMAIL).storage;
  readonly devices = [];
  /** By device, then by id: the `updatedAt` that the final version must reach. */
  readonly minimumVersions = new Map();
  /** The ids that a user deleted, directly or through "Replace all". */
  readonly deletedIds = new Set();
  private readonly databases = [];
  private backup = null;
  private restoreCloud = this.cloud.createRestorePoint();
  private writeCount = 0;

  async startDevices() {
    const sqlJs = await initSqlJs();
    for (let index = 0; index < DEVICE_COUNT; index++) {
      const database = new sqlJs.Database();
      const device = new TestDevice(
        await createFakePlatform(this.server, database),
      );
      this.databases.push(database);
      this.devices.push(device);
      this.minimumVersions.set(device, new Map());
      await device.restartApp();
      await this.createRecord(device, 'player');
    }
  }

  async stopDevices() {
    for (const device of this.devices) {
      device.engine.stopSyncing();
      await device.engine.runExclusively(async () => {});
    }
    this.databases.forEach(database => database.close());
  }

  createRecord(device, type) {
    const suffix = String(this.writeCount).padStart(12, '0');
    return this.saveRecord(device, type, `10000000-0000-4000-8000-${suffix}`);
  }

  async editRecord(device, type, recordIndex) {
    const id = await this.findRecordId(device, type, recordIndex);
    if (id) {
      await this.saveRecord(device, type, id);
    }
  }

  async deleteRecord(device, type, recordIndex) {
    const id = await this.findRecordId(device, type, recordIndex);
    if (id) {
      this.deletedIds.add(id);
      await device.deleteRecord(type, id);
      await this.updateMinimumVersions(device);
    }
  }

  async saveBackup(device) {
    const records = {};
    for (const type of RECORD_TYPES) {
      records[type] = await device.listRecords(type);
    }
    this.backup = { records, photos: new Map(), feedbackItems: [] };
  }

  async restoreByMerge(device) {
    if (this.backup) {
      await mergeBackup(device.context, this.backup);
      await this.updateMinimumVersions(device);
    }
  }

  async restoreByReplace(device) {
    if (!this.backup) {
      return;
    }
    const isSynced = await device.syncNow();
    if (isSynced) {
      const keptIds = Object.values(this.backup.records)
        .flat()
        .map(record => record.id);
      (await device.listAllRecords())
        .filter(({ id }) => !keptIds.includes(id))
        .forEach(({ id }) => this.deletedIds.add(id));
    } else {
      this.minimumVersions.get(device).clear();
    }
    await replaceWithBackup(device.context, this.backup, { isSynced });
    await this.updateMinimumVersions(device);
  }

  /** Signs in if needed, syncs, and gives `choice` if the merge question comes. */
  async syncDevice(device, choice) {
    if (!device.engine.isEnabled()) {
      await device.startSession();
    }
    await device.syncNow();
    const { question } = device.status;
    if (question && choice) {
      const answer = question.isCloudEmpty ? 'merge' : choice;
      if (answer === 'cloudOnly') {
        this.minimumVersions.get(device).clear();
      }
      await device.answerQuestion(answer);
    }
  }

  backUpServer() {
    this.restoreCloud = this.cloud.createRestorePoint();
  }

  restoreServer() {
    this.restoreCloud();
  }

  private async saveRecord(device, type, id) {
    this.writeCount += 1;
    const record = BUILD_RECORD[type](id, `Write ${this.writeCount}`);
    await (type === 'player'
      ? device.context.database.write(transaction =>
          savePlayer(transaction, record),
        )
      : device.saveRecords({ [type]: [record] }));
    await this.updateMinimumVersions(device);
  }

  private async findRecordId(device, type, recordIndex) {
    const records = await device.listRecords(type);
    return records[recordIndex % records.length]?.id;
  }

  private async updateMinimumVersions(device) {
    const selections = Object.values(RECORD_TABLES).map(
      table => sql`select id, updatedAt, deletedAt from ${table}`,
    );
    const rows = await device.readDatabase(connection =>
      connection.values(sql.join(selections, sql` union all `)),
    );
    const hasSynced = (await device.getSyncState()) !== null;
    const versions = this.minimumVersions.get(device);
    for (const [id, updatedAt, deletedAt] of rows) {
      // A delete from before the first sync is not sent to the account.
      if (deletedAt && !hasSynced) {
        versions.delete(id);
      } else if (updatedAt > (versions.get(id) ?? '')) {
        versions.set(id, updatedAt);
      }
    }
  }
}
