import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signInWithApple } from '@/account/accountActions';
import { ApiError } from '@/api/ApiError';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useAccountAction } from '@/hooks/useAccount';

import { AppleButton } from './AppleButton';
import { ErrorNotice } from './ErrorNotice';

export function AppleSignInSection({
  onSignedIn,
}: {
  onSignedIn(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useAccountAction(signInWithApple, {
    onSuccess: result => result === 'signedIn' && onSignedIn(),
  });
  // Apple's button has no busy state.
  if (isPending) {
    return <Button label={t('account.apple')} variant="secondary" isLoading />;
  }
  return (
    <>
      <AppleButton onPress={() => mutate()} />
      {error === null || error instanceof ApiError ? (
        <ErrorNotice error={error} />
      ) : (
        <Notice icon={CircleAlert} text={t('account.errors.apple')} isError />
      )}
    </>
  );
}
