import { usePreventRemove } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { deleteAccount } from '@/account/accountActions';
import { eraseDevice } from '@/account/eraseDevice';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { InputField } from '@/components/form/InputField';
import { StackScreen } from '@/components/StackScreen';
import { SwitchRow } from '@/components/SwitchRow';
import { useAccount, useAccountAction } from '@/hooks/useAccount';
import { usePlayers } from '@/hooks/usePlayers';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { ScreenProps } from '@/navigation/routes';

import { DeletionConsequences } from './DeletionConsequences';
import { RequestErrorNotice } from './RequestErrorNotice';
import { UnconfirmedDeletion } from './UnconfirmedDeletion';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const hasPlayer = usePlayers().length > 0;
  const account = useAccount();
  const showSnackbar = useSnackbar();
  const [shouldEraseDevice, setShouldEraseDevice] = useState(false);
  const [confirmationText, setConfirmationText] = useState('');
  const confirmationWord = t('account.deletion.word');
  const isConfirmed =
    confirmationText.normalize().trim().toUpperCase() === confirmationWord;

  const erasure = useAccountAction(eraseDevice);
  const deletion = useAccountAction(deleteAccount, {
    onSuccess() {
      if (shouldEraseDevice) {
        erasure.mutate();
      }
    },
  });
  const isPending = deletion.isPending || erasure.isPending;
  // Only this screen reports a failed deletion or erasure, and offers the retry.
  usePreventRemove(isPending, () =>
    showSnackbar({ text: t('account.deletion.working') }),
  );

  // An erasure is complete once the welcome screen has replaced the tabs below.
  const isComplete = shouldEraseDevice
    ? erasure.isSuccess && !hasPlayer
    : deletion.isSuccess;
  const erasureResult = deletion.isSuccess ? 'doneErased' : 'erased';
  const result = shouldEraseDevice ? erasureResult : 'done';
  useEffect(() => {
    if (isComplete) {
      showSnackbar({ text: t(`account.deletion.${result}`) });
      navigation.popToTop();
    }
  }, [isComplete, navigation, result, showSnackbar, t]);

  if (erasure.isError) {
    return (
      <StackScreen title={t('account.deletion.title')}>
        <EmptyState
          icon={CircleAlert}
          isError
          title={t('account.deletion.eraseFailedTitle')}
          body={t(
            deletion.isSuccess
              ? 'account.deletion.eraseFailedBody'
              : 'account.errors.unknown',
          )}
        >
          <Button
            label={t('common.retry')}
            variant="danger"
            onPress={() => erasure.mutate()}
          />
        </EmptyState>
      </StackScreen>
    );
  }
  if (deletion.isError && account === null) {
    return (
      <StackScreen title={t('account.deletion.title')}>
        <UnconfirmedDeletion
          canErase={shouldEraseDevice}
          isErasing={erasure.isPending}
          onErase={() => erasure.mutate()}
          onSignIn={() => navigation.popTo('Account')}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t('account.deletion.title')}
      footer={
        <>
          <RequestErrorNotice error={deletion.error} />
          <Button
            label={t('account.deletion.title')}
            variant="danger"
            disabled={!isConfirmed}
            isLoading={isPending}
            onPress={() => {
              Keyboard.dismiss();
              deletion.mutate();
            }}
          />
        </>
      }
    >
      <AppText role="heading" variant="title">
        {t('account.deletion.heading')}
      </AppText>
      <DeletionConsequences shouldEraseDevice={shouldEraseDevice} />
      <Card>
        <SwitchRow
          label={t('account.deletion.erase')}
          description={t('account.deletion.eraseDescription')}
          value={shouldEraseDevice}
          disabled={isPending}
          onChange={setShouldEraseDevice}
        />
      </Card>
      <InputField
        label={t('account.deletion.confirmation', { word: confirmationWord })}
        autoCapitalize="characters"
        autoCorrect={false}
        value={confirmationText}
        onChangeText={setConfirmationText}
      />
    </StackScreen>
  );
}
