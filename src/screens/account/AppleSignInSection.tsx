import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signInWithApple } from '@/account/accountActions';
import { ApiError } from '@/api/ApiError';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { useAccountAction } from '@/hooks/useAccount';

import { AppleButton } from './AppleButton';
import { RequestErrorNotice } from './RequestErrorNotice';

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
        <RequestErrorNotice error={error} />
      ) : (
        <ErrorNotice text={t('account.errors.apple')} />
      )}
    </>
  );
}
