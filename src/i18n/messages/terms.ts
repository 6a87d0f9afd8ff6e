import { defineMessages } from '../defineMessages';

export const terms = defineMessages({
  en: {
    title: 'Terms of use',
    summary:
      'Dugout Notes is a personal baseball log. Using it means you agree to these terms.',
    sections: {
      records: {
        title: 'Your records',
        body: 'What you enter belongs to you. We store and transfer it only to sync it for you. Add only photos and details that you have the right to use, such as your own or those of a child in your care.',
      },
      freeUse: {
        title: 'What is free',
        body: 'Everything except sync works without an account or a subscription, including backups and spreadsheets.',
      },
      subscription: {
        title: 'The sync subscription',
        body: 'The subscription syncs your records between your phones and needs an account. The App Store or Google Play charges the price shown before you buy, and renews it automatically until you cancel there. The store also handles refunds.\n\nWhen a subscription ends, sync stops and nothing is deleted. Deleting your account or the app does not cancel it.',
      },
      sync: {
        title: 'How sync works',
        body: 'If the same record is changed on two phones, the later change is kept. Deleting a record, or replacing all records from a backup, changes your other phones too. Each account has a limit on the records and photos it can store, and sync may be unavailable at times.',
      },
      fairUse: {
        title: 'Fair use',
        body: "Do not use another person's account, store unlawful content, or interfere with the server.",
      },
      warranty: {
        title: 'What we cannot promise',
        body: 'The app is provided as it is, to the extent the law allows. Stats are worked out from what you enter and are not official league records. Without sync or a backup, losing your phone or deleting the app can lose your records, so back up regularly. Nothing here limits your rights as a consumer.',
      },
      contact: {
        title: 'Leaving, and questions',
        body: 'You can delete your account at any time under More > Account. For questions, write to us under More > Feedback.',
      },
    },
  },
  ko: {
    title: '이용약관',
    summary:
      '더그아웃 노트는 개인 야구 기록장이에요. 앱을 이용하면 이 약관에 동의한 것으로 봐요.',
    sections: {
      records: {
        title: '내 기록',
        body: '입력한 내용은 이용자의 것이에요. 동기화를 위해서만 보관하고 전송해요. 본인이나 돌보는 자녀의 것처럼 사용할 권리가 있는 사진과 정보만 넣어 주세요.',
      },
      freeUse: {
        title: '무료 기능',
        body: '백업과 스프레드시트를 포함해 동기화를 뺀 모든 기능은 계정이나 구독 없이 쓸 수 있어요.',
      },
      subscription: {
        title: '동기화 구독',
        body: '구독하면 여러 기기의 기록이 동기화되며, 계정이 필요해요. 구매 전에 표시된 금액을 App Store 또는 Google Play가 청구하고, 스토어에서 해지할 때까지 자동으로 갱신돼요. 환불도 스토어에서 처리해요.\n\n구독이 끝나면 동기화만 멈추고 기록은 지워지지 않아요. 계정이나 앱을 삭제해도 구독은 해지되지 않아요.',
      },
      sync: {
        title: '동기화 방식',
        body: '같은 기록을 두 기기에서 고치면 나중에 고친 내용이 남아요. 기록을 삭제하거나 백업으로 모두 교체하면 다른 기기에도 반영돼요. 계정마다 보관할 수 있는 기록과 사진에 한도가 있고, 동기화가 일시적으로 안 될 수 있어요.',
      },
      fairUse: {
        title: '지켜 주세요',
        body: '다른 사람의 계정을 쓰거나, 불법적인 내용을 저장하거나, 서버 운영을 방해하면 안 돼요.',
      },
      warranty: {
        title: '보장하지 않는 것',
        body: '앱은 법이 허용하는 범위에서 현재 상태 그대로 제공돼요. 통계는 입력한 내용으로 계산하며 리그의 공식 기록이 아니에요. 동기화나 백업 없이 휴대폰을 잃어버리거나 앱을 지우면 기록이 사라질 수 있으니 자주 백업해 주세요. 이 약관은 소비자의 법적 권리를 제한하지 않아요.',
      },
      contact: {
        title: '탈퇴와 문의',
        body: '더보기 > 계정에서 언제든 계정을 삭제할 수 있어요. 궁금한 점은 더보기 > 의견 보내기로 알려 주세요.',
      },
    },
  },
});
