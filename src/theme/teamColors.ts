import { getReadableTextColor } from './contrast';
import { DEFAULT_TEAM_COLOR } from './palettes';

export interface TeamColors {
  background: string;
  text: string;
  statusBarStyle: 'light-content' | 'dark-content';
}

/** Returns the colors of a surface filled with `teamColor`. */
export function getTeamColors(teamColor = DEFAULT_TEAM_COLOR): TeamColors {
  const text = getReadableTextColor(teamColor);
  return {
    background: teamColor,
    text,
    statusBarStyle: text === '#FFFFFF' ? 'light-content' : 'dark-content',
  };
}
