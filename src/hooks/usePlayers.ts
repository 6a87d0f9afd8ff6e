import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Player } from '@/domain/player';
import type { RecordInput } from '@/domain/records';
import { listPlayers, savePlayer } from '@/storage/playerRepository';

import { useAppContext } from './useAppContext';
import { useStorageMutation, useStorageQuery } from './useStorage';

/** Provided by the root navigator, so that screens get the players synchronously. */
export const PlayersContext = createContext<Player[]>([]);

export function usePlayersQuery(): UseQueryResult<Player[]> {
  return useStorageQuery(['players'], listPlayers);
}

export function usePlayers(): Player[] {
  return useContext(PlayersContext);
}

/** A selection or a record whose player is deleted falls back to the default player. */
export function findPlayerOrDefault(
  players: readonly Player[],
  playerId: string | null,
): Player | undefined {
  return (
    players.find(({ id }) => id === playerId) ??
    players.find(({ isDefault }) => isDefault)
  );
}

/** Returns the player whose records are shown. Requires at least one player. */
export function useSelectedPlayer(): Player {
  const players = usePlayers();
  const { sessionStore } = useAppContext();
  const selectedId = useStore(sessionStore, state => state.selectedPlayerId);
  const player = findPlayerOrDefault(players, selectedId);
  if (!player) {
    throw new Error('useSelectedPlayer requires at least one live player.');
  }
  return player;
}

export function useSavePlayer(): UseMutationResult<
  void,
  Error,
  RecordInput<'player'>
> {
  return useStorageMutation(savePlayer);
}
