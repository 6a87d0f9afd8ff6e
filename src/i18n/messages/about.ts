import { defineMessages } from '../defineMessages';

export const about = defineMessages({
  en: {
    title: 'About',
    version: 'Version {{version}}',
    storageTitle: 'Where your records live',
    storage: {
      device: {
        title: 'On this phone',
        body: 'Your games, practices, schedule, cards, teams and photos. They need no account and no connection.',
      },
      backup: {
        title: 'In your backups',
        body: "A backup file goes only where you send it. Your phone's own backup can include your records too.",
      },
      server: {
        title: 'On our server',
        body: 'Your account if you sign in, a copy of your records and photos if you subscribe, and any feedback you send.',
      },
    },
    license: 'License',
    licenses: 'Open-source licenses',
    licensesNote: 'Dugout Notes is built with these fonts and libraries.',
    licenseWithoutText:
      'This library is published under the {{license}} license. It ships no license text of its own.',
  },
  ko: {
    title: '앱 정보',
    version: '버전 {{version}}',
    storageTitle: '내 기록이 저장되는 곳',
    storage: {
      device: {
        title: '이 휴대폰',
        body: '경기, 훈련, 일정, 선수 카드, 팀, 사진이 저장돼요. 계정이 없어도, 인터넷이 안 돼도 쓸 수 있어요.',
      },
      backup: {
        title: '내 백업',
        body: '백업 파일은 직접 보낸 곳에만 저장돼요. 휴대폰 자체 백업에도 기록이 포함될 수 있어요.',
      },
      server: {
        title: '더그아웃 노트 서버',
        body: '로그인하면 계정 정보가, 구독하면 기록과 사진의 사본이 저장돼요. 보내 주신 의견도 여기에 보관해요.',
      },
    },
    license: '라이선스',
    licenses: '오픈소스 라이선스',
    licensesNote: '더그아웃 노트는 아래 글꼴과 라이브러리로 만들었어요.',
    licenseWithoutText:
      '{{license}} 라이선스로 공개된 라이브러리예요. 별도의 라이선스 전문은 들어 있지 않아요.',
  },
});
