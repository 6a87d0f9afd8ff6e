import type { TFunction } from 'i18next';

import type { BattingCounts } from '@/domain/battingLine';
import type { Game } from '@/domain/game';
import type { PitchingCounts } from '@/domain/pitchingLine';
import { formatInnings } from '@/domain/statFormat';
import type { TeamRecord } from '@/domain/totals';

/** The counts worth naming in a one-line summary, most notable first. */
const NOTABLE_COUNTS = [
  'hr',
  'triples',
  'doubles',
  'rbi',
  'bb',
  'hbp',
  'sb',
  'r',
] as const;

/** Joins the non-empty `parts` with a middle dot. */
export function joinParts(
  parts: (string | null | undefined | false)[],
): string {
  return parts.filter(Boolean).join(' · ');
}

/**
 * Keeps a number on one line with its label. Android also breaks between a
 * digit and a Hangul syllable, which U+2060 (word joiner) prevents.
 */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0').replace(/(\d)(?=[가-힣])/g, '$1\u2060');
}

/** Names a game of a doubleheader. Empty for the only game of its day. */
export function describeGameNumber(
  gameNumber: number | undefined,
  t: TFunction,
): string {
  return gameNumber === undefined
    ? ''
    : preventLineBreaks(t('game.gameNumber', { gameNumber }));
}

export function describeHits(
  { h, ab }: Pick<BattingCounts, 'h' | 'ab'>,
  t: TFunction,
): string {
  return t('line.hitsForAtBats', { h, ab });
}

function describeBatting(line: BattingCounts, t: TFunction): string[] {
  const notableParts = NOTABLE_COUNTS.filter(name => line[name] > 0).map(name =>
    t(`line.${name}`, { count: line[name] }),
  );
  return line.pa > 0 ? [describeHits(line, t), ...notableParts] : notableParts;
}

export function describePitching(
  line: Pick<PitchingCounts, 'outs' | 'er'>,
  t: TFunction,
): string {
  return t('line.pitching', { innings: formatInnings(line.outs), er: line.er });
}

/** Summarizes the player's lines, such as "2-for-4 · 2B · 2 RBI". */
export function describeGameLines(
  { batting, pitching }: Pick<Game, 'batting' | 'pitching'>,
  t: TFunction,
  maxPartCount: number,
): string {
  const battingParts = batting ? describeBatting(batting, t) : [];
  const parts = pitching
    ? [
        ...battingParts.slice(0, maxPartCount - 2),
        describePitching(pitching, t),
      ]
    : battingParts.slice(0, maxPartCount);
  return joinParts(parts.map(preventLineBreaks));
}

export function describeTeamRecord(record: TeamRecord, t: TFunction): string {
  return (['wins', 'losses', 'ties'] as const)
    .filter(outcome => record[outcome] > 0)
    .map(outcome => t(`line.${outcome}`, { total: record[outcome] }))
    .join(t('line.recordSeparator'));
}
