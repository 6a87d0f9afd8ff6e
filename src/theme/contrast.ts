import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

export function getContrastRatio(first: string, second: string): number {
  return colord(first).contrast(second);
}

/** One of white and black reaches a contrast of 4.5 on any background. */
export function getReadableTextColor(backgroundColor: string): string {
  return getContrastRatio(backgroundColor, '#FFFFFF') >= 4.5
    ? '#FFFFFF'
    : '#000000';
}
