import { defineMessages } from '../defineMessages';

/** Describes what the app and `server/` store. Update it when either changes. */
export const privacy = defineMessages({
  en: {
    title: 'Privacy policy',
    summary:
      'Your records stay on your phone unless you subscribe to sync. There are no ads, no analytics and no tracking, and we do not sell your data.',
    sections: {
      device: {
        title: 'On your phone',
        body: "Games, practices, schedules, player cards, teams, photos, settings and the feedback you write are stored on your phone. Reminders are scheduled on the phone itself. The camera and photo library are opened only when you add a photo, and only a smaller copy of that photo is kept.\n\nBackups, spreadsheets and images go where you send them, and are not encrypted by the app. Your phone's own backup (iCloud or Google) can include the app's data.",
      },
      account: {
        title: 'If you sign in',
        body: 'Our server keeps your e-mail address, or the identifier and any address that Apple gives us along with a token that lets us end your Apple sign-in. It also keeps when you joined, and a random identifier and sign-in time for each phone you sign in on.\n\nWe send e-mail only to deliver sign-in codes, so your address passes through our mail service. If you ask for a code and never use it, our server removes the address after about an hour.',
      },
      sync: {
        title: 'If you subscribe',
        body: "Our server keeps a copy of your games, practices, schedules, teams, player cards (including height and weight) and card photos, to bring them to your other phones. Other users cannot see them. The copy stays when a subscription ends, until you delete your account.\n\nYour store receipt is sent to our server and checked with Apple or Google, who receive your account's identifier with the purchase. We keep the purchase's identifier, status and end date. We never see your payment details.",
      },
      feedback: {
        title: 'If you send feedback',
        body: 'We keep its category and message, with the time, the app version and your phone model. It is not linked to an account, so it stays after you delete yours.',
      },
      requests: {
        title: 'When the app contacts our server',
        body: 'The server logs what kind of request it got, when, and whether it succeeded, but not its contents. To limit abuse, it keeps a hash of the IP address or e-mail address behind a sign-in, receipt or feedback request for about two hours at most.',
      },
      deletion: {
        title: 'Deleting your data',
        body: 'When a deleted record syncs, its contents are removed from the server; only its type, identifier and timestamps remain. A photo that no card uses is removed within about a week. Without sync, the phone clears a deleted record after 30 days.\n\nDeleting your account under More > Account removes your identity, sign-ins, synced records, photos and purchase details from our server, and asks Apple to end an Apple sign-in. The records on your phone stay unless you also choose to erase this device.\n\nA deleted record or account can remain in backups made earlier, including the app’s automatic ones and the server’s. Backup files that you saved elsewhere are yours to delete.',
      },
      contact: {
        title: 'Questions',
        body: 'Write to us under More > Feedback. Include an e-mail address in the message if you would like a reply.',
      },
    },
  },
  ko: {
    title: '개인정보 처리방침',
    summary:
      '동기화를 구독하지 않으면 기록은 내 휴대폰에만 있어요. 광고, 이용 분석, 추적이 없고 데이터를 판매하지 않아요.',
    sections: {
      device: {
        title: '휴대폰에 저장되는 정보',
        body: '경기, 훈련, 일정, 선수 카드, 팀, 사진, 설정, 작성한 의견은 휴대폰에 저장돼요. 알림도 휴대폰 안에서 예약돼요. 카메라와 사진 보관함은 사진을 추가할 때만 열고, 고른 사진만 작게 줄여 보관해요.\n\n백업, 스프레드시트, 이미지는 직접 보낸 곳으로만 전달되며 앱이 따로 암호화하지 않아요. 휴대폰 자체 백업(iCloud, Google)에 앱 데이터가 포함될 수 있어요.',
      },
      account: {
        title: '로그인할 때',
        body: '이메일 주소를 서버에 보관해요. Apple로 로그인하면 Apple이 제공하는 식별자와 이메일 주소, 연결 해제에 쓰는 토큰을 보관해요. 가입 시각, 로그인한 기기마다 임의로 만든 식별자와 로그인 시각도 저장돼요.\n\n메일은 인증 코드를 전할 때만 보내며, 이때 주소가 메일 발송 서비스를 거쳐요. 코드를 받고 쓰지 않으면 주소는 한 시간쯤 뒤 서버에서 지워져요.',
      },
      sync: {
        title: '구독할 때',
        body: '다른 기기에서도 볼 수 있도록 경기, 훈련, 일정, 팀, 선수 카드(키와 몸무게 포함), 카드 사진의 사본을 서버에 보관해요. 다른 이용자는 볼 수 없어요. 구독이 끝나도 계정을 삭제할 때까지 사본은 남아 있어요.\n\n스토어 영수증은 서버로 보내 Apple 또는 Google에 확인하고, 구매할 때 계정 식별자가 스토어에 전달돼요. 구매 식별자, 구독 상태, 만료일을 보관하며 결제 수단 정보는 받지 않아요.',
      },
      feedback: {
        title: '의견을 보낼 때',
        body: '의견의 종류와 내용을 보낸 시각, 앱 버전, 기기 모델과 함께 보관해요. 계정과 연결하지 않기 때문에 계정을 삭제해도 남아 있어요.',
      },
      requests: {
        title: '앱이 서버에 접속할 때',
        body: '요청의 종류, 시각, 성공 여부만 로그로 남기고 내용은 남기지 않아요. 부정 이용을 막기 위해 로그인, 영수증 확인, 의견 요청의 IP 주소나 이메일 주소를 해시값으로 바꿔 최대 두 시간 정도 보관해요.',
      },
      deletion: {
        title: '데이터 삭제',
        body: '삭제한 기록이 동기화되면 서버에서 내용이 지워지고 종류, 식별자, 시각만 남아요. 어느 카드에서도 쓰지 않는 사진은 일주일 정도 안에 지워져요. 동기화를 쓰지 않으면 삭제한 기록은 30일 뒤 휴대폰에서 정리돼요.\n\n더보기 > 계정에서 계정을 삭제하면 계정 정보, 로그인 정보, 동기화한 기록, 사진, 구매 정보가 서버에서 지워지고, Apple 로그인은 Apple에 연결 해제를 요청해요. ‘이 기기도 지우기’를 함께 선택하지 않으면 휴대폰의 기록은 그대로 남아요.\n\n삭제한 기록과 계정은 앱의 자동 백업, 서버 백업처럼 전에 만든 백업에 남아 있을 수 있어요. 다른 곳에 저장한 백업 파일은 직접 지워 주세요.',
      },
      contact: {
        title: '문의',
        body: '더보기 > 의견 보내기로 알려 주세요. 답장을 원하시면 내용에 이메일 주소를 적어 주세요.',
      },
    },
  },
});
