import { defineMessages } from '../defineMessages';

export const sync = defineMessages({
  en: {
    title: 'Sync status',
    syncNow: 'Sync now',
    signIn: 'Sign in',
    seeSubscription: 'See subscription',
    choose: 'Choose now',
    lastSync: 'Last sync',
    never: 'Not yet',
    time: {
      today: 'Today at {{time}}',
      yesterday: 'Yesterday at {{time}}',
      earlier: '{{time}}',
    },
    syncedTime: {
      today: 'Synced today at {{time}}',
      yesterday: 'Synced yesterday at {{time}}',
      earlier: 'Synced {{time}}',
    },
    pendingChanges: 'Pending changes',
    pendingLine_one: '{{count, number}} change waiting to sync',
    pendingLine_other: '{{count, number}} changes waiting to sync',
    footnote:
      'Sync runs at launch and after each save. If two phones change one record, the later change is kept.',
    conditions: {
      signedOut: {
        title: 'Sign in to keep syncing',
        body: "You've been signed out. Your records and changes are safe on this phone.",
      },
      notSubscribed: {
        title: 'Sync is paused',
        body: 'Sync needs an active subscription. Nothing is deleted, here or in the cloud.',
      },
      question: {
        title: 'Choose how to sync',
        body: 'Nothing is sent or replaced until you choose what to do with the records on this phone.',
      },
      downloading: {
        title: 'Getting your records',
        body: "They'll appear as soon as they're all here.",
      },
      running: {
        title: 'Syncing',
        body: 'You can keep using the app.',
      },
      offline: {
        title: "You're offline",
        body: "Your records are safe. Sync picks up when you're connected again.",
      },
      timeout: {
        title: 'The connection is slow',
        body: "Your records are safe. We'll keep trying.",
      },
      server: {
        title: "Can't reach the cloud",
        body: "Your records are safe. We'll keep trying.",
      },
      cloudFull: {
        title: 'Your cloud is full',
        body: 'New records stay on this phone. Keep a backup, and tell us through Feedback.',
      },
      device: {
        title: "This phone couldn't save",
        body: 'Free up space, then try again.',
      },
      hasProblems: {
        title: "Some records didn't sync",
        body: 'Everything else is up to date.',
      },
      pending: {
        title: 'Changes are waiting',
        body: "They'll be sent in a moment.",
      },
      synced: {
        title: 'Everything is synced',
        body: 'This phone and the cloud match.',
      },
    },
    download: {
      count: '{{receivedCount, number}} of {{totalCount, number}} records',
      hide: 'Hide',
    },
    problems: {
      rejectedTitle: 'Only on this phone',
      untitled: 'Untitled',
      types: {
        player: 'Player card',
        team: 'Team',
        schedule: 'Schedule',
        game: 'Game',
        practice: 'Practice',
      },
      more_one: 'And {{count, number}} more record',
      more_other: 'And {{count, number}} more records',
      reasons: {
        invalid_record:
          "The cloud can't take one of its values. Check it and save again.",
        invalid_text:
          "It has a character the cloud can't store. Retype the text and save.",
        photo_refused: "The cloud can't take its photo. Choose another one.",
      },
      unreadable_one: "{{count, number}} record can't be opened",
      unreadable_other: "{{count, number}} records can't be opened",
      unreadableBody:
        'Nothing is lost. Update the app, and tell us through Feedback if this stays.',
      missingPhotos_one: "{{count, number}} photo isn't in the cloud",
      missingPhotos_other: "{{count, number}} photos aren't in the cloud",
      missingPhotosBody: 'Save the card again on the phone that has the photo.',
    },
    question: {
      title: 'Merge your records?',
      body: 'You have records in both places.',
      emptyCloudBody: 'Your cloud is empty.',
      anotherAccount: 'The records on this phone came from another account.',
      device: 'This phone',
      cloud: 'Cloud',
      row: '{{type}}: {{deviceCount}} on this phone, {{cloudCount}} in the cloud',
      merge: 'Merge',
      mergeBody: 'Keeps the records of both sides.',
      emptyCloudMergeBody: "Copies this phone's records to this account.",
      cloudOnly: 'Use cloud only',
      cloudOnlyBody:
        "Replaces this phone's records, after saving them as an automatic backup.",
      later: 'Decide later',
      failed: 'Nothing was changed. Free up some storage, then try again.',
    },
  },
  ko: {
    title: '동기화 상태',
    syncNow: '지금 동기화',
    signIn: '로그인',
    seeSubscription: '구독 보기',
    choose: '지금 선택하기',
    lastSync: '마지막 동기화',
    never: '아직 없음',
    time: {
      today: '오늘 {{time}}',
      yesterday: '어제 {{time}}',
      earlier: '{{time}}',
    },
    syncedTime: {
      today: '오늘 {{time}} 동기화 완료',
      yesterday: '어제 {{time}} 동기화 완료',
      earlier: '{{time}} 동기화 완료',
    },
    pendingChanges: '보낼 변경 사항',
    pendingLine_other: '변경 사항 {{count, number}}건 대기 중',
    footnote:
      '앱을 열거나 기록을 저장하면 동기화해요. 두 기기에서 같은 기록을 고치면 나중 것이 남아요.',
    conditions: {
      signedOut: {
        title: '다시 로그인해 주세요',
        body: '로그아웃돼서 동기화가 멈췄어요. 기록은 이 휴대폰에 그대로 있어요.',
      },
      notSubscribed: {
        title: '동기화가 멈춰 있어요',
        body: '구독 중일 때만 동기화해요. 휴대폰과 클라우드의 기록은 지워지지 않아요.',
      },
      question: {
        title: '동기화 방법을 골라 주세요',
        body: '고르기 전에는 이 휴대폰의 기록을 보내거나 바꾸지 않아요.',
      },
      downloading: {
        title: '기록을 가져오고 있어요',
        body: '다 받으면 한꺼번에 나타나요.',
      },
      running: {
        title: '동기화하고 있어요',
        body: '그동안 앱을 계속 써도 돼요.',
      },
      offline: {
        title: '인터넷 연결이 끊겼어요',
        body: '기록은 안전해요. 다시 연결되면 이어서 동기화해요.',
      },
      timeout: {
        title: '연결이 너무 느려요',
        body: '기록은 안전해요. 잠시 뒤에 다시 시도할게요.',
      },
      server: {
        title: '클라우드가 응답하지 않아요',
        body: '기록은 안전해요. 잠시 뒤에 다시 시도할게요.',
      },
      cloudFull: {
        title: '클라우드가 가득 찼어요',
        body: '새 기록은 이 휴대폰에만 남아요. 백업해 두고 의견 보내기로 알려 주세요.',
      },
      device: {
        title: '휴대폰에 저장하지 못했어요',
        body: '저장 공간을 비운 뒤 다시 시도해 주세요.',
      },
      hasProblems: {
        title: '동기화 안 된 기록이 있어요',
        body: '나머지 기록은 모두 최신이에요.',
      },
      pending: {
        title: '보낼 변경 사항이 있어요',
        body: '곧 클라우드로 보낼게요.',
      },
      synced: {
        title: '모두 동기화됐어요',
        body: '휴대폰과 클라우드의 기록이 같아요.',
      },
    },
    download: {
      count: '{{totalCount, number}}개 중 {{receivedCount, number}}개',
      hide: '숨기기',
    },
    problems: {
      rejectedTitle: '이 휴대폰에만 있는 기록',
      untitled: '제목 없음',
      types: {
        player: '선수 카드',
        team: '팀',
        schedule: '일정',
        game: '경기',
        practice: '훈련',
      },
      more_other: '외 {{count, number}}개',
      reasons: {
        invalid_record:
          '올릴 수 없는 값이 있어요. 확인하고 다시 저장해 주세요.',
        invalid_text:
          '올릴 수 없는 문자가 있어요. 다시 입력하고 저장해 주세요.',
        photo_refused: '사진을 올릴 수 없어요. 다른 사진을 골라 주세요.',
      },
      unreadable_other: '열 수 없는 기록 {{count, number}}개',
      unreadableBody:
        '기록은 보관되어 있어요. 앱을 업데이트해도 그대로라면 의견 보내기로 알려 주세요.',
      missingPhotos_other: '클라우드에 없는 사진 {{count, number}}장',
      missingPhotosBody: '사진이 있는 기기에서 선수 카드를 다시 저장해 주세요.',
    },
    question: {
      title: '기록을 합칠까요?',
      body: '이 휴대폰과 클라우드에 모두 기록이 있어요.',
      emptyCloudBody: '클라우드는 비어 있어요.',
      anotherAccount: '이 휴대폰의 기록은 다른 계정에서 쓰던 거예요.',
      device: '이 휴대폰',
      cloud: '클라우드',
      row: '{{type}}: 이 휴대폰 {{deviceCount}}개, 클라우드 {{cloudCount}}개',
      merge: '합치기',
      mergeBody: '양쪽 기록을 모두 남겨요.',
      emptyCloudMergeBody: '이 휴대폰의 기록을 지금 계정에 올려요.',
      cloudOnly: '클라우드 기록만 사용',
      cloudOnlyBody: '이 휴대폰의 기록은 자동 백업에 보관한 뒤 교체해요.',
      later: '나중에 정하기',
      failed:
        '저장하지 못했어요. 바뀐 것은 없으니 저장 공간을 비운 뒤 다시 시도해 주세요.',
    },
  },
});
