import {
  type Field,
  FIELDS,
  findFieldOnSide,
  getFieldSide,
  type LineSide,
  listFieldNames,
} from './fields';

const MAX_HEADER_LENGTH = 60;
export const MIN_KNOWN_HEADER_COUNT = 2;

const SIDE_PATTERNS: [LineSide, RegExp][] = [
  [
    'batting',
    /^(batting|hitting|타격|타자)|\((batting|b|타격|타자)\)$|batting$/,
  ],
  [
    'pitching',
    /^(pitching|pitcher|p|투구|투수|허용)|\((pitching|p|투구|투수)\)$|(pitching|allowed|허용)$/,
  ],
];

/** In parentheses, these words mean that the column is not the player's game line. */
const OTHER_SCOPE = /team|opp|total|season|career|%|팀|상대|누적|시즌|통산/;

export interface HeaderMatch {
  field: Field;
  /** True for a name such as "H", which batters and pitchers both use. */
  isShared: boolean;
}

function normalizeName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_.:*'"\u200b-]/g, '');
}

const FIELD_BY_NAME = new Map(
  FIELDS.flatMap(field =>
    listFieldNames(field).map(name => [normalizeName(name), field] as const),
  ),
);

function matchName(name: string): HeaderMatch | null {
  const field = FIELD_BY_NAME.get(name);
  if (field) {
    const isShared =
      getFieldSide(field) === 'batting' &&
      findFieldOnSide(field, 'pitching') !== null;
    return { field, isShared };
  }
  for (const [side, pattern] of SIDE_PATTERNS) {
    const stat = FIELD_BY_NAME.get(name.replace(pattern, ''));
    const sideField = stat && findFieldOnSide(stat, side);
    if (sideField) {
      return { field: sideField, isShared: false };
    }
  }
  return null;
}

/** Matches names such as "AB", "At-bats", "안타(H)" and "Hits allowed". */
export function matchHeader(header: string): HeaderMatch | null {
  if (header.length > MAX_HEADER_LENGTH) {
    return null;
  }
  const name = normalizeName(header);
  const [, baseName = '', remark = ''] = /^(.+)[([](.+)[)\]]$/.exec(name) ?? [];
  return (
    matchName(name) ?? (OTHER_SCOPE.test(remark) ? null : matchName(baseName))
  );
}

export function countKnownHeaders(cells: readonly string[]): number {
  return new Set(cells.flatMap(cell => matchHeader(cell)?.field ?? [])).size;
}

/** Returns the index of the first of `rows` with the most known names; -1 if none has two. */
export function findHeaderIndex(rows: readonly string[][]): number {
  const counts = rows.map(countKnownHeaders);
  const highestCount = Math.max(MIN_KNOWN_HEADER_COUNT, ...counts);
  return counts.indexOf(highestCount);
}
