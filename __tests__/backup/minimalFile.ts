// A backup with only the fields that format 1 requires, as another program would write it.
import { zipEntries } from './backupSupport';

const PLAYER_ID = '11111111-1111-4111-8111-111111111111';
const GAME_ID = '22222222-2222-4222-8222-222222222222';
const TIMESTAMPS = {
  createdAt: '2024-05-01T00:00:00Z',
  updatedAt: '2024-05-02T00:00:00Z',
};

const MINIMAL_MANIFEST = {
  format: 1,
  exportedAt: '2024-06-01T00:00:00Z',
  appVersion: '1.0.0',
  counts: {},
};

function buildMinimalData() {
  const line = { id: 'line', gameId: GAME_ID, h: 2, r: 1, bb: 1, so: 0, hr: 0 };
  return {
    players: [
      {
        id: PLAYER_ID,
        name: '김지호',
        positions: ['P'],
        bats: 'L',
        throws: 'R',
        isDefault: true,
        ...TIMESTAMPS,
      },
    ],
    teams: [
      {
        id: '33333333-3333-4333-8333-333333333333',
        name: 'Herons',
        color: '#1F4E8C',
        role: 'captain',
        archived: false,
        ...TIMESTAMPS,
      },
    ],
    schedules: [
      {
        id: '44444444-4444-4444-8444-444444444444',
        kind: 'game',
        startsAt: '2024-05-08T09:30:00+09:00',
        status: 'cancelled',
        ...TIMESTAMPS,
      },
    ],
    games: [
      {
        id: GAME_ID,
        playerId: PLAYER_ID,
        date: '2024-05-01',
        season: 2024,
        opponent: 'River Cats',
        homeAway: 'away',
        result: 'none',
        ...TIMESTAMPS,
      },
    ],
    battingLines: [
      {
        ...line,
        pa: 5,
        ab: 4,
        doubles: 1,
        triples: 0,
        rbi: 2,
        hbp: 0,
        sf: 0,
        sb: 0,
      },
    ],
    pitchingLines: [{ ...line, outs: 19, er: 1, decision: 'W' }],
    practices: [],
  };
}

export function buildMinimalEntries(editData = _data => {}) {
  const data = buildMinimalData();
  editData(data);
  return {
    'manifest.json': JSON.stringify(MINIMAL_MANIFEST),
    'data.json': JSON.stringify(data),
  };
}

export function zipMinimalFile(editData?, extraEntries = {}) {
  return zipEntries({ ...buildMinimalEntries(editData), ...extraEntries });
}
