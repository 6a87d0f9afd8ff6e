import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useState } from 'react';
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
import { useAccountAction } from '@/hooks/useAccount';
import { useAppContext } from '@/hooks/useAppContext';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { ScreenProps } from '@/navigation/routes';

import { DeletionConsequences } from './DeletionConsequences';
import { ErrorNotice } from './ErrorNotice';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const { i18n, sessionStore } = useAppContext();
  const showSnackbar = useSnackbar();
  const [erasesDevice, setErasesDevice] = useState(false);
  const [confirmationText, setConfirmationText] = useState('');
  const word = t('account.deletion.word');
  const isConfirmed =
    confirmationText.normalize().trim().toUpperCase() === word;

  const erasure = useAccountAction(eraseDevice, {
    onSuccess() {
      // Erasing resets the language, and `t` still has the previous one.
      showSnackbar({ text: i18n.t('account.deletion.doneErased') });
      navigation.popToTop();
    },
  });
  const deletion = useAccountAction(deleteAccount, {
    onSuccess() {
      if (erasesDevice) {
        erasure.mutate();
      } else {
        showSnackbar({ text: t('account.deletion.done') });
        navigation.popToTop();
      }
    },
    onError() {
      if (sessionStore.getState().account === null) {
        showSnackbar({ text: t('account.deletion.signedOut') });
        navigation.popTo('Account');
      }
    },
  });
  const isWorking = deletion.isPending || erasure.isPending;

  if (erasure.isError) {
    return (
      <StackScreen title={t('account.deletion.title')}>
        <EmptyState
          icon={CircleAlert}
          title={t('account.deletion.done')}
          body={t('account.deletion.eraseFailed')}
        >
          <Button
            label={t('account.deletion.erase')}
            variant="danger"
            onPress={() => erasure.mutate()}
          />
        </EmptyState>
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t('account.deletion.title')}
      footer={
        <>
          <ErrorNotice error={deletion.error} />
          <Button
            label={t('account.deletion.title')}
            variant="danger"
            disabled={!isConfirmed}
            isLoading={isWorking}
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
      <DeletionConsequences erasesDevice={erasesDevice} />
      <Card>
        <SwitchRow
          label={t('account.deletion.erase')}
          description={t('account.deletion.eraseDescription')}
          value={erasesDevice}
          disabled={isWorking}
          onChange={setErasesDevice}
        />
      </Card>
      <InputField
        label={t('account.deletion.confirmation', { word })}
        autoCapitalize="characters"
        autoCorrect={false}
        value={confirmationText}
        onChangeText={setConfirmationText}
      />
    </StackScreen>
  );
}
