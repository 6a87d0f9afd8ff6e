import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { ProgressMeter } from './ProgressMeter';
import { StackScreen } from './StackScreen';

interface ProgressStepProps {
  screenTitle: string;
  title: string;
  progress: number;
}

export function ProgressStep({
  screenTitle,
  title,
  progress,
}: ProgressStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={screenTitle}>
      <EmptyState
        icon={Hourglass}
        title={title}
        body={t('restore.workingNote')}
      >
        <ProgressMeter label={title} progress={progress} />
      </EmptyState>
    </StackScreen>
  );
}
