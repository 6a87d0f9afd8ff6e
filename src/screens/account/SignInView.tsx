import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { requestEmailCode } from '@/account/accountActions';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { InputField } from '@/components/form/InputField';
import { Notice } from '@/components/Notice';
import { StackScreen } from '@/components/StackScreen';
import { emailSchema } from '@/domain/signIn';
import { useAccountAction, useIsSessionExpired } from '@/hooks/useAccount';
import type { SignInOrigin } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';

import { AppleSignInSection } from './AppleSignInSection';
import { CloudHero } from './CloudHero';
import { RequestErrorNotice } from './RequestErrorNotice';
import { LegalLinks } from './LegalLinks';
import { useFinishSignIn } from './useFinishSignIn';

export function SignInView({ origin }: { origin: SignInOrigin }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSessionExpired = useIsSessionExpired();
  const finishSignIn = useFinishSignIn(origin);
  const codeRequest = useAccountAction(requestEmailCode);
  const [emailText, setEmailText] = useState('');
  const [isEmailInvalid, setIsEmailInvalid] = useState(false);

  function submitEmail(): void {
    const email = emailSchema.safeParse(emailText).data;
    setIsEmailInvalid(email === undefined);
    if (email !== undefined && !codeRequest.isPending) {
      codeRequest.mutate(email, {
        onSuccess: () => navigation.navigate('EmailCode', { email, origin }),
      });
    }
  }

  return (
    <StackScreen
      title={t('account.signIn')}
      footer={
        <>
          <RequestErrorNotice error={codeRequest.error} />
          <Button
            label={t('account.sendCode')}
            isLoading={codeRequest.isPending}
            onPress={submitEmail}
          />
        </>
      }
    >
      {isSessionExpired ? (
        <CloudHero
          title={t('sync.conditions.signedOut.title')}
          body={t('sync.conditions.signedOut.body')}
        />
      ) : (
        <CloudHero
          title={t('account.signInHeading')}
          body={t('account.signInBody')}
        />
      )}
      <View style={styles.group}>
        <AppleSignInSection onSignedIn={finishSignIn} />
      </View>
      <View style={styles.dividerRow}>
        <View style={styles.line}>
          <Divider />
        </View>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('account.divider')}
        </AppText>
        <View style={styles.line}>
          <Divider />
        </View>
      </View>
      <View style={styles.group}>
        <InputField
          label={t('account.email')}
          placeholder={t('account.emailPlaceholder')}
          error={isEmailInvalid ? t('account.emailInvalid') : undefined}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          value={emailText}
          onChangeText={text => {
            setEmailText(text);
            setIsEmailInvalid(false);
          }}
          onSubmitEditing={submitEmail}
        />
        {!isEmailInvalid && (
          <Notice icon={Info} text={t('account.emailHint')} />
        )}
      </View>
      <LegalLinks />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  dividerRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1 },
});
