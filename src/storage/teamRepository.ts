import { asc } from 'drizzle-orm';

import type { Team } from '@/domain/team';

import type { Connection } from './database';
import { listLiveRecords } from './recordReads';
import { teams } from './schema';

/** Returns the live teams, archived ones last, each group by `createdAt` and then by name. */
export function listTeams(connection: Connection): Promise<Team[]> {
  return listLiveRecords(connection, 'team', {
    orderBy: [
      asc(teams.archived),
      asc(teams.createdAt),
      asc(teams.name),
      asc(teams.id),
    ],
  });
}
