import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressStep } from '@/components/ProgressStep';
import { useOpenBackup } from '@/hooks/useRestore';

import { ChoiceStep } from './ChoiceStep';
import { FileStep } from './FileStep';

/** It needs no player, so that a new phone can restore before onboarding. */
export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const fileRead = useOpenBackup();
  if (fileRead.data) {
    return (
      <ChoiceStep openedBackup={fileRead.data} onCancel={fileRead.reset} />
    );
  }
  if (fileRead.isProcessing) {
    return (
      <ProgressStep
        screenTitle={t('restore.title')}
        title={t('restore.reading')}
        progress={fileRead.progress}
      />
    );
  }
  return (
    <FileStep
      error={fileRead.error}
      isPicking={fileRead.isPending}
      onOpen={fileRead.mutate}
    />
  );
}
