import type { TFunction } from 'i18next';

import { BATTING_COUNT_NAMES } from '@/domain/battingLine';
import { type Game, type GameResult, getGameResult } from '@/domain/game';
import { PITCHING_COUNT_NAMES } from '@/domain/pitchingLine';
import type { Practice, PracticeFocus } from '@/domain/practice';
import type { Language } from '@/domain/settings';
import { formatInnings } from '@/domain/statFormat';
import type { Team } from '@/domain/team';

import { parseOpponent, PLATE_APPEARANCE_CODES } from './cellValues';
import { type Field, FIELDS, getFieldLabel } from './fields';

export type Cell = string | number | null | undefined;

export interface ExportColumn<Item> {
  header: string;
  getCell(item: Item): Cell;
}

/** Translates each value once, instead of once a row. */
function cacheLabels<Value extends string>(
  translateValue: (value: Value) => string,
): (value: Value) => string {
  const labels = new Map<Value, string>();
  return value => {
    if (!labels.has(value)) {
      labels.set(value, translateValue(value));
    }
    return labels.get(value) ?? '';
  };
}

/** The scores have a column each, because Excel turns "7-4" into a date. */
export function createGameColumns(
  teams: readonly Team[],
  language: Language,
  t: TFunction,
): ExportColumn<Game>[] {
  const teamNames = new Map(teams.map(team => [team.id, team.name]));
  const getHomeAwayLabel = cacheLabels<Game['homeAway']>(value =>
    t(`game.homeAwayValues.${value}`),
  );
  const getTypeLabel = cacheLabels<Game['gameType']>(value =>
    t(`game.gameTypes.${value}`),
  );
  const getResultLabel = cacheLabels<GameResult>(value =>
    value === 'none' ? '' : t(`game.resultLetters.${value}`),
  );
  const getters: Partial<Record<Field, (game: Game) => Cell>> = {};
  for (const name of [
    'date',
    'season',
    'venue',
    'teamScore',
    'oppScore',
    'memo',
  ] as const) {
    getters[name] = game => game[name];
  }
  for (const name of BATTING_COUNT_NAMES) {
    getters[`batting.${name}`] = game => game.batting?.[name];
  }
  for (const name of [...PITCHING_COUNT_NAMES, 'pitches'] as const) {
    getters[`pitching.${name}`] = game => game.pitching?.[name];
  }
  const allGetters: typeof getters = {
    ...getters,
    team: game => game.teamId && teamNames.get(game.teamId),
    // An import removes one prefix, so a name such as "At Bats" needs one before it.
    opponent: ({ opponent }) =>
      parseOpponent(opponent).homeAway ? `vs ${opponent}` : opponent,
    homeAway: game => getHomeAwayLabel(game.homeAway),
    gameType: game => getTypeLabel(game.gameType),
    result: game => getResultLabel(getGameResult(game)),
    'batting.plateAppearanceResults': ({ batting }) =>
      batting?.plateAppearanceResults
        .map(result => PLATE_APPEARANCE_CODES[result])
        .join(' '),
    'pitching.outs': ({ pitching }) => pitching && formatInnings(pitching.outs),
    // "ND" keeps a line whose counts are all 0 apart from a game without pitching.
    'pitching.decision': ({ pitching }) =>
      pitching?.decision === 'none' ? 'ND' : pitching?.decision,
  };
  return FIELDS.flatMap(field => {
    const getCell = allGetters[field];
    return getCell ? [{ header: getFieldLabel(field, language), getCell }] : [];
  });
}

export function createPracticeColumns(t: TFunction): ExportColumn<Practice>[] {
  const getFocusLabel = cacheLabels<PracticeFocus>(value =>
    t(`practice.focuses.${value}`),
  );
  return (
    ['date', 'title', 'minutes', 'focus', 'swings', 'pitches', 'notes'] as const
  ).map(name => ({
    header: t(`spreadsheet.practiceHeaders.${name}`),
    getCell: practice =>
      name === 'focus'
        ? practice.focus.map(getFocusLabel).join(', ')
        : practice[name],
  }));
}
