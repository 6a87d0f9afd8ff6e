import { defineMessages } from '../defineMessages';

export const subscription = defineMessages({
  en: {
    title: 'Subscription',
    planName: 'Cloud Sync',
    tagline: 'Your whole career, on every phone.',
    statuses: {
      none: 'None',
      active: 'Active',
      grace: 'Payment due',
      expired: 'Expired',
    },
    descriptions: {
      active:
        'Your records sync on their own. The current period runs to {{date}}.',
      grace:
        "The last payment didn't go through. Sync keeps working until {{date}}, so update your payment method in the store.",
      expired:
        'Sync has stopped. Nothing was deleted. Subscribe again, or update your payment method if a payment failed.',
    },
    benefits: {
      devicesTitle: 'Same records everywhere',
      devicesBody: 'Games, practices and schedules follow you between phones.',
      recoveryTitle: 'Ready for a new phone',
      recoveryBody: 'Records and photos come back.',
      offlineTitle: 'Works without a signal',
      offlineBody: 'Changes sync when you reconnect.',
    },
    freeNote: 'Records, stats and backups stay free.',
    singlePeriods: {
      day: 'per day',
      week: 'per week',
      month: 'per month',
      year: 'per year',
    },
    periods: {
      day: 'every {{length}} days',
      week: 'every {{length}} weeks',
      month: 'every {{length}} months',
      year: 'every {{length}} years',
    },
    priceAfterSignIn: 'Sign in to see the price.',
    priceFailed: "The price couldn't be loaded.",
    renewalSummary: '{{price}} {{period}}, auto-renews until you cancel',
    renewalTerms: {
      apple:
        'Billed to your Apple Account. Renews unless you cancel in the App Store at least 24 hours before the period ends.',
      google:
        'Billed to your Google Play account. Renews automatically until you cancel in Google Play.',
    },
    signIn: 'Sign in to subscribe',
    subscribe: 'Subscribe',
    resubscribe: 'Subscribe again',
    manage: 'Manage subscription',
    restore: 'Restore purchases',
    activate: 'Turn on sync now',
    terms: 'Terms',
    privacy: 'Privacy',
    activated: 'Cloud Sync is on',
    nothingToRestore: 'No active subscription to restore',
    notActivated:
      "The store didn't report an active subscription. Please try again.",
    unsentReceipt:
      "Your purchase went through, but our server couldn't be reached. Sync turns on once it can, and you won't be charged again.",
    failures: {
      pending:
        'Your payment is waiting for approval. Sync turns on once the store confirms it.',
      cancelled: "Cancelled. You weren't charged.",
      refused:
        'The store declined the request. Check your payment method and try again.',
      alreadyOwned:
        'You already have this subscription. Tap Restore purchases.',
      unreachable:
        "The store couldn't be reached. Nothing has changed, so please try again.",
    },
  },
  ko: {
    title: '구독',
    planName: '클라우드 동기화',
    tagline: '통산 기록을 어느 기기에서나 이어 가요.',
    statuses: {
      none: '구독 안 함',
      active: '구독 중',
      grace: '결제 확인 필요',
      expired: '만료됨',
    },
    descriptions: {
      active: '기록이 자동으로 동기화돼요. 이번 이용 기간은 {{date}}까지예요.',
      grace:
        '최근 결제에 실패했어요. {{date}}까지는 동기화되니 스토어에서 결제 수단을 확인해 주세요.',
      expired:
        '동기화가 멈췄지만 지워진 기록은 없어요. 다시 구독하거나, 결제가 안 됐다면 결제 수단을 바꿔 주세요.',
    },
    benefits: {
      devicesTitle: '어느 기기에서나 같은 기록',
      devicesBody: '경기, 훈련, 일정이 함께 따라와요.',
      recoveryTitle: '기기를 바꿔도 그대로',
      recoveryBody: '로그인만 하면 사진까지 돌아와요.',
      offlineTitle: '구장에서 신호가 약해도',
      offlineBody: '다시 연결되면 알아서 동기화돼요.',
    },
    freeNote: '기록, 통계, 파일 백업은 언제나 무료예요.',
    singlePeriods: { day: '/ 일', week: '/ 주', month: '/ 월', year: '/ 년' },
    periods: {
      day: '/ {{length}}일',
      week: '/ {{length}}주',
      month: '/ {{length}}개월',
      year: '/ {{length}}년',
    },
    priceAfterSignIn: '로그인하면 가격을 볼 수 있어요.',
    priceFailed: '스토어에서 가격을 불러오지 못했어요.',
    renewalSummary: '{{price}} {{period}}, 해지할 때까지 자동 갱신',
    renewalTerms: {
      apple:
        'Apple 계정으로 결제돼요. 이용 기간이 끝나기 24시간 전까지 App\u00a0Store에서 해지하지 않으면 자동으로 갱신돼요.',
      google:
        'Google Play 계정으로 결제돼요. Google Play에서 해지할 때까지 자동으로 갱신돼요.',
    },
    signIn: '로그인하고 구독하기',
    subscribe: '구독하기',
    resubscribe: '다시 구독하기',
    manage: '구독 관리',
    restore: '구매 복원',
    activate: '지금 동기화 켜기',
    terms: '이용약관',
    privacy: '개인정보 처리방침',
    activated: '클라우드 동기화를 켰어요',
    nothingToRestore: '복원할 구독이 없어요',
    notActivated: '스토어에서 구독을 확인하지 못했어요. 다시 시도해 주세요.',
    unsentReceipt:
      '결제는 끝났지만 서버에 연결하지 못했어요. 연결되면 동기화가 켜지고, 다시 결제되지는 않아요.',
    failures: {
      pending:
        '결제 승인을 기다리고 있어요. 스토어에서 확인되면 동기화가 켜져요.',
      cancelled: '취소했어요. 결제되지 않았어요.',
      refused:
        '스토어에서 요청을 거절했어요. 결제 수단을 확인하고 다시 시도해 주세요.',
      alreadyOwned: '이미 구독 중이에요. 구매 복원을 눌러 주세요.',
      unreachable:
        '스토어에 연결하지 못했어요. 바뀐 것은 없으니 다시 시도해 주세요.',
    },
  },
});
