// Valid records for the tests and the benchmark.
import { randomUUID } from 'node:crypto';

import type { SyncRecord } from '../src/sync/record.schemas.js';

type RecordOf<Type> = Exclude<
  Extract<SyncRecord, { type: Type }>,
  { deletedAt: string }
>;
type Metadata = Pick<
  SyncRecord,
  'id' | 'createdAt' | 'updatedAt' | 'deletedAt'
>;

export const CREATED_AT = '2026-05-01T09:00:00.000Z';

function createMetadata(): Metadata {
  return {
    id: randomUUID(),
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    deletedAt: null,
  };
}

export function createPlayer(
  overrides: Partial<RecordOf<'player'>> = {},
): RecordOf<'player'> {
  return {
    type: 'player',
    ...createMetadata(),
    name: '김민준',
    number: 7,
    positions: ['SS', 'P'],
    bats: 'L',
    throws: 'R',
    heightCm: 178,
    weightKg: null,
    photoUri: null,
    isDefault: true,
    ...overrides,
  };
}

export function createTeam(): RecordOf<'team'> {
  return {
    type: 'team',
    ...createMetadata(),
    name: 'River Otters',
    shortName: 'OTT',
    color: '#1A4D8F',
    league: null,
    role: 'captain',
    archived: false,
    inningsPerGame: 7,
  };
}

export function createSchedule(): RecordOf<'schedule'> {
  return {
    type: 'schedule',
    ...createMetadata(),
    kind: 'game',
    startsAt: '2026-05-09T01:00:00.000Z',
    title: null,
    opponent: 'Harbor Gulls',
    venue: null,
    teamId: null,
    cancelled: false,
  };
}

export function createGame(
  overrides: Partial<RecordOf<'game'>> = {},
): RecordOf<'game'> {
  return {
    type: 'game',
    ...createMetadata(),
    playerId: randomUUID(),
    teamId: randomUUID(),
    scheduleId: null,
    date: '2026-05-01',
    season: 2026,
    opponent: 'Harbor Gulls',
    venue: '난지 야구장',
    homeAway: 'home',
    gameType: 'league',
    teamScore: 6,
    oppScore: 4,
    memo: 'Stayed back on the curveball.',
    batting: {
      pa: 4,
      ab: 3,
      h: 2,
      doubles: 1,
      triples: 0,
      hr: 0,
      rbi: 2,
      r: 1,
      bb: 1,
      hbp: 0,
      so: 1,
      sf: 0,
      sh: 0,
      sb: 1,
      cs: 0,
      plateAppearanceResults: ['single', 'walk', 'strikeout', 'double'],
    },
    pitching: {
      outs: 7,
      h: 3,
      r: 2,
      er: 1,
      bb: 1,
      hbp: 0,
      so: 4,
      hr: 0,
      pitches: 48,
      decision: 'W',
    },
    ...overrides,
  };
}

export function createPractice(
  overrides: Partial<RecordOf<'practice'>> = {},
): RecordOf<'practice'> {
  return {
    type: 'practice',
    ...createMetadata(),
    playerId: randomUUID(),
    scheduleId: null,
    date: '2026-05-01',
    title: 'Tee work',
    minutes: 60,
    focus: ['batting'],
    swings: 120,
    pitches: null,
    notes: null,
    ...overrides,
  };
}

export function createGames(count: number): RecordOf<'game'>[] {
  return Array.from({ length: count }, () => createGame());
}
