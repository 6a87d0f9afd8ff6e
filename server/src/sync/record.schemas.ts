// Shape and size only. The baseball rules between the counts belong to the app.
import { z } from 'zod';

import {
  idSchema,
  textSchema,
  timestampSchema,
} from '../common/field.schemas.js';
import { recordTypeEnum } from '../database/schema.js';

const countSchema = z.int().min(0).max(9999);
const labelSchema = textSchema.max(200).nullable();
const nameSchema = textSchema.min(1).max(40);

export const recordTypeSchema = z
  .enum(recordTypeEnum.enumValues)
  .meta({ id: 'RecordType' });

const metadataShape = {
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
};

const playerSchema = z
  .object({
    type: z.literal('player'),
    ...metadataShape,
    name: nameSchema,
    number: z.int().min(0).max(99).nullable(),
    positions: z
      .array(z.enum(['P', 'C', '1B', '2B', '3B', 'SS', 'LF', 'CF', 'RF', 'DH']))
      .max(10),
    bats: z.enum(['R', 'L', 'S']),
    throws: z.enum(['R', 'L']),
    heightCm: z.int().min(1).max(300).nullable(),
    weightKg: z.int().min(1).max(300).nullable(),
    photoUri: z
      .string()
      .regex(/^photos\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.(jpg|png)$/)
      .nullable()
      .describe('`photos/<media id>.<jpg|png>`'),
    isDefault: z.boolean(),
  })
  .meta({ id: 'PlayerRecord' });

const teamSchema = z
  .object({
    type: z.literal('team'),
    ...metadataShape,
    name: nameSchema,
    shortName: textSchema.max(6).nullable(),
    color: z.string().regex(/^#[0-9a-fA-F]{6}$/),
    league: labelSchema,
    role: z.enum(['player', 'captain', 'manager']),
    archived: z.boolean(),
    inningsPerGame: z.int().min(5).max(9),
  })
  .meta({ id: 'TeamRecord' });

const scheduleSchema = z
  .object({
    type: z.literal('schedule'),
    ...metadataShape,
    kind: z.enum(['game', 'practice']),
    startsAt: timestampSchema,
    title: labelSchema,
    opponent: labelSchema,
    venue: labelSchema,
    teamId: idSchema.nullable(),
    cancelled: z.boolean(),
  })
  .meta({ id: 'ScheduleRecord' });

const battingLineSchema = z.object({
  pa: countSchema,
  ab: countSchema,
  h: countSchema,
  doubles: countSchema,
  triples: countSchema,
  hr: countSchema,
  rbi: countSchema,
  r: countSchema,
  bb: countSchema,
  hbp: countSchema,
  so: countSchema,
  sf: countSchema,
  sh: countSchema,
  sb: countSchema,
  cs: countSchema,
  plateAppearanceResults: z
    .array(
      z.enum([
        'single',
        'double',
        'triple',
        'homeRun',
        'walk',
        'hitByPitch',
        'strikeout',
        'out',
        'error',
        'fieldersChoice',
        'sacrificeFly',
        'sacrificeBunt',
      ]),
    )
    .max(99),
});

const pitchingLineSchema = z.object({
  outs: countSchema,
  h: countSchema,
  r: countSchema,
  er: countSchema,
  bb: countSchema,
  hbp: countSchema,
  so: countSchema,
  hr: countSchema,
  pitches: countSchema.nullable(),
  decision: z.enum(['W', 'L', 'S', 'H', 'none']),
});

const gameSchema = z
  .object({
    type: z.literal('game'),
    ...metadataShape,
    playerId: idSchema,
    teamId: idSchema.nullable(),
    scheduleId: idSchema.nullable(),
    date: z.iso.date(),
    season: z.int().min(1950).max(2100),
    opponent: nameSchema,
    venue: labelSchema,
    homeAway: z.enum(['home', 'away']),
    gameType: z.enum(['league', 'tournament', 'friendly']),
    teamScore: countSchema.nullable(),
    oppScore: countSchema.nullable(),
    memo: textSchema.max(1000).nullable(),
    batting: battingLineSchema.nullable(),
    pitching: pitchingLineSchema.nullable(),
  })
  .meta({ id: 'GameRecord' });

const practiceSchema = z
  .object({
    type: z.literal('practice'),
    ...metadataShape,
    playerId: idSchema,
    scheduleId: idSchema.nullable(),
    date: z.iso.date(),
    title: textSchema.min(1).max(60),
    minutes: z.int().min(1).max(600),
    focus: z
      .array(
        z.enum([
          'batting',
          'pitching',
          'fielding',
          'running',
          'conditioning',
          'other',
        ]),
      )
      .max(6),
    swings: countSchema.nullable(),
    pitches: countSchema.nullable(),
    notes: textSchema.max(2000).nullable(),
  })
  .meta({ id: 'PracticeRecord' });

export const liveRecordSchema = z
  .discriminatedUnion('type', [
    playerSchema,
    teamSchema,
    scheduleSchema,
    gameSchema,
    practiceSchema,
  ])
  .meta({ id: 'LiveRecord' });

export const tombstoneSchema = z
  .object({
    type: recordTypeSchema,
    ...metadataShape,
    deletedAt: timestampSchema,
  })
  .meta({ id: 'Tombstone' });

export const syncRecordSchema = z
  .union([liveRecordSchema, tombstoneSchema])
  .meta({
    id: 'SyncRecord',
    description:
      'A record whose `deletedAt` is set is stored and pulled as a tombstone.',
  });
export type SyncRecord = z.infer<typeof syncRecordSchema>;
