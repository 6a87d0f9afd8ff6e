import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import {
  buildBattingLine,
  buildGame,
  buildPitchingLine,
  buildPlayer,
  buildPractice,
  buildSchedule,
  buildTeam,
} from '../../dev/fakes/recordFactories';
import { BACKENDS, describeRefusal } from './backends';

const EARLIER_TIME = '2026-09-01T00:00:00.000Z';
const LATER_TIME = '2026-09-02T00:00:00.000Z';
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 0x80);

function toRecord(type, fields) {
  return {
    type,
    createdAt: EARLIER_TIME,
    updatedAt: EARLIER_TIME,
    deletedAt: null,
    ...fields,
  };
}

function buildTeamRecord(changes = {}) {
  return toRecord('team', { ...buildTeam(), id: randomUUID(), ...changes });
}

async function pullAll(api) {
  return (await api.pullRecords({})).records;
}

for (const [name, backend] of Object.entries(BACKENDS)) {
  test.describe(name, () => {
    async function createCloud(records = []) {
      const { api } = await backend.signInSubscriber();
      const response = await api.pushRecords({ records });
      return { api, response };
    }

    test('every record type comes back as it was pushed', async () => {
      const lines = {
        batting: buildBattingLine(),
        pitching: buildPitchingLine(),
      };
      const records = [
        toRecord('player', buildPlayer()),
        toRecord('team', buildTeam()),
        toRecord('schedule', buildSchedule()),
        toRecord('game', buildGame({ ...lines, memo: '끝내기 🧢' })),
        toRecord('practice', buildPractice()),
      ];
      const { api } = await createCloud(records);

      const pulledRecords = await pullAll(api);

      expect(pulledRecords).toHaveLength(records.length);
      expect(pulledRecords).toEqual(expect.arrayContaining(records));
    });

    for (const [updatedAt, expectedName] of [
      [EARLIER_TIME, 'Stored'],
      [LATER_TIME, 'Pushed'],
    ]) {
      test(`a push at ${updatedAt} is accepted and leaves "${expectedName}"`, async () => {
        const team = buildTeamRecord({ name: 'Stored' });
        const { api } = await createCloud([team]);

        const { accepted } = await api.pushRecords({
          records: [{ ...team, name: 'Pushed', updatedAt }],
        });

        expect(accepted).toEqual([{ type: 'team', id: team.id, updatedAt }]);
        expect(await pullAll(api)).toMatchObject([{ name: expectedName }]);
      });
    }

    test('a deleted record is stored as a tombstone', async () => {
      const team = buildTeamRecord({ deletedAt: EARLIER_TIME });
      const { api } = await createCloud([team]);

      expect(await pullAll(api)).toEqual([
        toRecord('team', { id: team.id, deletedAt: EARLIER_TIME }),
      ]);
    });

    test('bad records are rejected without failing the batch', async () => {
      const { response } = await createCloud([
        buildTeamRecord({ role: 'mascot' }),
        buildTeamRecord(),
        buildTeamRecord({ name: 'A\0B' }),
      ]);

      expect(response.accepted).toHaveLength(1);
      expect(response.rejected).toEqual([
        { index: 0, reason: 'invalid_record' },
        { index: 2, reason: 'invalid_text' },
      ]);
    });

    test('a batch over 500 records is refused', async () => {
      const records = Array.from({ length: 501 }, () => buildTeamRecord());

      await expect(createCloud(records)).rejects.toMatchObject(
        describeRefusal(413, 'batch_too_large'),
      );
    });

    test('a pull continues from its cursor', async () => {
      const { api } = await createCloud([1, 2, 3].map(() => buildTeamRecord()));
      const firstPage = await api.pullRecords({ limit: 2 });

      const lastPage = await api.pullRecords({ since: firstPage.cursor });

      expect([firstPage.remainingCount, lastPage.remainingCount]).toEqual([
        1, 0,
      ]);
      expect([...firstPage.records, ...lastPage.records]).toEqual(
        await pullAll(api),
      );
    });

    test('a push returns the cursors of the pulls before and after it', async () => {
      const { api } = await createCloud([buildTeamRecord()]);
      const previousCursor = (await api.pullRecords({})).cursor;

      const response = await api.pushRecords({ records: [buildTeamRecord()] });

      const { cursor } = await api.pullRecords({});
      expect(response).toMatchObject({ previousCursor, cursor });
    });

    test("another account's cursor is refused", async () => {
      const { cursor } = await (await createCloud()).api.pullRecords({});
      const { api } = await createCloud();

      await expect(api.pullRecords({ since: cursor })).rejects.toMatchObject(
        describeRefusal(409, 'cursor_invalid'),
      );
    });

    test("an account does not see another's records", async () => {
      await createCloud([buildTeamRecord()]);

      expect(await pullAll((await createCloud()).api)).toEqual([]);
    });

    test('a subscription in grace syncs', async () => {
      const { api } = await backend.signInSubscriber('grace');

      expect(await pullAll(api)).toEqual([]);
    });

    test('an expired subscription does not sync', async () => {
      const { api } = await backend.signInSubscriber('expired');

      await expect(pullAll(api)).rejects.toMatchObject(
        describeRefusal(403, 'subscription_inactive'),
      );
    });

    test('a photo comes back byte for byte', async () => {
      const { api } = await createCloud();
      const id = randomUUID();

      await api.uploadPhoto(id, JPEG_BYTES);

      expect(await api.downloadPhoto(id)).toEqual(JPEG_BYTES);
    });

    test("another account's photo is not found", async () => {
      const id = randomUUID();
      await (await createCloud()).api.uploadPhoto(id, JPEG_BYTES);
      const { api } = await createCloud();

      await expect(api.downloadPhoto(id)).rejects.toMatchObject(
        describeRefusal(404, 'not_found'),
      );
    });

    test('a file that is not an image is refused', async () => {
      const { api } = await createCloud();

      await expect(
        api.uploadPhoto(randomUUID(), Uint8Array.of(1, 2, 3, 4)),
      ).rejects.toMatchObject(describeRefusal(415, 'unsupported_media_type'));
    });
  });
}
