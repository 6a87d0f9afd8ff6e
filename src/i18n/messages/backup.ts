import { defineMessages } from '../defineMessages';

export const backup = defineMessages({
  en: {
    title: 'Backup',
    lastBackup: 'Last backup',
    never: 'Not yet',
    today: 'Today',
    yesterday: 'Yesterday',
    daysAgo: '{{days, number}} days ago',
    neverNote: 'One file keeps your whole career safe.',
    upToDate: 'No new records since then.',
    changedRecords_one: '{{count, number}} record is newer than that.',
    changedRecords_other: '{{count, number}} records are newer than that.',
    included: 'In the file',
    alsoIncluded: 'With every stat line, your language and theme.',
    advice:
      'Keep the file somewhere other than this phone, like a cloud drive or your email.',
    start: 'Back up now',
    working: 'Packing your records',
    shared: 'Backup saved.',
    dismissed: "The file wasn't saved anywhere, so this isn't a backup yet.",
    failed: "The backup couldn't be made. Your records are safe, so try again.",
    diskFull:
      'This phone is out of storage. Nothing was changed. Free up some space and try again.',
    tooLarge:
      'Your records and photos are too large for one backup file. Nothing was changed.',
    contents: {
      game: 'Games',
      practice: 'Practices',
      schedule: 'Schedules',
      player: 'Player cards',
      team: 'Teams',
      photo: 'Photos',
    },
    reminder: {
      text: "{{records, number}} records aren't backed up yet",
      action: 'Back up',
      dismiss: 'Dismiss the backup reminder',
    },
  },
  ko: {
    title: '백업',
    lastBackup: '마지막 백업',
    never: '아직 없음',
    today: '오늘',
    yesterday: '어제',
    daysAgo: '{{days, number}}일 전',
    neverNote: '파일 하나에 통산 기록을 모두 담아 둘 수 있어요.',
    upToDate: '그 뒤로 새 기록은 없어요.',
    changedRecords_other: '그 뒤로 기록 {{count, number}}개가 쌓였어요.',
    included: '파일에 담기는 내용',
    alsoIncluded: '타격·투구 기록과 언어, 테마 설정도 함께 담겨요.',
    advice: '파일은 클라우드나 메일처럼 이 휴대폰이 아닌 곳에 보관해 주세요.',
    start: '지금 백업하기',
    working: '기록을 담는 중이에요',
    shared: '백업을 저장했어요.',
    dismissed: '파일을 저장하지 않아서 아직 백업되지 않았어요.',
    failed: '백업 파일을 만들지 못했어요. 기록은 안전하니 다시 시도해 주세요.',
    diskFull:
      '휴대폰 저장 공간이 부족해요. 기록은 그대로이니 공간을 확보한 뒤 다시 시도해 주세요.',
    tooLarge:
      '기록과 사진이 너무 많아 백업 파일 하나에 담을 수 없어요. 기록은 그대로예요.',
    contents: {
      game: '경기',
      practice: '훈련',
      schedule: '일정',
      player: '선수 카드',
      team: '팀',
      photo: '사진',
    },
    reminder: {
      text: '백업하지 않은 기록이 {{records, number}}개 있어요',
      action: '백업하기',
      dismiss: '백업 안내 닫기',
    },
  },
});
