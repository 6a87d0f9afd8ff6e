import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressStep } from '@/components/ProgressStep';
import { useOpenBackup } from '@/hooks/useRestore';

import { ChoiceStep } from './ChoiceStep';
import { FileStep } from './FileStep';

/** It needs no player, so that a new phone can restore before onboarding. */
export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { opening, progress } = useOpenBackup();
  if (opening.data) {
    return <ChoiceStep openedBackup={opening.data} onCancel={opening.reset} />;
  }
  if (opening.isPending && progress !== null) {
    return (
      <ProgressStep
        screenTitle={t('restore.title')}
        title={t('restore.reading')}
        progress={progress}
      />
    );
  }
  return (
    <FileStep
      error={opening.error}
      isPicking={opening.isPending}
      onOpen={opening.mutate}
    />
  );
}
