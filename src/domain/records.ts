import type { RecordMetadata } from './fields';
import type { Game } from './game';
import type { Player } from './player';
import type { Practice } from './practice';
import type { StoredSchedule } from './schedule';
import type { Team } from './team';

/** The entities that sync, by type name. */
export interface RecordsByType {
  player: Player;
  team: Team;
  schedule: StoredSchedule;
  game: Game;
  practice: Practice;
}
export type RecordType = keyof RecordsByType;

export const RECORD_TYPES = [
  'player',
  'team',
  'schedule',
  'game',
  'practice',
] as const satisfies readonly RecordType[];

/** What an editor submits: the record's id and fields, without timestamps. */
export type RecordInput<Type extends RecordType> = Omit<
  RecordsByType[Type],
  keyof RecordMetadata
> & { id: string };

export function addMillisecond(timestamp: string): string {
  return new Date(Date.parse(timestamp) + 1).toISOString();
}

/** An edit is newer than the version it replaces, whatever the clock says. */
export function getEditTimestamp(
  now: string,
  storedUpdatedAt: string | undefined,
): string {
  return storedUpdatedAt === undefined || now > storedUpdatedAt
    ? now
    : addMillisecond(storedUpdatedAt);
}
