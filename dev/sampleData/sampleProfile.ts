import type { RecordInput } from '@/domain/records';

import type { SampleText } from './sampleText';
import type { SeededRandom } from './SeededRandom';

export interface SampleProfile {
  player: RecordInput<'player'>;
  teams: [RecordInput<'team'>, RecordInput<'team'>];
}

export function createSampleProfile(
  random: SeededRandom,
  text: SampleText,
): SampleProfile {
  return {
    player: {
      id: random.createId(),
      name: text.playerName,
      number: 17,
      positions: ['SS', 'P'],
      bats: 'L',
      throws: 'R',
      heightCm: 178,
      weightKg: 76,
      photoUri: null,
      isDefault: true,
    },
    teams: [
      {
        id: random.createId(),
        name: text.teamNames[0],
        shortName: null,
        color: '#1F4E8C',
        league: text.league,
        role: 'captain',
        archived: false,
        inningsPerGame: 7,
      },
      {
        id: random.createId(),
        name: text.teamNames[1],
        shortName: null,
        color: '#B3402A',
        league: null,
        role: 'player',
        archived: false,
        inningsPerGame: 9,
      },
    ],
  };
}
