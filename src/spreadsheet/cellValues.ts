import type { PlateAppearanceResult } from '@/domain/battingLine';
import type { GameResult, GameType, HomeAway } from '@/domain/game';
import { OUTS_PER_INNING, type PitchingDecision } from '@/domain/pitchingLine';

// Each parser takes a trimmed, non-empty cell and returns null if it cannot read it.

export const PLATE_APPEARANCE_CODES: Record<PlateAppearanceResult, string> = {
  single: '1B',
  double: '2B',
  triple: '3B',
  homeRun: 'HR',
  walk: 'BB',
  hitByPitch: 'HBP',
  strikeout: 'K',
  out: 'OUT',
  error: 'E',
  fieldersChoice: 'FC',
  sacrificeFly: 'SF',
  sacrificeBunt: 'SH',
};
const PLATE_APPEARANCE_ENTRIES = Object.entries(PLATE_APPEARANCE_CODES) as [
  PlateAppearanceResult,
  string,
][];

/** Text that a spreadsheet program would evaluate, also behind escaping apostrophes. */
export const FORMULA_PATTERN = /^'*[=+\-@]/;

/** The outs that the decimals of an innings value stand for: notation, or rounded thirds. */
const OUTS_BY_DECIMALS: [number, RegExp][] = [
  [0, /^0*$/],
  [1, /^(10*|3+0*\d?)$/],
  [2, /^(20*|6+7?0*|70*)$/],
];

function findValue<Value>(
  text: string,
  patterns: readonly [Value, RegExp][],
): Value | null {
  return patterns.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

/** Composes Hangul that macOS saved as separate jamo, and unifies spaces and line ends. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\u00a0/g, ' ')
    .replace(/\r\n?/g, '\n');
}

/** A dash or "N/A" in place of a number. */
export function isPlaceholder(cell: string): boolean {
  return /^([-–—]+|n\/?a|null|없음)$/i.test(cell);
}

/** Removes the apostrophe with which an export keeps a formula as text. */
export function parseText(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell)
    ? cell.slice(1)
    : cell;
}

export function parseCount(cell: string): number | null {
  if (/^\d+$/.test(cell)) {
    return Number(cell);
  }
  // Three zeros after the separator could be a thousand.
  const match = /^'?(\d+)([.,]00?)?\s*[개구점]?$/.exec(cell.normalize('NFKC'));
  return match && Number(match[1]);
}

/** Reads "2/4", "2-4" or "2 for 4". */
export function parseCountPair(cell: string): [number, number] | null {
  const match = /^'?(\d+)[\s-]*(?:[/–-]|for)[\s-]*(\d+)$/i.exec(cell);
  return match && [Number(match[1]), Number(match[2])];
}

/** Returns the outs of "6.1", "6.333", "6 1/3" or "6⅓". */
export function parseInnings(cell: string): number | null {
  const text = cell
    .replace('⅓', ' 1/3')
    .replace('⅔', ' 2/3')
    .normalize('NFKC')
    .replace(/이닝|ip$/i, '')
    .trim();
  const fraction = /^(?:(\d+)[\s+-]+)?([012])[/⁄]3$/.exec(text);
  if (fraction) {
    return Number(fraction[1] ?? 0) * OUTS_PER_INNING + Number(fraction[2]);
  }
  const decimal = /^(\d*)(?:[.,](\d+))?$/.exec(text);
  const outs = decimal && findValue(decimal[2] ?? '', OUTS_BY_DECIMALS);
  return decimal && outs !== null
    ? Number(decimal[1]) * OUTS_PER_INNING + outs
    : null;
}

export function parseSeason(cell: string): number | null {
  const match = /\d{4}/.exec(cell);
  return match && Number(match[0]);
}

export function parseHomeAway(cell: string): HomeAway | null {
  return findValue<HomeAway>(cell, [
    ['home', /^(home|h|vs?\.?|홈|후공|말)$/i],
    ['away', /^(away|a|'?@|at|road|visitor|원정|방문|어웨이|선공|초)$/i],
  ]);
}

/** Splits "@ OAK" or "vs TB". `homeAway` is null without such a prefix. */
export function parseOpponent(text: string): {
  opponent: string;
  homeAway: HomeAway | null;
} {
  const [prefix = ''] = /^(@|vs\.|(vs|at)\s)/i.exec(text) ?? [];
  return {
    opponent: text.slice(prefix.length),
    homeAway: parseHomeAway(prefix.trim()),
  };
}

export function parseGameType(cell: string): GameType | null {
  return findValue<GameType>(cell, [
    ['friendly', /friendly|scrimmage|exhibition|practice|친선|연습|용병/i],
    ['tournament', /tourn|playoff|postseason|cup|대회|토너먼트|플레이오프/i],
    ['league', /league|regular|리그|정규/i],
  ]);
}

/** Reads "W", "W(1-1)" or "승". A blown save is no decision. */
export function parseDecision(cell: string): PitchingDecision | null {
  return findValue<PitchingDecision>(cell.replace(/\s*\(.*$/, ''), [
    ['W', /^(b?w|win|승|승리|승리 ?투수)$/i],
    ['L', /^([bh]?l|loss|패|패전|패전 ?투수)$/i],
    ['S', /^(sv?|save|세|세이브)$/i],
    ['H', /^(h|hld|hold|홀|홀드)$/i],
    ['none', /^(nd|none|no decision|bs|bsv|무|승패 없음)$/i],
  ]);
}

export function parsePlateAppearances(
  cell: string,
): PlateAppearanceResult[] | null {
  const codes = cell.toUpperCase().split(/[\s,]+/);
  const results = codes.flatMap(
    code =>
      PLATE_APPEARANCE_ENTRIES.find(entry => entry[1] === code)?.[0] ?? [],
  );
  return results.length === codes.length ? results : null;
}

interface ResultCell {
  result: GameResult;
  /** In the order written. */
  scores: [number, number] | null;
}

/** Reads "W7-6", "L 4-1 (10)", "7:4 승", "7-4" or "W". */
export function parseResult(cell: string): ResultCell | null {
  const text = cell.normalize('NFKC');
  const match = /(\d+)\s*[-–—:대]\s*(\d+)(:00)?/.exec(text);
  const words = text
    .replace(match?.[0] ?? '', ' ')
    .replace(/[\s,()']+/g, ' ')
    .trim();
  const result = findValue<GameResult>(words, [
    ['none', /^$/],
    ['W', /^(w|win|won)\b|^(콜드|몰수|역전)? ?승/i],
    ['L', /^(l|loss|lost|lose)\b|^(콜드|몰수|역전)? ?패/i],
    ['T', /^(t|d|tie|tied|draw)\b|^무/i],
  ]);
  return (
    result && { result, scores: match && [Number(match[1]), Number(match[2])] }
  );
}
