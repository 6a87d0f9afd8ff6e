import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenBackground } from '@/components/ScreenBackground';
import { usePlatform } from '@/hooks/useAppContext';
import { PlayersContext, usePlayersQuery } from '@/hooks/usePlayers';
import { useStartup } from '@/hooks/useStartup';

import { FailureScreen } from './FailureScreen';

interface GateProps {
  children: ReactNode;
}

function DatabaseErrorScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <FailureScreen
      icon={DatabaseZap}
      title={t('startup.databaseTitle')}
      body={t('startup.databaseBody')}
      onRetry={onRetry}
    />
  );
}

function PlayersGate({ children }: GateProps): ReactElement {
  const { device } = usePlatform();
  const { data: players, isError, refetch } = usePlayersQuery();
  const isLoaded = players !== undefined;
  useEffect(() => {
    if (isLoaded) {
      void device.hideSplashScreen();
    }
  }, [device, isLoaded]);

  if (isLoaded) {
    return <PlayersContext value={players}>{children}</PlayersContext>;
  }
  return isError ? (
    <DatabaseErrorScreen onRetry={refetch} />
  ) : (
    <ScreenBackground />
  );
}

/** Renders `children` once the settings, the database and the players are loaded. */
export function StartupGate({ children }: GateProps): ReactElement {
  const { isSuccess, isError, refetch } = useStartup();
  if (isSuccess) {
    return <PlayersGate>{children}</PlayersGate>;
  }
  return isError ? (
    <DatabaseErrorScreen onRetry={refetch} />
  ) : (
    <ScreenBackground />
  );
}
