import { defineMessages } from '../defineMessages';

export const stats = defineMessages({
  en: {
    career: 'Career',
    allTeams: 'All teams',
    allGameTypes: 'All games',
    bySeason: 'By season',
    gameCount_one: '{{count, number}} game',
    gameCount_other: '{{count, number}} games',
    emptyTitle: 'No games recorded yet',
    emptyBody: 'Log a game to see your batting and pitching numbers here.',
    noMatchTitle: 'No games match',
    noMatchBody: 'Try another season or filter.',
    homeRunCount: '({{total, number}} HR)',
    didNotPitch: 'Did not pitch',
    noPitching: 'No pitching in these games.',
  },
  ko: {
    career: '통산',
    allTeams: '전체 팀',
    allGameTypes: '전체 경기',
    bySeason: '시즌별 기록',
    gameCount_other: '{{count, number}}경기',
    emptyTitle: '아직 기록된 경기가 없어요',
    emptyBody:
      '경기를 기록하면 타율과 평균자책점 같은 성적을 여기에서 볼 수 있어요.',
    noMatchTitle: '조건에 맞는 경기가 없어요',
    noMatchBody: '다른 시즌이나 팀, 경기 종류를 골라 보세요.',
    homeRunCount: '{{total, number}}홈런',
    didNotPitch: '등판 없음',
    noPitching: '등판한 경기가 없어요.',
  },
});
