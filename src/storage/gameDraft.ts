import { getYear, toCalendarDate } from '@/domain/calendarDate';
import type { GameFields } from '@/domain/game';

import type { Connection } from './database';
import { findLatestGame } from './gameRepository';
import { findSchedule } from './scheduleRepository';
import { listTeams } from './teamRepository';

export interface GameDraftSource {
  playerId: string;
  today: string;
  scheduleId?: string;
}

/** The team of the player's latest game if it is active, else the only active team. */
export async function getLikelyTeamId(
  connection: Connection,
  playerId: string,
): Promise<string | null> {
  const teams = (await listTeams(connection)).filter(team => !team.archived);
  const latestGame = await findLatestGame(connection, playerId);
  const likelyTeam =
    teams.length === 1
      ? teams[0]
      : teams.find(team => team.id === latestGame?.teamId);
  return likelyTeam?.id ?? null;
}

/** Returns the initial fields of a new game, prefilled from its schedule if any. */
export async function getGameDraft(
  connection: Connection,
  { playerId, today, scheduleId }: GameDraftSource,
): Promise<GameFields> {
  const schedule = scheduleId
    ? await findSchedule(connection, scheduleId)
    : null;
  const date = schedule ? toCalendarDate(schedule.startsAt) : today;
  return {
    playerId,
    teamId: schedule
      ? schedule.teamId
      : await getLikelyTeamId(connection, playerId),
    scheduleId: schedule?.id ?? null,
    date,
    season: getYear(date),
    opponent: schedule?.opponent ?? '',
    venue: schedule?.venue ?? null,
    homeAway: 'home',
    gameType: 'league',
    teamScore: null,
    oppScore: null,
    memo: null,
    batting: null,
    pitching: null,
  };
}
