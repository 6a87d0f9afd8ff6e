import { defineMessages } from '../defineMessages';

export const restore = defineMessages({
  en: {
    title: 'Restore',
    fromWelcome: 'New phone? Restore your records',
    fromHome: 'Already have records? Bring them in',
    startTitle: 'Bring your records back',
    startBody:
      "Choose a Dugout Notes backup file. You'll see what it holds before anything changes.",
    chooseFile: 'Choose a backup file',
    chooseAnother: 'Choose another file',
    automaticTitle: 'Automatic backups',
    automaticNote:
      'Before your records are replaced, a copy is kept on this phone. These are the latest.',
    reading: 'Checking the file',
    backupFrom: 'Backup from',
    question: 'Merge or replace?',
    merge: 'Merge',
    mergeBody:
      "Adds what's missing and keeps the newer of each record. Deletes nothing.",
    replace: 'Replace all',
    replaceBody:
      "Swaps this phone's records, language and theme for the file's.",
    confirmTitle: 'Replace all your records?',
    confirmBody:
      "Records that aren't in the file will be removed. What's here now is kept as an automatic backup first.",
    confirmSyncedBody:
      "Sync is on, so your other devices will change too. Records that aren't in the file will be removed from all of them. What's here now is kept as an automatic backup first.",
    confirmAction: 'Replace my records',
    working: 'Restoring your records',
    workingNote: 'Keep the app open for a moment.',
    failed: "The restore didn't finish, and nothing was changed. Try again.",
    doneTitle: 'Your records are back',
    unchangedTitle: 'Nothing new to add',
    onDevice: 'Now on this phone',
    added: '{{total, number}} added',
    updated: '{{total, number}} updated',
    kept: '{{total, number}} unchanged',
    removed_one:
      "{{count, number}} record that wasn't in the file was removed. It's in the automatic backup.",
    removed_other:
      "{{count, number}} records that weren't in the file were removed. They're in the automatic backup.",
    missingPhotos_one:
      "{{count, number}} photo wasn't in the file, so that card came back without it.",
    missingPhotos_other:
      "{{count, number}} photos weren't in the file, so those cards came back without them.",
    stillDeleted_one:
      '{{count, number}} record was deleted after this backup, so it stays deleted.',
    stillDeleted_other:
      '{{count, number}} records were deleted after this backup, so they stay deleted.',
    undelete_one: 'Bring it back',
    undelete_other: 'Bring them back',
  },
  ko: {
    title: '복원',
    fromWelcome: '휴대폰을 바꿨나요? 기록 복원하기',
    fromHome: '이미 기록이 있나요? 가져오기',
    startTitle: '백업한 기록 불러오기',
    startBody:
      '더그아웃 노트 백업 파일을 골라 주세요. 내용을 먼저 확인한 뒤에 복원할 수 있어요.',
    chooseFile: '백업 파일 고르기',
    chooseAnother: '다른 파일 고르기',
    automaticTitle: '자동 백업',
    automaticNote: '기록을 교체하기 직전의 상태를 이 휴대폰에 보관해 두었어요.',
    reading: '파일을 확인하고 있어요',
    backupFrom: '백업한 날짜',
    question: '어떻게 복원할까요?',
    merge: '합치기',
    mergeBody:
      '없는 기록은 더하고, 겹치면 최신 기록을 남겨요. 아무것도 지우지 않아요.',
    replace: '모두 교체',
    replaceBody: '이 휴대폰의 기록과 언어, 테마를 모두 파일 내용으로 바꿔요.',
    confirmTitle: '기록을 모두 교체할까요?',
    confirmBody:
      '파일에 없는 기록은 지워져요. 지금 기록은 먼저 자동 백업으로 보관해 둘게요.',
    confirmSyncedBody:
      '동기화 중이라 다른 기기의 기록도 함께 바뀌어요. 파일에 없는 기록은 모든 기기에서 지워져요. 지금 기록은 먼저 자동 백업으로 보관해 둘게요.',
    confirmAction: '교체하기',
    working: '기록을 복원하고 있어요',
    workingNote: '잠시만 앱을 켜 두세요.',
    failed: '복원을 마치지 못했어요. 기록은 그대로이니 다시 시도해 주세요.',
    doneTitle: '기록을 복원했어요',
    unchangedTitle: '새로 가져올 기록이 없어요',
    onDevice: '지금 이 휴대폰의 기록',
    added: '{{total, number}}개 추가',
    updated: '{{total, number}}개 수정',
    kept: '{{total, number}}개 유지',
    removed_other:
      '파일에 없던 기록 {{count, number}}개는 지웠어요. 자동 백업에 남아 있어요.',
    missingPhotos_other:
      '사진 {{count, number}}장이 파일에 없어서 사진 없이 카드만 복원했어요.',
    stillDeleted_other:
      '백업한 뒤에 삭제한 기록 {{count, number}}개는 삭제된 채로 두었어요.',
    undelete_other: '되살리기',
  },
});
