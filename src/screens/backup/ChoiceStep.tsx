import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ErrorNotice } from '@/components/ErrorNotice';
import { ProgressStep } from '@/components/ProgressStep';
import { StackScreen } from '@/components/StackScreen';
import {
  type OpenedBackup,
  usePrepareReplace,
  useRestoreBackup,
} from '@/hooks/useRestore';
import { useSnackbar } from '@/hooks/useSnackbar';

import { BackupPreview } from './BackupPreview';
import { describeWriteError } from './describeErrors';
import { ResultStep } from './ResultStep';

interface ChoiceStepProps {
  openedBackup: OpenedBackup;
  onCancel(): void;
}

/** Asks "Merge" or "Replace all", then shows the progress and the result. */
export function ChoiceStep({
  openedBackup,
  onCancel,
}: ChoiceStepProps): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const preparation = usePrepareReplace();
  const restoration = useRestoreBackup(openedBackup);
  const { backup } = openedBackup;
  usePreventRemove(restoration.isPending, () =>
    showSnackbar({ text: t('restore.working') }),
  );

  function prepareReplace(): void {
    preparation.mutate(undefined, {
      onSuccess({ isSynced, hasRecords }) {
        if (!isSynced && !hasRecords) {
          preparation.reset();
          restoration.mutate({ mode: 'replace', isSynced });
        }
      },
    });
  }

  if (restoration.isPending) {
    return (
      <ProgressStep
        screenTitle={t('restore.title')}
        title={t('restore.working')}
        progress={restoration.progress}
      />
    );
  }
  if (restoration.data) {
    return <ResultStep backup={backup} result={restoration.data} />;
  }
  const error = preparation.error ?? restoration.error;
  const isSynced = preparation.data?.isSynced ?? false;
  return (
    <StackScreen
      title={t('restore.title')}
      footer={
        <>
          {error && (
            <ErrorNotice text={describeWriteError(error, 'restore', t)} />
          )}
          <Columns>
            <Button
              variant="secondary"
              label={t('restore.replace')}
              isLoading={preparation.isPending}
              onPress={prepareReplace}
            />
            <Button
              label={t('restore.merge')}
              disabled={preparation.isPending}
              onPress={() => restoration.mutate({ mode: 'merge' })}
            />
          </Columns>
        </>
      }
    >
      <BackupPreview backup={backup} />
      <Button
        variant="text"
        label={t('restore.chooseAnother')}
        onPress={onCancel}
      />
      {preparation.isSuccess && (
        <ConfirmSheet
          title={t('restore.confirmTitle')}
          body={t(
            isSynced ? 'restore.confirmSyncedBody' : 'restore.confirmBody',
          )}
          confirmLabel={t('restore.confirmAction')}
          onConfirm={() => restoration.mutate({ mode: 'replace', isSynced })}
          onDismiss={preparation.reset}
        />
      )}
    </StackScreen>
  );
}
