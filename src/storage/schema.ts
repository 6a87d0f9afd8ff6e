import { type SQL, sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import type { BattingLine } from '@/domain/battingLine';
import type { FeedbackItem } from '@/domain/feedback';
import type { GameType, HomeAway } from '@/domain/game';
import type { PitchingDecision, PitchingLine } from '@/domain/pitchingLine';
import type { Player } from '@/domain/player';
import type { PracticeFocus } from '@/domain/practice';
import type { RecordType } from '@/domain/records';
import type { ScheduleKind } from '@/domain/schedule';
import type { Team } from '@/domain/team';

// The tables have no foreign keys: sync can deliver a record before the one it
// refers to, so references are resolved on read.

const recordColumns = {
  id: text().primaryKey(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  deletedAt: text(),
  /** True until the server has accepted this version. */
  pending: integer({ mode: 'boolean' }).notNull(),
};

const isLive = sql`deletedAt is null`;
const isDeleted = sql`deletedAt is not null`;
const isPending = sql`pending = 1`;
const isLinked = sql`deletedAt is null and scheduleId is not null`;

export const players = sqliteTable('players', {
  ...recordColumns,
  name: text().notNull(),
  number: integer(),
  positions: text({ mode: 'json' }).$type<Player['positions']>().notNull(),
  bats: text().$type<Player['bats']>().notNull(),
  throws: text().$type<Player['throws']>().notNull(),
  heightCm: integer(),
  weightKg: integer(),
  photoUri: text(),
  isDefault: integer({ mode: 'boolean' }).notNull(),
});

export const teams = sqliteTable('teams', {
  ...recordColumns,
  name: text().notNull(),
  shortName: text(),
  color: text().notNull(),
  league: text(),
  role: text().$type<Team['role']>().notNull(),
  archived: integer({ mode: 'boolean' }).notNull(),
  inningsPerGame: integer().notNull(),
});

export const schedules = sqliteTable(
  'schedules',
  {
    ...recordColumns,
    kind: text().$type<ScheduleKind>().notNull(),
    startsAt: text().notNull(),
    title: text(),
    opponent: text(),
    venue: text(),
    teamId: text(),
    cancelled: integer({ mode: 'boolean' }).notNull(),
  },
  table => [
    index('schedulesByStart').on(table.startsAt).where(isLive),
    index('schedulesDeleted').on(table.deletedAt).where(isDeleted),
    index('schedulesPending').on(table.id).where(isPending),
  ],
);

function extractField(line: 'batting' | 'pitching', field: string): SQL {
  return sql.raw(`${line} ->> '${field}'`);
}
const stored = { mode: 'stored' } as const;

/**
 * A game and its lines are one row. The lines are written as JSON, and SQLite
 * copies each count into a stored column so that aggregates parse no JSON.
 */
export const games = sqliteTable(
  'games',
  {
    ...recordColumns,
    playerId: text().notNull(),
    teamId: text(),
    scheduleId: text(),
    date: text().notNull(),
    season: integer().notNull(),
    opponent: text().notNull(),
    venue: text(),
    homeAway: text().$type<HomeAway>().notNull(),
    gameType: text().$type<GameType>().notNull(),
    teamScore: integer(),
    oppScore: integer(),
    pa: integer().generatedAlwaysAs(extractField('batting', 'pa'), stored),
    ab: integer().generatedAlwaysAs(extractField('batting', 'ab'), stored),
    h: integer().generatedAlwaysAs(extractField('batting', 'h'), stored),
    doubles: integer().generatedAlwaysAs(
      extractField('batting', 'doubles'),
      stored,
    ),
    triples: integer().generatedAlwaysAs(
      extractField('batting', 'triples'),
      stored,
    ),
    hr: integer().generatedAlwaysAs(extractField('batting', 'hr'), stored),
    rbi: integer().generatedAlwaysAs(extractField('batting', 'rbi'), stored),
    r: integer().generatedAlwaysAs(extractField('batting', 'r'), stored),
    bb: integer().generatedAlwaysAs(extractField('batting', 'bb'), stored),
    hbp: integer().generatedAlwaysAs(extractField('batting', 'hbp'), stored),
    so: integer().generatedAlwaysAs(extractField('batting', 'so'), stored),
    sf: integer().generatedAlwaysAs(extractField('batting', 'sf'), stored),
    sh: integer().generatedAlwaysAs(extractField('batting', 'sh'), stored),
    sb: integer().generatedAlwaysAs(extractField('batting', 'sb'), stored),
    cs: integer().generatedAlwaysAs(extractField('batting', 'cs'), stored),
    outs: integer().generatedAlwaysAs(extractField('pitching', 'outs'), stored),
    pitchingH: integer().generatedAlwaysAs(
      extractField('pitching', 'h'),
      stored,
    ),
    pitchingR: integer().generatedAlwaysAs(
      extractField('pitching', 'r'),
      stored,
    ),
    er: integer().generatedAlwaysAs(extractField('pitching', 'er'), stored),
    pitchingBb: integer().generatedAlwaysAs(
      extractField('pitching', 'bb'),
      stored,
    ),
    pitchingHbp: integer().generatedAlwaysAs(
      extractField('pitching', 'hbp'),
      stored,
    ),
    pitchingSo: integer().generatedAlwaysAs(
      extractField('pitching', 'so'),
      stored,
    ),
    pitchingHr: integer().generatedAlwaysAs(
      extractField('pitching', 'hr'),
      stored,
    ),
    pitches: integer().generatedAlwaysAs(
      extractField('pitching', 'pitches'),
      stored,
    ),
    decision: text()
      .$type<PitchingDecision>()
      .generatedAlwaysAs(extractField('pitching', 'decision'), stored),
    batting: text({ mode: 'json' }).$type<BattingLine>(),
    pitching: text({ mode: 'json' }).$type<PitchingLine>(),
    memo: text(),
  },
  table => [
    index('gamesByDate')
      .on(table.date, table.createdAt, table.id)
      .where(isLive),
    index('gamesBySeason')
      .on(table.season, table.date, table.createdAt, table.id)
      .where(isLive),
    index('gamesBySchedule').on(table.scheduleId).where(isLinked),
    index('gamesDeleted').on(table.deletedAt).where(isDeleted),
    index('gamesPending').on(table.id).where(isPending),
  ],
);

export const practices = sqliteTable(
  'practices',
  {
    ...recordColumns,
    playerId: text().notNull(),
    scheduleId: text(),
    date: text().notNull(),
    title: text().notNull(),
    minutes: integer().notNull(),
    focus: text({ mode: 'json' }).$type<PracticeFocus[]>().notNull(),
    swings: integer(),
    pitches: integer(),
    notes: text(),
  },
  table => [
    index('practicesByDate')
      .on(table.date, table.createdAt, table.id)
      .where(isLive),
    index('practicesBySchedule').on(table.scheduleId).where(isLinked),
    index('practicesDeleted').on(table.deletedAt).where(isDeleted),
    index('practicesPending').on(table.id).where(isPending),
  ],
);

/** What remains of a purged record. An id is here or in its table, never both. */
export const tombstones = sqliteTable(
  'tombstones',
  {
    type: text().$type<RecordType>().notNull(),
    ...recordColumns,
    id: text().notNull(),
    deletedAt: text().notNull(),
  },
  table => [
    primaryKey({ columns: [table.type, table.id] }),
    index('tombstonesPending').on(table.id).where(isPending),
  ],
);

/** At most one row. It is in SQLite because it must commit with the records. */
export const syncState = sqliteTable('syncState', {
  ownerUserId: text().primaryKey(),
  cursor: text(),
});

/** Pulled records that failed validation, kept until this app can read them. */
export const unreadableRecords = sqliteTable(
  'unreadableRecords',
  {
    type: text().notNull(),
    id: text().notNull(),
    /** The JSON that the server sent. */
    body: text().notNull(),
  },
  table => [primaryKey({ columns: [table.type, table.id] })],
);

export const feedbackItems = sqliteTable('feedbackItems', {
  id: text().primaryKey(),
  category: text().$type<FeedbackItem['category']>().notNull(),
  message: text().notNull(),
  appVersion: text().notNull(),
  deviceModel: text().notNull(),
  status: text().$type<FeedbackItem['status']>().notNull(),
});
