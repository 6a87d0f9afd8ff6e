import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useAccount';
import { usePlayers } from '@/hooks/usePlayers';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { ScreenProps } from '@/navigation/routes';

import { SignedInView } from './SignedInView';
import { SignInView } from './SignInView';

export function AccountScreen({
  navigation,
  route,
}: ScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const account = useAccount();
  const isFocused = useIsFocused();
  const hasPlayer = usePlayers().length > 0;
  const [isNewDevice] = useState(!hasPlayer);

  // On a new phone, the first download ends the onboarding.
  const isDownloadComplete = isNewDevice && hasPlayer && isFocused;
  useEffect(() => {
    if (isDownloadComplete) {
      showSnackbar({ text: t('account.initialDownload.done') });
      navigation.popToTop();
    }
  }, [isDownloadComplete, navigation, showSnackbar, t]);

  return account ? (
    <SignedInView account={account} isNewDevice={isNewDevice} />
  ) : (
    <SignInView origin={route.params?.origin ?? 'Account'} />
  );
}
