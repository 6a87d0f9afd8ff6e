import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasActiveSubscription } from '@/account/accountSession';
import type { Account } from '@/api/apiTypes';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { LoadingState } from '@/components/QueryContent';
import { useSyncStatus } from '@/hooks/useSync';

import { SyncAction } from '../sync/SyncAction';
import { CloudHero } from './CloudHero';

type DownloadState =
  | 'inactive'
  | 'question'
  | 'downloading'
  | 'failed'
  | 'empty';

function useDownloadState(account: Account): DownloadState {
  const { question, isRunning, failure, lastPulledAt } = useSyncStatus();
  if (!hasActiveSubscription(account)) {
    return 'inactive';
  }
  if (question !== null) {
    return 'question';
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
export function InitialDownloadCard({
  account,
}: {
  account: Account;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useDownloadState(account);
  return (
    <Card>
      <CloudHero
        title={t(`account.initialDownload.${state}Title`)}
        body={t(`account.initialDownload.${state}Body`)}
      />
      {state === 'downloading' && <LoadingState />}
      {['inactive', 'question', 'failed'].includes(state) && <SyncAction />}
      {(state === 'inactive' || state === 'empty') && (
        <Button
          label={t('account.initialDownload.createPlayer')}
          variant={state === 'empty' ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('FirstPlayer')}
        />
      )}
    </Card>
  );
}
