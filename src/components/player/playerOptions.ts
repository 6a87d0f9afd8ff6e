import type { Player } from '@/domain/player';
import { getPlayerLabel } from '@/i18n/describePlayer';

import type { Option } from '../option';

export function createPlayerOptions(
  players: readonly Player[],
): Option<string>[] {
  return players.map(player => ({
    value: player.id,
    label: getPlayerLabel(player),
  }));
}
