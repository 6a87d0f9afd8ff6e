import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { hasActiveSubscription } from '@/account/accountSession';
import type { Account } from '@/api/apiTypes';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { LoadingState } from '@/components/QueryContent';
import { useAppContext } from '@/hooks/useAppContext';

import { CloudHero } from './CloudHero';

type DownloadState = 'inactive' | 'downloading' | 'failed' | 'empty';

function useDownloadState(account: Account): DownloadState {
  const { statusStore } = useAppContext().syncEngine;
  const { isRunning, failure, lastPulledAt } = useStore(statusStore);
  if (!hasActiveSubscription(account)) {
    return 'inactive';
  }
  if (isRunning) {
    return 'downloading';
  }
  if (failure !== null) {
    return 'failed';
  }
  return lastPulledAt === null ? 'downloading' : 'empty';
}

/** Tells someone who signed in before creating a player where their records are. */
export function NewPhoneCard({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { syncEngine } = useAppContext();
  const state = useDownloadState(account);
  return (
    <Card>
      <CloudHero
        title={t(`account.newPhone.${state}Title`)}
        body={t(`account.newPhone.${state}Body`)}
      />
      {state === 'downloading' && <LoadingState />}
      {state === 'failed' && (
        <Button
          label={t('common.retry')}
          onPress={() => syncEngine.syncNow()}
        />
      )}
      {(state === 'inactive' || state === 'empty') && (
        <Button
          label={t('account.newPhone.createCard')}
          onPress={() => navigation.navigate('FirstPlayer')}
        />
      )}
    </Card>
  );
}
