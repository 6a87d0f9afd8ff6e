import { defineMessages } from '../defineMessages';

export const reminders = defineMessages({
  en: {
    title: 'Reminders',
    states: {
      on: 'On',
      off: 'Off',
      denied: 'Blocked',
    },
    enable: 'Remind me',
    enableDescription:
      'Before each game or practice, and {{hours}} hours after it starts.',
    offTitle: 'Never miss first pitch',
    offBody:
      'Get a heads-up before you play, and a nudge to write it down afterwards.',
    leadTime: 'Before it starts',
    leadTimes: {
      minutes30: '30 minutes',
      minutes60: '1 hour',
      minutes120: '2 hours',
      minutes1440: '1 day',
    },
    deniedTitle: 'Notifications are blocked',
    deniedBody:
      "Your phone isn't letting Dugout Notes send notifications, so no reminder will arrive until you allow them.",
    openSettings: 'Allow access in Settings',
    upcoming: 'Next reminders',
    noneUpcomingTitle: 'Nothing coming up',
    noneUpcomingBody: 'Add a schedule to get reminders.',
    followUpTitle: 'How did it go?',
    followUpBody: "{{title}} · Write your record while it's fresh.",
  },
  ko: {
    title: '알림',
    states: {
      on: '켜짐',
      off: '꺼짐',
      denied: '차단됨',
    },
    enable: '일정 알림 받기',
    enableDescription:
      '경기나 훈련 전에 한 번,\n시작 {{hours}}시간 뒤에 한 번 보내요.',
    offTitle: '플레이볼을 놓치지 마세요',
    offBody: '시작 전에는 일정을, 끝난 뒤에는 기록할 때를 알려 드려요.',
    leadTime: '미리 알림',
    leadTimes: {
      minutes30: '30분 전',
      minutes60: '1시간 전',
      minutes120: '2시간 전',
      minutes1440: '하루 전',
    },
    deniedTitle: '알림이 차단되어 있어요',
    deniedBody:
      '휴대폰 설정에서 더그아웃 노트의 알림을 허용해야 알림을 받을 수 있어요.',
    openSettings: '설정에서 접근 허용',
    upcoming: '예정된 알림',
    noneUpcomingTitle: '예정된 알림이 없어요',
    noneUpcomingBody: '일정을 추가하면 알림이 여기에 표시돼요.',
    followUpTitle: '오늘 어땠나요?',
    followUpBody: '{{title}} · 잊기 전에 기록을 남겨 보세요.',
  },
});
