import { defineMessages } from '../defineMessages';

export const search = defineMessages({
  en: {
    label: 'Search records',
    placeholder: 'Opponent, venue, title, memo',
    clear: 'Clear search',
    close: 'Close search',
    noResultsTitle: 'No records found',
    noResultsBody: 'Check the spelling, or try a shorter word.',
    filteredBody: 'Try another type or season.',
    searchAll: 'Search all records',
  },
  ko: {
    label: '기록 검색',
    placeholder: '상대 팀, 구장, 제목, 메모',
    clear: '검색어 지우기',
    close: '검색 닫기',
    noResultsTitle: '검색 결과가 없어요',
    noResultsBody: '띄어쓰기를 확인하거나 더 짧은 단어로 찾아보세요.',
    filteredBody: '다른 종류나 시즌에 있을 수도 있어요.',
    searchAll: '전체 기록에서 찾기',
  },
});
