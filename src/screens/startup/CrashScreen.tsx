import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { FailureScreen } from './FailureScreen';

export function CrashScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FailureScreen
      icon={TriangleAlert}
      title={t('startup.crashTitle')}
      body={t('startup.crashBody')}
      onRetry={resetErrorBoundary}
    />
  );
}
