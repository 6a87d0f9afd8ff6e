import { defineMessages } from '../defineMessages';

export const share = defineMessages({
  en: {
    game: 'Share game',
    stats: 'Share stats',
    player: 'Share card',
    shareImage: 'Share image',
    includeMemo: 'Include my memo',
    includeMemoHint: 'Anyone with the image can read it.',
    diskFull: 'Your phone is out of space. Free some up and try again.',
    failed: "Couldn't share the image. Please try again.",
  },
  ko: {
    game: '경기 공유하기',
    stats: '성적 공유하기',
    player: '카드 공유하기',
    shareImage: '이미지 공유하기',
    includeMemo: '메모도 넣기',
    includeMemoHint: '이미지를 받는 사람 누구나 볼 수 있어요.',
    diskFull: '저장 공간이 부족해요. 공간을 비우고 다시 시도해 주세요.',
    failed: '이미지를 공유하지 못했어요. 다시 시도해 주세요.',
  },
});
