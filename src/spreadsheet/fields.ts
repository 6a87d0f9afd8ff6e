import type { Language } from '@/domain/settings';

/**
 * By field: the English header, the Korean header, and the other names that an
 * import recognizes, separated by `|`. The order is that of an exported file.
 */
const NAMES_BY_FIELD = {
  date: [
    'Date',
    '날짜',
    'game date|played on|일자|일시|경기일|경기 일자|경기 일시|경기 날짜|월일',
  ],
  season: ['Season', '시즌', 'year|연도|년도'],
  player: ['Player', '선수', 'name|player name|이름|선수명|성명'],
  team: ['Team', '팀', 'tm|my team|our team|소속|소속 팀|우리 팀|팀명'],
  opponent: [
    'Opponent',
    '상대 팀',
    'opp|opponents|opposition|opposing team|vs|versus|against|상대|상대 팀명',
  ],
  venue: ['Venue', '구장', 'field|ballpark|stadium|location|장소|경기장'],
  homeAway: [
    'Home/Away',
    '홈/원정',
    'h/a|home away|home or away|hmaw|@|홈 원정|선/후공|선후공',
  ],
  gameType: ['Game type', '경기 종류', 'type|경기 구분|경기 유형'],
  result: ['Result', '결과', 'rslt|res|w/l|w/l/t|outcome|승패|승/패|경기 결과'],
  score: ['Score', '점수', 'final|final score|스코어'],
  teamScore: [
    'Our score',
    '우리 점수',
    'team score|team runs|runs for|us|팀 점수|팀 득점|우리 팀 점수',
  ],
  oppScore: [
    'Their score',
    '상대 점수',
    'opp score|opponent score|runs against|them|팀 실점|상대 득점|상대 팀 점수',
  ],
  'batting.pa': ['PA', '타석', 'plate appearances|tpa|타석수'],
  'batting.ab': ['AB', '타수', 'abs|at bats|at bat'],
  'batting.h': ['H', '안타', 'hits|hit|안타수|총안타'],
  'batting.hitsAtBats': ['H/AB', '안타/타수', 'h-ab|hits/at bats|안타-타수'],
  'batting.atBatsHits': ['AB/H', '타수/안타', 'ab-h|at bats/hits|타수-안타'],
  'batting.singles': ['1B', '1루타', 'singles|single|1타|단타|일루타'],
  'batting.doubles': ['2B', '2루타', 'doubles|double|2타|이루타'],
  'batting.triples': ['3B', '3루타', 'triples|triple|3타|삼루타'],
  'batting.hr': ['HR', '홈런', 'hrs|home runs|home run|homers'],
  'batting.rbi': ['RBI', '타점', 'rbis|runs batted in'],
  'batting.r': ['R', '득점', 'runs|run|runs scored'],
  'batting.bb': ['BB', '볼넷', 'walks|walk|bases on balls|4구|포볼'],
  'batting.hbp': [
    'HBP',
    '사구',
    'hp|hit by pitch|몸에 맞는 공|몸에 맞는 볼|데드볼',
  ],
  'batting.bbHbp': ['BB+HBP', '사사구', 'bb/hbp|4사구'],
  'batting.so': ['SO', '삼진', 'k|ks|strikeouts|strikeout'],
  'batting.sf': [
    'SF',
    '희생플라이',
    'sac fly|sac flies|sacrifice flies|희비|희플',
  ],
  'batting.sh': [
    'SH',
    '희생번트',
    'sac|sac bunt|sac bunts|sacrifice bunts|희타|희번|희생타',
  ],
  'batting.sb': ['SB', '도루', 'steals|stolen bases'],
  'batting.cs': ['CS', '도루자', 'caught stealing|도실|도루 실패'],
  'batting.plateAppearanceResults': ['PA results', '타석 결과', ''],
  'pitching.outs': ['IP', '이닝', 'innings|innings pitched|투구 이닝'],
  'pitching.h': ['Pitching H', '피안타', ''],
  'pitching.r': ['Pitching R', '실점', 'ra'],
  'pitching.er': ['ER', '자책점', 'earned runs|자책'],
  'pitching.bb': ['Pitching BB', '투수 볼넷', '피볼넷'],
  'pitching.hbp': ['Pitching HBP', '투수 사구', 'hb|hit batters'],
  'pitching.bbHbp': ['Pitching BB+HBP', '투수 사사구', '피사사구'],
  'pitching.so': ['Pitching SO', '탈삼진', ''],
  'pitching.hr': ['Pitching HR', '피홈런', 'hra'],
  'pitching.pitches': ['Pitches', '투구수', 'pit|np|pc|#p|pitch count'],
  'pitching.decision': ['Decision', '투수 결과', 'dec|등판 결과'],
  'pitching.win': ['Pitching W', '투수 승', ''],
  'pitching.loss': ['Pitching L', '투수 패', ''],
  'pitching.save': ['Pitching SV', '투수 세이브', ''],
  'pitching.hold': ['Pitching HLD', '투수 홀드', ''],
  memo: ['Memo', '메모', 'note|notes|comment|comments|remarks|비고|특이 사항'],
} as const;

export type Field = keyof typeof NAMES_BY_FIELD;
export const FIELDS = Object.keys(NAMES_BY_FIELD) as Field[];

/** The field of each column; null for a column that is not imported. */
export type ColumnFields = (Field | null)[];

const PAIR_FIELDS: Field[] = ['batting.hitsAtBats', 'batting.atBatsHits'];
/** Any one of these gives a batter's at-bats. */
export const AT_BAT_FIELDS: Field[] = [
  'batting.ab',
  'batting.pa',
  ...PAIR_FIELDS,
];
/** Any one of these gives a batter's hits. */
export const HIT_FIELDS: Field[] = [
  'batting.h',
  'batting.singles',
  ...PAIR_FIELDS,
];

export type LineSide = 'batting' | 'pitching';

export function getFieldLabel(field: Field, language: Language): string {
  return NAMES_BY_FIELD[field][language === 'en' ? 0 : 1];
}

export function listFieldNames(field: Field): string[] {
  return NAMES_BY_FIELD[field]
    .flatMap(names => names.split('|'))
    .filter(Boolean);
}

export function getFieldSide(field: Field | null | undefined): LineSide | null {
  if (field?.startsWith('batting.')) {
    return 'batting';
  }
  return field?.startsWith('pitching.') ? 'pitching' : null;
}

/** Returns the field on `side` with the same stat as `field`, if there is one. */
export function findFieldOnSide(field: Field, side: LineSide): Field | null {
  const name = `${side}.${field.split('.')[1]}`;
  return FIELDS.find(candidate => candidate === name) ?? null;
}
