import { defineMessages } from '../defineMessages';

export const feedback = defineMessages({
  en: {
    title: 'Feedback',
    heading: 'Help us improve',
    category: "What's it about?",
    categories: { bug: 'Bug', idea: 'Idea', other: 'Other' },
    message: 'Message',
    placeholder: 'What happened, or what would you like to see?',
    counter: '{{length, number}} / {{limit, number}}',
    attachedTitle: 'Sent with your message',
    appVersion: 'App version',
    deviceModel: 'Device',
    privacyNote: "Your records and your account aren't attached.",
    send: 'Send',
    queued_one: '1 message is waiting for a connection.',
    queued_other: '{{count}} messages are waiting for a connection.',
    results: {
      sent: 'Thank you! Your feedback has been sent.',
      queued: "Saved. It will be sent when you're back online.",
    },
  },
  ko: {
    title: '의견 보내기',
    heading: '의견을 들려주세요',
    category: '종류',
    categories: { bug: '오류', idea: '제안', other: '기타' },
    message: '내용',
    placeholder: '겪은 문제나 있었으면 하는 기능을 적어 주세요.',
    counter: '{{length, number}} / {{limit, number}}',
    attachedTitle: '함께 보내는 정보',
    appVersion: '앱 버전',
    deviceModel: '기기',
    privacyNote: '기록과 계정 정보는 보내지 않아요.',
    send: '보내기',
    queued_other: '보내지 못한 의견 {{count}}개는 연결되면 자동으로 보내요.',
    results: {
      sent: '의견을 보냈어요. 고마워요!',
      queued: '저장했어요. 연결되면 자동으로 보낼게요.',
    },
  },
});
