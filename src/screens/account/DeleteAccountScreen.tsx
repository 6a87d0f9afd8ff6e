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
      } else {
        showSnackbar({ text: t('account.deletion.done') });
        navigation.popToTop();
      }
    },
  });
  const isPending = deletion.isPending || erasure.isPending;

  // Waits until the welcome screen has replaced the tabs below this screen.
  const isErased = erasure.isSuccess && !hasPlayer;
  const erasedText = t(
    `account.deletion.${deletion.isSuccess ? 'doneErased' : 'erased'}`,
  );
  useEffect(() => {
    if (isErased) {
      showSnackbar({ text: erasedText });
      navigation.popToTop();
    }
  }, [erasedText, isErased, navigation, showSnackbar]);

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
