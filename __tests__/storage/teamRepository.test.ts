import { listTeams } from '@/storage/teamRepository';

import { buildTeam, createTestContext } from '../support/testContext';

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
