import { defineMessages } from '../defineMessages';

export const startup = defineMessages({
  en: {
    databaseTitle: "Your records won't open",
    databaseBody:
      'Nothing has been erased. Check that your phone has free space and the app is up to date, then try again.',
    crashTitle: 'We dropped the ball',
    crashBody:
      'Something went wrong on this screen. Your saved records are safe.',
  },
  ko: {
    databaseTitle: '기록을 열 수 없어요',
    databaseBody:
      '지워진 기록은 없어요. 저장 공간이 충분한지, 앱이 최신 버전인지 확인한 뒤 다시 시도해 주세요.',
    crashTitle: '실책이 나왔어요',
    crashBody: '화면에 문제가 생겼어요. 저장한 기록은 안전해요.',
  },
});
