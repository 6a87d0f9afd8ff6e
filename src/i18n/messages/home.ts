import { defineMessages } from '../defineMessages';

export const home = defineMessages({
  en: {
    title: "{{name}}'s season",
    seasonAvg: '{{season}} AVG',
    seasonEra: '{{season}} ERA',
    inningsPitched: '{{innings}} innings',
    noAtBats: 'No at-bats yet',
    noInnings: 'No innings yet',
    lastGame: 'Last game',
    addGame: 'Add game',
    emptyTitle: 'Your season starts here',
    emptyBody: 'Log a game and your average works itself out.',
  },
  ko: {
    title: '{{name}} 님의 시즌',
    seasonAvg: '{{season}} 타율',
    seasonEra: '{{season}} 평균자책점',
    inningsPitched: '{{innings}}이닝',
    noAtBats: '아직 타수가 없어요',
    noInnings: '아직 등판 전이에요',
    lastGame: '최근 경기',
    addGame: '경기 추가',
    emptyTitle: '여기서 시즌이 시작돼요',
    emptyBody: '경기를 기록하면\n타율은 알아서 계산해 드려요.',
  },
});
