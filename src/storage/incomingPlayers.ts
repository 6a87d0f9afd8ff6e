import { eq } from 'drizzle-orm';

import type { Player } from '@/domain/player';

import type { Connection, Transaction } from './database';
import { countLiveRecords, listLiveRecords } from './recordReads';
import { applyDerivedChange } from './recordWrites';
import { games, players, practices } from './schema';

/** True for a player that holds only what onboarding asks for and was never edited. */
function isUneditedOnboardingPlayer(player: Player): boolean {
  const { number, heightCm, weightKg, photoUri } = player;
  return (
    player.isDefault &&
    player.updatedAt === player.createdAt &&
    [number, heightCm, weightKg, photoUri].every(value => value === null)
  );
}

async function hasActivities(
  connection: Connection,
  { id }: Player,
): Promise<boolean> {
  const counts = [
    await countLiveRecords(connection, 'game', eq(games.playerId, id)),
    await countLiveRecords(connection, 'practice', eq(practices.playerId, id)),
  ];
  return counts.some(count => count > 0);
}

/**
 * Call this after a merge has stored the players of a backup or a download.
 * The incoming default player stays the default, and an unused onboarding player
 * that duplicates an incoming one is removed. The removal leaves no tombstone, so
 * it is skipped when `hasSynced` says that the server may know the player.
 */
export async function reconcileIncomingPlayers(
  transaction: Transaction,
  incomingPlayerIds: readonly string[],
  { hasSynced }: { hasSynced: boolean },
): Promise<void> {
  const { connection } = transaction;
  const livePlayers = await listLiveRecords(connection, 'player');
  const incomingIds = new Set(incomingPlayerIds);
  const incomingPlayers = livePlayers.filter(({ id }) => incomingIds.has(id));
  if (incomingPlayers.length === 0) {
    return;
  }

  const flaggedLocalPlayers = livePlayers.filter(
    player => player.isDefault && !incomingIds.has(player.id),
  );
  for (const player of flaggedLocalPlayers) {
    const isDuplicate =
      !hasSynced &&
      isUneditedOnboardingPlayer(player) &&
      incomingPlayers.some(({ name }) => name === player.name) &&
      !(await hasActivities(connection, player));
    if (isDuplicate) {
      await connection.delete(players).where(eq(players.id, player.id));
    } else {
      await applyDerivedChange(transaction, 'player', [player], {
        isDefault: false,
      });
    }
  }
}
