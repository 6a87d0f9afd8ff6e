import { v4 as createUuid } from 'uuid';

import { type BattingLine, EMPTY_BATTING_LINE } from '@/domain/battingLine';
import { getYear } from '@/domain/calendarDate';
import { EMPTY_PITCHING_LINE, type PitchingLine } from '@/domain/pitchingLine';
import type { RecordInput, RecordType } from '@/domain/records';

/** The default id of `buildPlayer`, and the default owner of games and practices. */
export const PLAYER_ID = '00000000-0000-4000-8000-000000000001';

type Overrides<Type extends RecordType> = Partial<RecordInput<Type>>;

export function buildPlayer(
  overrides: Overrides<'player'> = {},
): RecordInput<'player'> {
  return {
    id: PLAYER_ID,
    name: 'Jiho',
    number: null,
    positions: ['SS'],
    bats: 'R',
    throws: 'R',
    heightCm: null,
    weightKg: null,
    photoUri: null,
    isDefault: true,
    ...overrides,
  };
}

export function buildOtherPlayer(
  overrides: Overrides<'player'> = {},
): RecordInput<'player'> {
  return buildPlayer({
    id: createUuid(),
    name: 'Mina',
    isDefault: false,
    ...overrides,
  });
}

export function buildTeam(
  overrides: Overrides<'team'> = {},
): RecordInput<'team'> {
  return {
    id: createUuid(),
    name: 'Herons',
    shortName: null,
    color: '#1F4E8C',
    league: null,
    role: 'player',
    archived: false,
    inningsPerGame: 9,
    ...overrides,
  };
}

export function buildSchedule(
  overrides: Overrides<'schedule'> = {},
): RecordInput<'schedule'> {
  return {
    id: createUuid(),
    kind: 'game',
    startsAt: new Date('2026-09-13T09:30:00').toISOString(),
    title: null,
    opponent: 'River Cats',
    venue: null,
    teamId: null,
    cancelled: false,
    ...overrides,
  };
}

export function buildBattingLine(
  overrides: Partial<BattingLine> = {},
): BattingLine {
  return { ...EMPTY_BATTING_LINE, ...overrides };
}

export function buildPitchingLine(
  overrides: Partial<PitchingLine> = {},
): PitchingLine {
  return { ...EMPTY_PITCHING_LINE, ...overrides };
}

export function buildGame(
  overrides: Overrides<'game'> = {},
): RecordInput<'game'> {
  const date = overrides.date ?? '2026-09-13';
  return {
    id: createUuid(),
    playerId: PLAYER_ID,
    teamId: null,
    scheduleId: null,
    date,
    season: getYear(date),
    opponent: 'River Cats',
    venue: null,
    homeAway: 'home',
    gameType: 'league',
    teamScore: null,
    oppScore: null,
    memo: null,
    batting: null,
    pitching: null,
    ...overrides,
  };
}

export function buildPractice(
  overrides: Overrides<'practice'> = {},
): RecordInput<'practice'> {
  return {
    id: createUuid(),
    playerId: PLAYER_ID,
    scheduleId: null,
    date: '2026-09-10',
    title: 'Batting cage',
    minutes: 60,
    focus: ['batting'],
    swings: null,
    pitches: null,
    notes: null,
    ...overrides,
  };
}
