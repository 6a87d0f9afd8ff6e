import { findPlayerTeam, listTeams } from '@/storage/teamRepository';

import {
  buildGame,
  buildOtherPlayer,
  buildPlayer,
  buildTeam,
  createTestContext,
  PLAYER_ID,
} from '../support/testContext';

async function listTeamNames(team) {
  const { database } = await createTestContext({ team });
  return (await database.read(listTeams)).map(({ name }) => name);
}

test('teams created at the same time are ordered by name', async () => {
  const names = await listTeamNames([
    buildTeam({ id: '00000000-0000-4000-8000-00000000000a', name: 'Owls' }),
    buildTeam({ id: '00000000-0000-4000-8000-00000000000b', name: 'Bears' }),
  ]);

  expect(names).toEqual(['Bears', 'Owls']);
});

test('an archived team comes last', async () => {
  const names = await listTeamNames([
    buildTeam({ name: 'Bears', archived: true }),
    buildTeam({ name: 'Owls' }),
  ]);

  expect(names).toEqual(['Owls', 'Bears']);
});

describe("a player's team", () => {
  const bears = buildTeam({ name: 'Bears' });
  const owls = buildTeam({ name: 'Owls' });
  const archivedTeam = buildTeam({ name: 'Old Boys', archived: true });

  async function findTeamName(records, playerId = PLAYER_ID) {
    const { database } = await createTestContext(records);
    const team = await database.read(connection =>
      findPlayerTeam(connection, playerId),
    );
    return team?.name;
  }

  test('is the active team with the latest game', async () => {
    const name = await findTeamName({
      team: [bears, owls, archivedTeam],
      game: [
        buildGame({ date: '2026-04-01', teamId: owls.id }),
        buildGame({ date: '2026-05-01', teamId: bears.id }),
        buildGame({ date: '2026-06-01', teamId: archivedTeam.id }),
        buildGame({ date: '2026-07-01', teamId: null }),
      ],
    });

    expect(name).toBe('Bears');
  });

  test('is a new team once the previous one is archived', async () => {
    const name = await findTeamName({
      team: [owls, archivedTeam],
      game: [buildGame({ teamId: archivedTeam.id })],
    });

    expect(name).toBe('Owls');
  });

  test('stays the archived team while no team is active', async () => {
    const name = await findTeamName({
      team: [archivedTeam],
      game: [buildGame({ teamId: archivedTeam.id })],
    });

    expect(name).toBe('Old Boys');
  });

  test('is unset for a second player without a game', async () => {
    const otherPlayer = buildOtherPlayer();
    const records = { player: [buildPlayer(), otherPlayer], team: [owls] };

    expect(await findTeamName(records, otherPlayer.id)).toBeUndefined();
  });
});
