import type { CodeRequest } from './auth.dto.js';
import type { MailContent } from './mail.service.js';

export function createSignInMail(
  language: CodeRequest['language'],
  code: string,
  lifetimeMinutes: number,
): MailContent {
  if (language === 'ko') {
    return {
      senderName: '더그아웃 노트',
      subject: `더그아웃 노트 로그인 코드: ${code}`,
      text: [
        `로그인 코드는 ${code}입니다.`,
        `${lifetimeMinutes}분 안에 앱에 입력해 주세요. 코드는 한 번만 쓸 수 있어요.`,
        '직접 요청하지 않았다면 이 메일은 무시해도 괜찮아요.',
      ].join('\n\n'),
    };
  }
  return {
    senderName: 'Dugout Notes',
    subject: `Your Dugout Notes sign-in code: ${code}`,
    text: [
      `Your sign-in code is ${code}.`,
      `Enter it in the app within ${lifetimeMinutes} minutes. It works once.`,
      "If you didn't ask for a code, you can ignore this e-mail.",
    ].join('\n\n'),
  };
}
