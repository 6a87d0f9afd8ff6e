import { z } from 'zod';

import { battingLineSchema } from './battingLine';
import {
  calendarDateSchema,
  countSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  MAX_LABEL_LENGTH,
  type RecordMetadata,
  recordMetadataSchema,
} from './fields';
import { pitchingLineSchema } from './pitchingLine';

export const GAME_TYPES = ['league', 'tournament', 'friendly'] as const;
export type GameType = (typeof GAME_TYPES)[number];

export const HOME_AWAY_VALUES = ['home', 'away'] as const;
export type HomeAway = (typeof HOME_AWAY_VALUES)[number];

export type GameResult = 'W' | 'L' | 'T' | 'none';

export const MAX_OPPONENT_LENGTH = 40;

export const gameFieldsSchema = z.object({
  playerId: idSchema,
  teamId: idSchema.nullable(),
  scheduleId: idSchema.nullable(),
  date: calendarDateSchema,
  season: z.int().min(1950).max(2100),
  opponent: createRequiredTextSchema(MAX_OPPONENT_LENGTH),
  venue: createOptionalTextSchema(MAX_LABEL_LENGTH),
  homeAway: z.enum(HOME_AWAY_VALUES),
  gameType: z.enum(GAME_TYPES),
  teamScore: countSchema.nullable(),
  oppScore: countSchema.nullable(),
  memo: createOptionalTextSchema(1000),
  batting: battingLineSchema.nullable(),
  pitching: pitchingLineSchema.nullable(),
});
export type GameFields = z.infer<typeof gameFieldsSchema>;

/** A game and its lines are one record: stored, synced and merged together. */
export const gameSchema = gameFieldsSchema.extend(recordMetadataSchema.shape);
export type Game = GameFields & RecordMetadata;

export function getGameResult({
  teamScore,
  oppScore,
}: Pick<Game, 'teamScore' | 'oppScore'>): GameResult {
  if (teamScore === null || oppScore === null) {
    return 'none';
  }
  if (teamScore === oppScore) {
    return 'T';
  }
  return teamScore > oppScore ? 'W' : 'L';
}
