import Info from 'lucide-react-native/icons/info';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { requestEmailCode, signInWithEmail } from '@/account/accountActions';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconRow } from '@/components/IconRow';
import { Notice } from '@/components/Notice';
import { StackScreen } from '@/components/StackScreen';
import { SIGN_IN_CODE_LENGTH } from '@/domain/signIn';
import { useAccountAction } from '@/hooks/useAccount';
import { useCountdown } from '@/hooks/useCountdown';
import { useSnackbar } from '@/hooks/useSnackbar';
import { describeAccountError } from '@/i18n/describeAccountError';
import type { ScreenProps } from '@/navigation/routes';

import { CodeField } from './CodeField';
import { RequestErrorNotice } from './RequestErrorNotice';
import { useFinishSignIn } from './useFinishSignIn';

const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
  email: string;
  onResent(): void;
}

function ResendButton({ email, onResent }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { remainingSeconds, restartCountdown } =
    useCountdown(RESEND_DELAY_SECONDS);
  const codeRequest = useAccountAction(requestEmailCode, {
    onSuccess() {
      restartCountdown();
      showSnackbar({ text: t('account.code.resent') });
      onResent();
    },
  });
  return (
    <View>
      <Button
        label={
          remainingSeconds > 0
            ? t('account.code.resendIn', { count: remainingSeconds })
            : t('account.code.resend')
        }
        variant="text"
        disabled={remainingSeconds > 0}
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.mutate(email)}
      />
      <RequestErrorNotice error={codeRequest.error} />
    </View>
  );
}

export function EmailCodeScreen({
  route,
}: ScreenProps<'EmailCode'>): ReactElement {
  const { t } = useTranslation();
  const { email, origin } = route.params;
  const signIn = useAccountAction(signInWithEmail, {
    onSuccess: useFinishSignIn(origin),
  });
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);

  function submitCode(submittedCode: string): void {
    if (submittedCode.length < SIGN_IN_CODE_LENGTH) {
      setIsIncomplete(true);
    } else if (!signIn.isPending) {
      signIn.mutate({ email, code: submittedCode });
    }
  }

  function changeCode(newCode: string): void {
    // A character that is not a digit must not use up an attempt.
    if (newCode === code) {
      return;
    }
    setCode(newCode);
    setIsIncomplete(false);
    if (newCode.length === SIGN_IN_CODE_LENGTH) {
      submitCode(newCode);
    } else if (signIn.isError) {
      signIn.reset();
    }
  }

  const requestError = signIn.error && describeAccountError(signIn.error, t);
  const error = isIncomplete ? t('account.code.incomplete') : requestError;

  return (
    <StackScreen
      title={t('account.code.title')}
      footer={
        <Button
          label={t('account.signIn')}
          isLoading={signIn.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <AppText role="heading" variant="title">
        {t('account.code.heading')}
      </AppText>
      <Card>
        <IconRow icon={MailCheck} title={email} body={t('account.code.body')} />
      </Card>
      <CodeField
        value={code}
        error={error ?? undefined}
        onChange={changeCode}
      />
      <Notice icon={Info} text={t('account.code.hint')} />
      <ResendButton email={email} onResent={() => changeCode('')} />
    </StackScreen>
  );
}
