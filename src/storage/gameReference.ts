import type { Game } from '@/domain/game';

import { games } from './schema';

/** Enough of a game to name it and to open it. */
export type GameReference = Pick<Game, 'id' | 'date' | 'opponent'>;

export const GAME_REFERENCE_SELECTION = {
  id: games.id,
  date: games.date,
  opponent: games.opponent,
};
