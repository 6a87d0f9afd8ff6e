import { eq, notInArray, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { findDefaultPlayer, type Player } from '@/domain/player';

import type { Connection } from './database';
import { listLiveRecords } from './recordReads';

/**
 * Returns the condition on `playerIdColumn` that selects the records of
 * `playerId`. A record whose player is deleted or missing belongs to the
 * default player.
 */
export async function getPlayerCondition(
  connection: Connection,
  playerIdColumn: SQLiteColumn,
  playerId: string,
): Promise<SQL> {
  const players = await listLiveRecords(connection, 'player');
  if (findDefaultPlayer(players)?.id !== playerId) {
    return eq(playerIdColumn, playerId);
  }
  const otherIds = players.map(({ id }) => id).filter(id => id !== playerId);
  return notInArray(playerIdColumn, otherIds);
}

/** Returns the player for whom `getPlayerCondition` selects `record`. */
export async function findOwner(
  connection: Connection,
  record: { playerId: string },
): Promise<Player | undefined> {
  const players = await listLiveRecords(connection, 'player');
  return (
    players.find(({ id }) => id === record.playerId) ??
    findDefaultPlayer(players)
  );
}
