/** Names at the length limit, by language. */
export const LONG_NAMES = {
  en: 'Wolverhampton Wednesday Wanderers Senior',
  ko: '대한민국에서 이름이 가장 긴 사회인 야구 동호회 수요일 새벽 베이스볼클럽',
};
