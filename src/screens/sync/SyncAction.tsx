import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasActiveSubscription } from '@/account/accountSession';
import { Button } from '@/components/Button';
import { useAccount } from '@/hooks/useAccount';
import { useAppContext } from '@/hooks/useAppContext';
import { useSyncStatus } from '@/hooks/useSync';
import type { MergeQuestion } from '@/sync/syncStatus';

import { MergeQuestionSheet } from './MergeQuestionSheet';

function QuestionButton({
  question,
}: {
  question: MergeQuestion;
}): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={t('sync.choose')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MergeQuestionSheet
          question={question}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** "Sync now", or the step that must come before it. */
export function SyncAction(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { syncEngine } = useAppContext();
  const account = useAccount();
  const { question, isRunning } = useSyncStatus();
  if (!hasActiveSubscription(account)) {
    return (
      <Button
        label={t(account ? 'sync.seeSubscription' : 'sync.signIn')}
        onPress={() =>
          navigation.navigate(account ? 'Subscription' : 'Account')
        }
      />
    );
  }
  if (question) {
    return <QuestionButton question={question} />;
  }
  return (
    <Button
      label={t('sync.syncNow')}
      icon={RefreshCw}
      isLoading={isRunning}
      onPress={() => syncEngine.syncNow()}
    />
  );
}
