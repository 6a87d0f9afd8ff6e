import dayjs from 'dayjs';

import {
  buildBattingLine,
  buildGame,
  buildPitchingLine,
  createTestContext,
  PLAYER_ID,
} from '../support/testContext';

/** Builds one game a day from `startDate`, with each element of `overrides`. */
export function buildDailyGames(overrides, startDate = '2026-04-01') {
  return overrides.map((fields, index) =>
    buildGame({
      date: dayjs(startDate).add(index, 'day').format('YYYY-MM-DD'),
      ...fields,
    }),
  );
}

/** Returns the fields of a game with `h` hits in `ab` at-bats. */
export function buildHitFields(h, ab = 4, otherCounts = {}) {
  return { batting: buildBattingLine({ pa: ab, ab, h, ...otherCounts }) };
}

export function buildPitchingFields(counts) {
  return { pitching: buildPitchingLine(counts) };
}

/** Stores `records` and runs `query` for the default player. */
export async function runQuery(query, records, filter = {}, ...parameters) {
  const { database } = await createTestContext(records);
  return database.read(connection =>
    query(connection, { playerId: PLAYER_ID, ...filter }, ...parameters),
  );
}
