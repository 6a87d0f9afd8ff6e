import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenBackground } from '@/components/ScreenBackground';
import { ScreenContent } from '@/components/ScreenContent';
import { usePlatform } from '@/hooks/useAppContext';

interface FailureScreenProps {
  icon: LucideIcon;
  title: string;
  body: string;
  onRetry(): void;
}

export function FailureScreen({
  onRetry,
  ...props
}: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const { device } = usePlatform();
  useEffect(() => {
    void device.hideSplashScreen();
  }, [device]);

  return (
    <ScreenBackground>
      <ScreenContent>
        <EmptyState {...props} isError>
          <Button label={t('common.retry')} onPress={() => onRetry()} />
        </EmptyState>
      </ScreenContent>
    </ScreenBackground>
  );
}
