import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { StackScreen } from '@/components/StackScreen';

import { ProgressMeter } from './ProgressMeter';

interface ProgressStepProps {
  title: string;
  progress: number;
}

export function ProgressStep({
  title,
  progress,
}: ProgressStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('restore.title')}>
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
