import { asc } from 'drizzle-orm';

import { findDefaultPlayer, type Player } from '@/domain/player';
import {
  addMillisecond,
  getEditTimestamp,
  type RecordInput,
} from '@/domain/records';

import type { Connection, Transaction } from './database';
import { getPlayerCondition } from './playerScope';
import {
  countLiveRecords,
  findLiveRecord,
  listLiveRecords,
} from './recordReads';
import { RECORD_TABLES } from './recordTables';
import { applyDerivedChange, deleteRecords, saveRecords } from './recordWrites';
import { players } from './schema';

const OWNED_RECORD_TYPES = ['game', 'practice'] as const;

export type PlayerRecordCounts = Record<
  (typeof OWNED_RECORD_TYPES)[number],
  number
>;

class PlayerDeletionError extends Error {
  name = 'PlayerDeletionError';

  constructor(
    readonly reason: 'lastPlayer' | 'hasRecords' | 'missingTarget',
    playerId: string,
  ) {
    super(`Cannot delete player ${playerId}: ${reason}.`);
  }
}

/** Returns the live players, by `createdAt` and then by name. Exactly one has `isDefault`. */
export async function listPlayers(connection: Connection): Promise<Player[]> {
  const livePlayers = await listLiveRecords(connection, 'player', {
    orderBy: [asc(players.createdAt), asc(players.name), asc(players.id)],
  });
  const defaultPlayer = findDefaultPlayer(livePlayers);
  return livePlayers.map(player => ({
    ...player,
    isDefault: player === defaultPlayer,
  }));
}

export async function savePlayer(
  transaction: Transaction,
  input: RecordInput<'player'>,
): Promise<void> {
  const livePlayers = await listLiveRecords(transaction.connection, 'player');
  const currentDefault = findDefaultPlayer(livePlayers);
  if (!input.isDefault || !currentDefault || currentDefault.id === input.id) {
    return saveRecords(transaction, 'player', [input]);
  }

  const flaggedPlayers = livePlayers.filter(
    player => player.isDefault && player.id !== input.id,
  );
  await applyDerivedChange(transaction, 'player', flaggedPlayers, {
    isDefault: false,
  });
  // The new default must be newer than the old one even if this clock is behind.
  const now = getEditTimestamp(
    transaction.now,
    addMillisecond(currentDefault.updatedAt),
  );
  await saveRecords({ ...transaction, now }, 'player', [input]);
}

export async function countPlayerRecords(
  connection: Connection,
  playerId: string,
): Promise<PlayerRecordCounts> {
  const counts = { game: 0, practice: 0 };
  for (const type of OWNED_RECORD_TYPES) {
    const column = RECORD_TABLES[type].playerId;
    const where = await getPlayerCondition(connection, column, playerId);
    counts[type] = await countLiveRecords(connection, type, where);
  }
  return counts;
}

async function reassignPlayerRecords(
  transaction: Transaction,
  sourcePlayerId: string,
  targetPlayerId: string,
): Promise<void> {
  const { connection } = transaction;
  if (!(await findLiveRecord(connection, 'player', targetPlayerId))) {
    throw new PlayerDeletionError('missingTarget', sourcePlayerId);
  }
  for (const type of OWNED_RECORD_TYPES) {
    const column = RECORD_TABLES[type].playerId;
    const where = await getPlayerCondition(connection, column, sourcePlayerId);
    const records = await listLiveRecords(connection, type, { where });
    await applyDerivedChange(transaction, type, records, {
      playerId: targetPlayerId,
    });
  }
}

/**
 * Deletes `playerId`, after reassigning its records to `targetPlayerId` if given.
 * Throws `PlayerDeletionError` for the last player or one that still has records.
 */
export async function deletePlayer(
  transaction: Transaction,
  playerId: string,
  targetPlayerId?: string,
): Promise<void> {
  const { connection } = transaction;
  if ((await countLiveRecords(connection, 'player')) <= 1) {
    throw new PlayerDeletionError('lastPlayer', playerId);
  }
  if (targetPlayerId !== undefined) {
    await reassignPlayerRecords(transaction, playerId, targetPlayerId);
  }
  const counts = await countPlayerRecords(connection, playerId);
  if (counts.game + counts.practice > 0) {
    throw new PlayerDeletionError('hasRecords', playerId);
  }
  await deleteRecords(transaction, 'player', [playerId]);
}
