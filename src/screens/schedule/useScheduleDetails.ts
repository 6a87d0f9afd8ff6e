import type { Schedule } from '@/domain/schedule';
import { useFormatters } from '@/hooks/useFormatters';
import { useTeams } from '@/hooks/useTeams';
import { joinParts } from '@/i18n/describeLines';
import { describeTimeAndVenue } from '@/i18n/describeSchedule';

/** Returns the time and the venue, and the team if there are several. */
export function useScheduleDetails(schedule: Schedule): string {
  const formatters = useFormatters();
  const teams = useTeams();
  const team = teams.find(({ id }) => id === schedule.teamId);
  return joinParts([
    describeTimeAndVenue(schedule, formatters),
    teams.length > 1 && team && (team.shortName ?? team.name),
  ]);
}
