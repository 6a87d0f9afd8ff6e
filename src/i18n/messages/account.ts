import { defineMessages } from '../defineMessages';

export const account = defineMessages({
  en: {
    title: 'Account',
    signIn: 'Sign in',
    signInHeading: 'Take your records with you',
    signInBody:
      'An account is only for cloud sync. Everything else works without one.',
    apple: 'Sign in with Apple',
    divider: 'or',
    email: 'E-mail',
    emailPlaceholder: 'name@example.com',
    emailInvalid: 'Enter an address like name@example.com.',
    emailHint: "No password: we'll send you a 6-digit code.",
    sendCode: 'Send code',
    signedIn: 'Signed in',
    signedInStatus: 'Signed in',
    syncOffTitle: 'Cloud Sync is off',
    syncOffBody:
      'Subscribe to keep your records in the cloud and on your other phones.',
    code: {
      title: 'Enter the code',
      heading: 'Check your e-mail',
      body: 'We sent your code here.',
      label: 'Sign-in code',
      hint: 'It works for 10 minutes. Check your spam folder too.',
      incomplete: 'Enter the 6 digits from the e-mail.',
      resend: 'Send a new code',
      resendIn: 'Send a new code in {{count}} s',
      resent: 'New code sent',
    },
    providers: {
      apple: 'Signed in with Apple',
      email: 'Signed in with e-mail',
    },
    appleAccount: 'Apple Account',
    signOut: {
      label: 'Sign out',
      title: 'Sign out?',
      body: "Your records stay on this phone. Changes won't sync until you sign in again.",
      done: 'Signed out',
    },
    initialDownload: {
      downloadingTitle: 'Getting your records',
      downloadingBody: 'A long career can take a moment.',
      failedTitle: "Your records haven't arrived yet",
      failedBody:
        "They're safe in the cloud. Check your connection and try again.",
      questionTitle: 'One more step',
      questionBody: 'This phone has synced before, so choose how to start.',
      emptyTitle: 'Nothing in the cloud yet',
      emptyBody: 'Create your player card, and everything you add will sync.',
      inactiveTitle: 'Cloud Sync is off',
      inactiveBody:
        'Records come back from the cloud with an active subscription. You can also start fresh.',
      createPlayer: 'Create a player card',
      done: 'Your records are back',
    },
    deletion: {
      title: 'Delete account',
      heading: "This can't be undone",
      cloud:
        'Your account and every record and photo in the cloud are deleted.',
      localKept: 'The records on this phone stay.',
      localErased: 'The records on this phone are erased too.',
      billing: 'A subscription keeps billing until you cancel it in the store.',
      erase: 'Erase this device',
      eraseDescription:
        'Also removes the records, photos, automatic backups and settings on this phone.',
      word: 'DELETE',
      confirmation: 'Type {{word}} to confirm',
      working: 'Please wait until the deletion is done',
      done: 'Account deleted',
      doneErased: 'Account deleted and phone erased',
      erased: 'Phone erased',
      eraseFailedTitle: "This phone isn't fully erased",
      eraseFailedBody: 'Your account is deleted. Try again to erase the rest.',
      unconfirmedTitle: "We couldn't confirm the deletion",
      unconfirmedBody:
        "You've been signed out, so your account may or may not be gone. To be sure, sign in and delete it again.",
      eraseAnyway: 'Erase this device anyway',
      eraseTitle: 'Erase this device?',
      eraseBody:
        'Its records, photos, automatic backups and settings are removed for good. The cloud may no longer have a copy.',
      eraseNow: 'Erase now',
    },
    errors: {
      offline: 'No connection. Please try again.',
      timeout: 'The server is taking too long. Please try again.',
      server: 'Our server is having trouble. Please try again in a moment.',
      unknown: "That didn't work. Please try again.",
      rateLimited: 'Too many requests. Please try again in {{count}} min.',
      codeIncorrect: "That code isn't right. Use the latest one.",
      codeExpired: 'That code has expired. Send a new one.',
      tooManyTries: 'Too many tries. Send a new code.',
      emailNotSent:
        "The e-mail couldn't be sent. Check the address and try again.",
      apple: "Apple sign-in didn't go through. Try again, or use e-mail.",
      signedOut: "You've been signed out. Please sign in again.",
      receiptInvalid:
        "The store couldn't confirm this purchase. Try Restore purchases.",
      otherAccount:
        'This subscription belongs to another account. Sign in with the one you subscribed with.',
    },
  },
  ko: {
    title: '계정',
    signIn: '로그인',
    signInHeading: '내 기록을 어디서나',
    signInBody:
      '계정은 클라우드 동기화에만 필요해요. 다른 기능은 로그인 없이 쓸 수 있어요.',
    apple: 'Apple로 로그인',
    divider: '또는',
    email: '이메일',
    emailPlaceholder: 'name@example.com',
    emailInvalid: 'name@example.com 형식으로 입력해 주세요.',
    emailHint: '비밀번호 대신 6자리 인증 코드를 보내 드려요.',
    sendCode: '인증 코드 받기',
    signedIn: '로그인했어요',
    signedInStatus: '로그인됨',
    syncOffTitle: '동기화가 꺼져 있어요',
    syncOffBody:
      '구독하면 기록을 클라우드에 보관하고 다른 기기에서도 볼 수 있어요.',
    code: {
      title: '인증 코드 입력',
      heading: '메일함을 확인해 주세요',
      body: '이 주소로 코드를 보냈어요.',
      label: '인증 코드',
      hint: '10분 동안 쓸 수 있어요. 스팸함도 확인해 보세요.',
      incomplete: '메일에 적힌 숫자 6자리를 입력해 주세요.',
      resend: '새 코드 받기',
      resendIn: '{{count}}초 뒤에 새 코드 받기',
      resent: '새 코드를 보냈어요',
    },
    providers: {
      apple: 'Apple로 로그인됨',
      email: '이메일로 로그인됨',
    },
    appleAccount: 'Apple 계정',
    signOut: {
      label: '로그아웃',
      title: '로그아웃할까요?',
      body: '기록은 이 휴대폰에 그대로 남아요. 다시 로그인할 때까지 동기화는 멈춰요.',
      done: '로그아웃했어요',
    },
    initialDownload: {
      downloadingTitle: '기록을 가져오고 있어요',
      downloadingBody: '기록이 많으면 조금 걸릴 수 있어요.',
      failedTitle: '아직 기록을 가져오지 못했어요',
      failedBody:
        '기록은 클라우드에 안전하게 있어요. 연결을 확인하고 다시 시도해 주세요.',
      questionTitle: '한 가지만 골라 주세요',
      questionBody:
        '전에 동기화한 적이 있는 휴대폰이에요. 어떻게 시작할지 골라 주세요.',
      emptyTitle: '클라우드에 아직 기록이 없어요',
      emptyBody: '선수 카드를 만들면 앞으로의 기록이 모두 동기화돼요.',
      inactiveTitle: '동기화가 꺼져 있어요',
      inactiveBody:
        '구독 중일 때 클라우드의 기록을 가져올 수 있어요. 새로 시작해도 좋아요.',
      createPlayer: '선수 카드 만들기',
      done: '기록을 가져왔어요',
    },
    deletion: {
      title: '계정 삭제',
      heading: '삭제하면 되돌릴 수 없어요',
      cloud: '계정과 함께 클라우드의 기록과 사진이 모두 삭제돼요.',
      localKept: '이 휴대폰의 기록은 그대로 남아요.',
      localErased: '이 휴대폰의 기록도 함께 지워져요.',
      billing: '구독은 스토어에서 해지할 때까지 계속 결제돼요.',
      erase: '이 휴대폰의 기록도 지우기',
      eraseDescription:
        '이 휴대폰의 기록, 사진, 자동 백업, 설정을 모두 지워요.',
      word: '삭제',
      confirmation: '‘{{word}}’라고 입력해 주세요',
      working: '삭제가 끝날 때까지 기다려 주세요',
      done: '계정을 삭제했어요',
      doneErased: '계정과 휴대폰의 기록을 지웠어요',
      erased: '휴대폰의 기록을 지웠어요',
      eraseFailedTitle: '기록을 다 지우지 못했어요',
      eraseFailedBody:
        '계정은 삭제했어요. 이 휴대폰에 남은 기록을 지우려면 다시 시도해 주세요.',
      unconfirmedTitle: '삭제됐는지 확인하지 못했어요',
      unconfirmedBody:
        '도중에 로그아웃돼서 계정이 남아 있을 수도 있어요. 확실히 하려면 로그인한 뒤 다시 삭제해 주세요.',
      eraseAnyway: '그래도 이 휴대폰의 기록 지우기',
      eraseTitle: '이 휴대폰의 기록을 지울까요?',
      eraseBody:
        '기록, 사진, 자동 백업, 설정이 모두 지워지고 되돌릴 수 없어요. 클라우드에도 남아 있지 않을 수 있어요.',
      eraseNow: '지우기',
    },
    errors: {
      offline: '인터넷 연결을 확인하고 다시 시도해 주세요.',
      timeout: '서버 응답이 늦어지고 있어요. 다시 시도해 주세요.',
      server: '서버에 문제가 생겼어요. 잠시 뒤에 다시 시도해 주세요.',
      unknown: '처리하지 못했어요. 다시 시도해 주세요.',
      rateLimited: '요청이 너무 많아요. {{count}}분 뒤에 다시 시도해 주세요.',
      codeIncorrect: '코드가 맞지 않아요. 최근 메일을 확인해 주세요.',
      codeExpired: '만료된 코드예요. 새 코드를 받아 주세요.',
      tooManyTries: '너무 여러 번 틀렸어요. 새 코드를 받아 주세요.',
      emailNotSent:
        '메일을 보내지 못했어요. 주소를 확인하고 다시 시도해 주세요.',
      apple:
        'Apple로 로그인하지 못했어요. 다시 시도하거나 이메일을 이용해 주세요.',
      signedOut: '로그아웃됐어요. 다시 로그인해 주세요.',
      receiptInvalid:
        '스토어에서 구매를 확인하지 못했어요. 구매 복원을 눌러 보세요.',
      otherAccount:
        '다른 계정에 연결된 구독이에요. 구독할 때 쓴 계정으로 로그인해 주세요.',
    },
  },
});
