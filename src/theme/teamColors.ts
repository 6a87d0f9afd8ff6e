import { colord } from 'colord';

import { getReadableTextColor } from './contrast';
import { DEFAULT_TEAM_COLOR } from './palettes';

/** The swatches of the team editor. Each name is also the key of its label. */
export const TEAM_COLOR_PRESETS = [
  { name: 'blue', color: DEFAULT_TEAM_COLOR },
  { name: 'navy', color: '#14213D' },
  { name: 'sky', color: '#7CC0EB' },
  { name: 'teal', color: '#0B7078' },
  { name: 'green', color: '#1F6B3A' },
  { name: 'gold', color: '#F5BE2E' },
  { name: 'orange', color: '#F2711C' },
  { name: 'red', color: '#C8202F' },
  { name: 'burgundy', color: '#7A1530' },
  { name: 'purple', color: '#55318F' },
  { name: 'black', color: '#1B1B1F' },
  { name: 'white', color: '#F4F4F2' },
] as const;

export interface TeamColors {
  background: string;
  /** The dark end of a gradient that starts at `background`. */
  shade: string;
  text: string;
}

/** Returns the colors of a surface filled with `teamColor`. */
export function getTeamColors(teamColor = DEFAULT_TEAM_COLOR): TeamColors {
  const text = getReadableTextColor(teamColor);
  return {
    background: teamColor,
    shade: colord(teamColor).darken(0.14).toHex(),
    text,
  };
}
