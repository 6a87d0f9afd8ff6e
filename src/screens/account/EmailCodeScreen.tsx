import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { requestEmailCode, signInWithEmail } from '@/account/accountActions';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { InputField } from '@/components/form/InputField';
import { Notice } from '@/components/Notice';
import { StackScreen } from '@/components/StackScreen';
import { parseSignInCode } from '@/domain/signIn';
import { useAccountAction } from '@/hooks/useAccount';
import { useCountdown } from '@/hooks/useCountdown';
import { useSnackbar } from '@/hooks/useSnackbar';
import { describeAccountError } from '@/i18n/describeAccountError';
import type { ScreenProps } from '@/navigation/routes';
import { spacing, typography } from '@/theme/tokens';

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
  const [codeText, setCodeText] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);

  function submitCode(text: string): void {
    const code = parseSignInCode(text);
    setIsIncomplete(code === null);
    if (code !== null && !signIn.isPending) {
      signIn.mutate({ email, code });
    }
  }

  function changeCode(text: string): void {
    setCodeText(text);
    setIsIncomplete(false);
    if (signIn.isError) {
      signIn.reset();
    }
    if (parseSignInCode(text) !== null) {
      submitCode(text);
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
          onPress={() => submitCode(codeText)}
        />
      }
    >
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {t('account.code.heading')}
        </AppText>
        <AppText color="onSurfaceVariant">{t('account.code.body')}</AppText>
        <AppText variant="bodyStrong">{email}</AppText>
      </View>
      <InputField
        label={t('account.code.label')}
        error={error ?? undefined}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        value={codeText}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(codeText)}
        style={styles.code}
      />
      <Notice icon={Info} text={t('account.code.hint')} />
      <ResendButton email={email} onResent={() => changeCode('')} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  code: {
    minHeight: 64,
    fontFamily: typography.numberLarge.fontFamily,
    fontSize: typography.numberLarge.fontSize,
    letterSpacing: spacing.md,
    textAlign: 'center',
  },
});
