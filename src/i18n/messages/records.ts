import { defineMessages } from '../defineMessages';

export const records = defineMessages({
  en: {
    typeFilter: 'Record type',
    types: {
      all: 'All',
      game: 'Games',
      practice: 'Practices',
    },
    allSeasons: 'All seasons',
    add: 'Add record',
    newGame: 'New game',
    emptyTitle: 'No records yet',
    emptyBody: 'Games and practices you log line up here, newest first.',
    noMatchTitle: 'Nothing matches',
    noMatchBody: 'Try another type or season.',
    clearFilters: 'Show everything',
  },
  ko: {
    typeFilter: '기록 종류',
    types: {
      all: '전체',
      game: '경기',
      practice: '훈련',
    },
    allSeasons: '전체 시즌',
    add: '기록 추가',
    newGame: '새 경기',
    emptyTitle: '아직 기록이 없어요',
    emptyBody: '경기와 훈련을 기록하면\n여기에 차곡차곡 쌓여요.',
    noMatchTitle: '조건에 맞는 기록이 없어요',
    noMatchBody: '다른 종류나 시즌을 골라 보세요.',
    clearFilters: '전체 보기',
  },
});
