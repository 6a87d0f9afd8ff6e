import dayjs, { type Dayjs } from 'dayjs';

import type { AppContext } from '@/appContext';
import { toCalendarDate } from '@/domain/calendarDate';
import type { RecordInput } from '@/domain/records';
import { savePlayer } from '@/storage/playerRepository';
import { saveRecords } from '@/storage/recordWrites';

import { generateGame, generatePractice } from './generateActivities';
import { createSampleProfile } from './sampleProfile';
import { SAMPLE_TEXT, type SampleText } from './sampleText';
import { SeededRandom } from './SeededRandom';

const SEASON_COUNT = 4;

/** Zero-based, as in Day.js: March to October. */
const FIRST_SEASON_MONTH = 2;
const LAST_SEASON_MONTH = 9;

/** Returns the in-season Sundays of the last four seasons, newest first. */
function listGameDays(today: Dayjs): Dayjs[] {
  const gameDays: Dayjs[] = [];
  const seasons = new Set<number>();
  for (let day = today.day(0); ; day = day.subtract(1, 'week')) {
    if (day.month() >= FIRST_SEASON_MONTH && day.month() <= LAST_SEASON_MONTH) {
      if (seasons.add(day.year()).size > SEASON_COUNT) {
        return gameDays;
      }
      gameDays.push(day);
    }
  }
}

function createSampleSchedules(
  random: SeededRandom,
  text: SampleText,
  today: Dayjs,
  teamId: string,
): RecordInput<'schedule'>[] {
  const practiceTitles = Object.values(text.practiceTitles);
  return [-1, 2, 5, 9, 12, 19].map(dayOffset => {
    const isGame = dayOffset % 7 === 5;
    const startsAt = today.add(dayOffset, 'day').hour(isGame ? 9 : 20);
    return {
      id: random.createId(),
      kind: isGame ? 'game' : 'practice',
      startsAt: startsAt.toISOString(),
      title: isGame ? null : random.pickElement(practiceTitles),
      opponent: isGame ? random.pickElement(text.opponents) : null,
      venue: isGame ? random.pickElement(text.venues) : text.practiceVenue,
      teamId: isGame ? teamId : null,
      cancelled: false,
    };
  });
}

/** Adds a four-season career that ends today, in the app's current language. */
export function loadSampleData(context: AppContext): Promise<void> {
  const random = new SeededRandom(20260915);
  const text = SAMPLE_TEXT[context.settingsStore.getState().language];
  const today = dayjs(context.platform.clock.getTime()).startOf('day');
  const { player, teams } = createSampleProfile(random, text);
  const [mainTeam, secondTeam] = teams;
  const schedules = createSampleSchedules(random, text, today, mainTeam.id);
  const source = { random, text, playerId: player.id };

  const games: RecordInput<'game'>[] = [];
  const practices: RecordInput<'practice'>[] = [];
  for (const [index, day] of listGameDays(today).entries()) {
    if (index % 4 !== 3) {
      const team = index % 8 === 5 ? secondTeam : mainTeam;
      const date = toCalendarDate(day.toDate());
      games.push(generateGame({ ...source, date }, team.id));
    }
    if (index % 2 === 0) {
      const date = toCalendarDate(day.subtract(3, 'day').toDate());
      practices.push(generatePractice({ ...source, date }));
    }
  }
  games[0]!.memo = text.memos[0]!;

  return context.database.write(async transaction => {
    await savePlayer(transaction, player);
    await saveRecords(transaction, 'team', teams);
    await saveRecords(transaction, 'schedule', schedules);
    await saveRecords(transaction, 'game', games);
    await saveRecords(transaction, 'practice', practices);
  });
}
