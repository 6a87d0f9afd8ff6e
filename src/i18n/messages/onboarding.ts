import { defineMessages } from '../defineMessages';

export const onboarding = defineMessages({
  en: {
    tagline: 'Every game you play, kept for good.',
    next: 'Continue',
    playerTitle: 'Your player card',
    playerHeading: "Who's stepping up?",
    playerBody: 'Add a number, photo and team later.',
    primaryPosition: 'Primary position',
    start: 'Play ball',
  },
  ko: {
    tagline: '내가 뛴 모든 경기를 오래오래.',
    next: '계속',
    playerTitle: '내 선수 카드',
    playerHeading: '어떤 선수인가요?',
    playerBody: '등번호, 사진, 팀은 나중에 추가할 수 있어요.',
    primaryPosition: '주 포지션',
    start: '플레이볼',
  },
});
