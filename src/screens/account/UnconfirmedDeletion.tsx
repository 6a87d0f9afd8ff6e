import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { EmptyState } from '@/components/EmptyState';

interface UnconfirmedDeletionProps {
  canErase: boolean;
  isErasing: boolean;
  onErase(): void;
  onSignIn(): void;
}

/**
 * The session ended before the server confirmed the deletion. A deleted account and
 * a revoked token both give a 401, so erasing needs a new decision from the user.
 */
export function UnconfirmedDeletion({
  canErase,
  isErasing,
  onErase,
  onSignIn,
}: UnconfirmedDeletionProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <EmptyState
      icon={CloudAlert}
      isError
      title={t('account.deletion.unconfirmedTitle')}
      body={t('account.deletion.unconfirmedBody')}
    >
      <Button
        label={t('account.signIn')}
        disabled={isErasing}
        onPress={onSignIn}
      />
      {canErase && (
        <Button
          label={t('account.deletion.eraseAnyway')}
          variant="dangerText"
          isLoading={isErasing}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('account.deletion.eraseTitle')}
          body={t('account.deletion.eraseBody')}
          confirmLabel={t('account.deletion.eraseNow')}
          onConfirm={onErase}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </EmptyState>
  );
}
